import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { StatusMessage } from '@/components/StatusMessage';
import { useRequirePlus } from '@/state/use-require-plus';

/** Replaces the stats when Plus lapses while they are open. */
export function LockedStats(): ReactElement {
  const requirePlus = useRequirePlus();
  return (
    <StatusMessage
      icon={Lock}
      title="Stats need Spinery Plus"
      message="Your sessions are safe, and you can still see and edit them from each book."
    >
      <Button label="Get Spinery Plus" onPress={() => requirePlus('stats')} />
    </StatusMessage>
  );
}
