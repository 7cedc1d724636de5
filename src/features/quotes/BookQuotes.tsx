import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { formatInteger } from '@/logic/format';
import type { Book } from '@/schemas/book';
import { SPACING } from '@/theme/metrics';
import { QuoteCard } from './QuoteCard';
import { useQuoteEntries } from './use-quote-entries';

const PREVIEW_QUOTE_COUNT = 3;
const PREVIEW_LINE_COUNT = 6;

/** The newest quotes of `book`, with a link to all of them. */
export function BookQuotes({ book }: { book: Book }): ReactElement | null {
  const navigation = useNavigation();
  const entries = useQuoteEntries(book.id);

  if (entries === null) return null;
  if (entries.length === 0) {
    return (
      <Section caption="Quotes">
        <Card>
          <AppText tone="muted">The sentences you capture from this book are kept here.</AppText>
        </Card>
      </Section>
    );
  }

  return (
    <Section
      caption={`Quotes · ${formatInteger(entries.length)}`}
      action={{
        label: 'All quotes',
        onPress: () => navigation.navigate('Quotes', { bookId: book.id }),
      }}
    >
      <View style={styles.cards}>
        {entries.slice(0, PREVIEW_QUOTE_COUNT).map((entry) => (
          <QuoteCard key={entry.quote.id} entry={entry} maxLineCount={PREVIEW_LINE_COUNT} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
});
