import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PressableArea } from '@/components/PressableArea';
import { applyOpacity } from '@/logic/color';
import { formatInteger } from '@/logic/format';
import type { QuoteEntry } from '@/logic/quotes/quote-list';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme-context';
import { FONTS } from '@/theme/typography';
import { useQuoteMenu } from './use-quote-menu';

interface QuoteCardProps {
  entry: QuoteEntry;
  /** Adds "Open book" to the menu. */
  hasBookLink?: boolean;
  maxLineCount?: number;
}

export function QuoteCard({
  entry: { quote, book },
  hasBookLink = false,
  maxLineCount,
}: QuoteCardProps): ReactElement {
  const styles = useStyles();
  const { openForm, openMenu } = useQuoteMenu(quote, hasBookLink && book !== undefined);

  return (
    <Card style={styles.card}>
      <PressableArea accessibilityHint="Edits the quote" onPress={openForm} style={styles.text}>
        <AppText variant="quote" numberOfLines={maxLineCount}>
          {quote.text}
        </AppText>
      </PressableArea>
      <View style={styles.footer}>
        {book && <View style={[styles.spineMark, { backgroundColor: book.spineColor }]} />}
        <AppText variant="label" numberOfLines={1} style={styles.title}>
          {book?.title ?? 'Unknown book'}
        </AppText>
        {quote.page !== null && (
          <AppText
            variant="small"
            tone="muted"
            aria-label={`Page ${quote.page}`}
            style={styles.page}
          >
            {`p. ${formatInteger(quote.page)}`}
          </AppText>
        )}
        <View style={styles.menuButton}>
          <IconButton icon={Ellipsis} label="Quote options" variant="plain" onPress={openMenu} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { padding: 0 },
  text: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: 2 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: 2,
  },
  // The outline keeps a spine colour close to the card's colour visible.
  spineMark: {
    width: 7,
    height: 18,
    borderRadius: 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: applyOpacity(theme.textColor, 0.25),
  },
  title: { flexShrink: 1, fontFamily: FONTS.semibold },
  page: { flexShrink: 0 },
  menuButton: { marginLeft: 'auto' },
}));
