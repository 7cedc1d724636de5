import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { PressableArea } from '@/components/PressableArea';
import { RowContent } from '@/components/RowContent';
import { formatCount } from '@/logic/format';
import type { LocalDate } from '@/logic/local-date';
import { formatMinutes, getWholeMinutes } from '@/logic/sessions/duration';
import {
  describeSessionPages,
  describeSessionStart,
  type SavedSession,
} from '@/logic/sessions/history';

interface SessionRowProps {
  session: SavedSession;
  today: LocalDate;
}

/** A saved session. Pressing it opens the form that edits or deletes it. */
export function SessionRow({ session, today }: SessionRowProps): ReactElement {
  const navigation = useNavigation();
  const start = describeSessionStart(session, today);
  const pages = describeSessionPages(session);
  const minutes = getWholeMinutes(session.activeSeconds);

  return (
    <PressableArea
      aria-label={`${start}, ${pages}, ${formatCount(minutes, 'minute')}`}
      accessibilityHint="Edits this session"
      onPress={() =>
        navigation.navigate('SessionForm', { bookId: session.bookId, sessionId: session.id })
      }
    >
      <RowContent
        label={start}
        description={pages}
        trailing={
          <AppText variant="mono" tone="muted">
            {formatMinutes(minutes)}
          </AppText>
        }
      />
    </PressableArea>
  );
}
