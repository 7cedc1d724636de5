import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Spine } from '@/components/bookcase/Spine';
import { getProgressPercent, getReadingStatus } from '@/logic/book-progress';
import { getSpineWidth } from '@/logic/spine/dimensions';
import { MAX_THICKNESS, type Book } from '@/schemas/book';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

const SPINE_SCALE = 0.38;

interface BookSummaryProps {
  book: Book;
  shelfName: string;
  /** Hides the tick of a finished book, which would look like a selection mark. */
  isSelecting: boolean;
}

export function BookSummary({ book, shelfName, isSelecting }: BookSummaryProps): ReactElement {
  const theme = useTheme();
  const status = getReadingStatus(book);
  return (
    <View style={styles.summary}>
      <View style={styles.spine}>
        <Spine book={book} scale={SPINE_SCALE} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {book.title}
        </AppText>
        <View style={styles.details}>
          {book.author !== '' && (
            <AppText variant="small" tone="muted" numberOfLines={1}>
              {book.author} ·
            </AppText>
          )}
          <AppText variant="small" tone="muted" numberOfLines={1}>
            {shelfName}
          </AppText>
        </View>
      </View>
      {status === 'reading' && (
        <AppText variant="mono" tone="muted">
          {getProgressPercent(book)}%
        </AppText>
      )}
      {status === 'finished' && !isSelecting && <Check size={18} color={theme.mutedTextColor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  spine: { width: Math.ceil(getSpineWidth(MAX_THICKNESS) * SPINE_SCALE), alignItems: 'center' },
  text: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
