import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionRow } from '@/components/ActionRow';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { formatCount, formatInteger } from '@/logic/format';
import type { Book } from '@/schemas/book';
import { useIsLogLoaded } from '@/state/library-hooks';
import { useToday } from '@/state/use-today';
import { SessionRow } from './history/SessionRow';
import { useAddPastSession } from './history/use-add-past-session';
import { useBookSessions } from './session-hooks';

const RECENT_SESSION_COUNT = 3;

/** The latest sessions of `book`, with a link to the rest. */
export function BookSessions({ book }: { book: Book }): ReactElement | null {
  const navigation = useNavigation();
  const isLogLoaded = useIsLogLoaded();
  const sessions = useBookSessions(book.id);
  const today = useToday();
  const action = { label: 'Add past session', onPress: useAddPastSession(book.id) };

  if (!isLogLoaded) return null;
  if (sessions.length === 0) {
    return (
      <Section caption="Sessions" action={action}>
        <Card>
          <AppText tone="muted">
            Start a session when you sit down to read. Its minutes and pages are kept here.
          </AppText>
        </Card>
      </Section>
    );
  }

  return (
    <Section caption={`Sessions · ${formatInteger(sessions.length)}`} action={action}>
      <RowGroup>
        {sessions.slice(0, RECENT_SESSION_COUNT).map((session) => (
          <SessionRow key={session.id} session={session} today={today} />
        ))}
        {sessions.length > RECENT_SESSION_COUNT && (
          <ActionRow
            label={`See all ${formatCount(sessions.length, 'session')}`}
            onPress={() => navigation.navigate('SessionHistory', { bookId: book.id })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
