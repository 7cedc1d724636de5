import Library from 'lucide-react-native/icons/library';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { StatusMessage } from '@/components/StatusMessage';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme-context';

interface AddShelfPromptProps {
  isLocked: boolean;
  shelfCount: number;
  onAdd(): void;
}

/** Explains what another shelf is for, or that it needs Spinery Plus. */
export function AddShelfPrompt({ isLocked, shelfCount, onAdd }: AddShelfPromptProps): ReactElement {
  const styles = useStyles();
  const lockedMessage =
    shelfCount > 1
      ? 'These shelves are yours to keep, rename and rearrange. Adding another needs Spinery Plus.'
      : 'Your free library has one shelf. Spinery Plus has room for as many as you like.';

  return (
    <View style={styles.outline}>
      {isLocked ? (
        <StatusMessage icon={Lock} title="More shelves with Plus" message={lockedMessage}>
          <Button label="Get Spinery Plus" onPress={onAdd} />
        </StatusMessage>
      ) : (
        <StatusMessage
          icon={Library}
          title="Room for another"
          message="Give your favourites, your book club or what you’ll read next a shelf of their own."
        >
          <Button label="Add a second shelf" icon={Plus} variant="secondary" onPress={onAdd} />
        </StatusMessage>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  outline: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: theme.borderColor,
  },
}));
