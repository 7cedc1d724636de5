import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { shouldShowDragHint } from '@/logic/drag-hint';
import { useServices } from '@/state/app-context';
import { useTable } from '@/state/library-hooks';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme-context';

/** Explains dragging on the first day, until the reader has rearranged a shelf. */
export function DragHint(): ReactElement | null {
  const styles = useStyles();
  const theme = useTheme();
  const books = useTable('books');
  const shelves = useTable('shelves');
  const { clock } = useServices();
  if (!shouldShowDragHint({ books, shelves }, clock.getNow())) return null;
  return (
    <View style={styles.hint}>
      <Hand size={15} color={theme.mutedTextColor} />
      <AppText variant="small" tone="muted" style={styles.text}>
        Hold a book, then drag to move it
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  hint: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.borderColor,
    backgroundColor: theme.surfaceColor,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
}));
