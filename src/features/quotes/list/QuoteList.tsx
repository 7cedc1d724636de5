import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterField } from '@/components/FilterField';
import { StatusMessage } from '@/components/StatusMessage';
import { useBottomPadding } from '@/components/use-bottom-padding';
import { QuoteCard } from '@/features/quotes/QuoteCard';
import type { QuoteEntry } from '@/logic/quotes/quote-list';
import { GUTTER, SPACING } from '@/theme/metrics';
import { useQuoteSearch } from './use-quote-search';

interface QuoteListProps {
  entries: readonly QuoteEntry[];
  hasBookLinks: boolean;
}

export function QuoteList({ entries, hasBookLinks }: QuoteListProps): ReactElement {
  const listRef = useRef<FlashListRef<QuoteEntry>>(null);
  const [query, setQuery] = useState('');
  const matchingEntries = useQuoteSearch(entries, query);
  const paddingBottom = useBottomPadding();

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <>
      <View style={styles.search}>
        <FilterField label="Search quotes" value={query} onChangeText={changeQuery} />
      </View>
      <FlashList
        ref={listRef}
        data={matchingEntries}
        keyExtractor={(entry) => entry.quote.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <QuoteCard entry={item} hasBookLink={hasBookLinks} />
          </View>
        )}
        ListEmptyComponent={
          <StatusMessage
            icon={SearchX}
            title="No quotes match"
            message="Try another word, a title or an author."
          />
        }
        // Anchoring on a visible card would scroll the first search results out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  item: { paddingBottom: SPACING.md },
});
