import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressMeter } from '@/components/ProgressMeter';
import { TextButton } from '@/components/TextButton';
import { getProgressPercent, getReadingStatus } from '@/logic/book-progress';
import { formatCount, formatInteger } from '@/logic/format';
import type { Book } from '@/schemas/book';
import { useLibraryStore } from '@/state/app-context';
import { saveBookRestart } from '@/state/book-actions';
import { useRequirePageCount } from '@/state/use-require-page-count';
import { useRunAction } from '@/state/use-run-action';
import { SPACING } from '@/theme/metrics';

function describeProgress(book: Book, timeLeftText: string | undefined): string {
  const status = getReadingStatus(book);
  const finishDate = book.finishedAt === null ? undefined : format(book.finishedAt, 'd MMM yyyy');
  if (status === 'finished') return `Finished ${finishDate ?? ''}`;
  if (timeLeftText !== undefined) return timeLeftText;
  if (finishDate !== undefined) return `Last finished ${finishDate}`;
  return status === 'unread'
    ? 'Not started'
    : `${formatCount(book.pageCount - book.currentPage, 'page')} to go`;
}

interface ProgressCardProps {
  book: Book;
  /** The estimate of the reading time left, when there is one. */
  timeLeftText: string | undefined;
}

export function ProgressCard({ book, timeLeftText }: ProgressCardProps): ReactElement {
  const navigation = useNavigation();
  const store = useLibraryStore();
  const runAction = useRunAction();
  const requirePageCount = useRequirePageCount();

  async function openProgressSheet(): Promise<void> {
    if (await requirePageCount(book.id)) navigation.navigate('BookProgress', { bookId: book.id });
  }

  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.heading]}>
        <AppText variant="bodyStrong">{`Page ${formatInteger(book.currentPage)} of ${formatInteger(book.pageCount)}`}</AppText>
        <AppText variant="mono" tone="muted">{`${getProgressPercent(book)}%`}</AppText>
      </View>
      <ProgressMeter label="Reading progress" fraction={book.currentPage / book.pageCount} />
      <View style={styles.row}>
        <AppText variant="small" tone="muted" style={styles.note}>
          {describeProgress(book, timeLeftText)}
        </AppText>
        {getReadingStatus(book) === 'finished' && (
          <TextButton
            label="Read again"
            onPress={() => runAction(() => saveBookRestart(store, book.id))}
          />
        )}
        <TextButton label="Update page" onPress={openProgressSheet} />
      </View>
      {book.isPageCountEstimated && (
        <View style={styles.row}>
          <AppText variant="small" tone="muted" style={styles.note}>
            The page count is an estimate.
          </AppText>
          <TextButton label="Set page count" onPress={() => requirePageCount(book.id)} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  heading: { marginBottom: SPACING.sm },
  note: { flexGrow: 1, flexBasis: 60, paddingVertical: SPACING.sm },
});
