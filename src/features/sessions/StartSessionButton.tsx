import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { hasPlusFeatures } from '@/logic/tier-limits';
import type { Book } from '@/schemas/book';
import { useTier } from '@/state/library-hooks';
import { useOpenSession } from './session-hooks';
import { useStartSession } from './use-start-session';

/** Starts a session for `book`, or returns to the one that it has open. */
export function StartSessionButton({ book }: { book: Book }): ReactElement {
  const navigation = useNavigation();
  const isPlus = hasPlusFeatures(useTier());
  const hasOpenSession = useOpenSession()?.book.id === book.id;
  const startSession = useStartSession(book.id);

  return hasOpenSession ? (
    <Button label="View session" icon={Timer} onPress={() => navigation.navigate('Session')} />
  ) : (
    <Button label="Start session" icon={isPlus ? Play : Lock} onPress={startSession} />
  );
}
