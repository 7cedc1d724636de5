import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Spine } from '@/components/bookcase/Spine';
import { IconButton } from '@/components/IconButton';
import { RowGroupItem } from '@/components/RowGroupItem';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StatusMessage } from '@/components/StatusMessage';
import { useBottomPadding } from '@/components/use-bottom-padding';
import { useBookSessions } from '@/features/sessions/session-hooks';
import { describeSessionTotals, type SavedSession } from '@/logic/sessions/history';
import type { Book } from '@/schemas/book';
import { useToday } from '@/state/use-today';
import { GUTTER, SPACING } from '@/theme/metrics';
import { SessionRow } from './SessionRow';
import { useAddPastSession } from './use-add-past-session';

const SPINE_SCALE = 0.5;

interface SessionListProps {
  book: Book;
  sessions: readonly SavedSession[];
}

function SessionList({ book, sessions }: SessionListProps): ReactElement {
  const today = useToday();
  const paddingBottom = useBottomPadding();

  const header = (
    <View style={styles.header}>
      <Spine book={book} scale={SPINE_SCALE} />
      <View style={styles.titles}>
        <AppText variant="title" numberOfLines={2}>
          {book.title}
        </AppText>
        <AppText variant="small" tone="muted">
          {describeSessionTotals(sessions)}
        </AppText>
      </View>
    </View>
  );

  return (
    <FlashList
      data={sessions}
      keyExtractor={(session) => session.id}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === sessions.length - 1}>
          <SessionRow session={item} today={today} />
        </RowGroupItem>
      )}
      ListHeaderComponent={header}
      // Anchoring on a visible row would put a newly added session above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}

/** Every saved session of `book`. */
export function SessionHistory({ book }: { book: Book }): ReactElement {
  const sessions = useBookSessions(book.id);
  const addPastSession = useAddPastSession(book.id);
  const isEmpty = sessions.length === 0;

  return (
    <ScreenFrame
      title="Sessions"
      isScrollable={isEmpty}
      trailing={<IconButton icon={Plus} label="Add past session" onPress={addPastSession} />}
    >
      {isEmpty ? (
        <StatusMessage
          icon={Timer}
          title="No sessions"
          message="Start one from the book when you sit down to read, or add a past one here."
        />
      ) : (
        <SessionList book={book} sessions={sessions} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  titles: { flex: 1 },
});
