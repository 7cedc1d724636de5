import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { PressableArea } from '@/components/PressableArea';
import { applyOpacity } from '@/logic/color';
import type { SpineBook } from '@/schemas/book';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, ThemeContext } from '@/theme/theme-context';
import type { Theme } from '@/theme/themes';
import { FONTS } from '@/theme/typography';
import { ThemePreview } from './ThemePreview';

const SELECTION_RING_OFFSET = 4;

interface ThemeOptionProps {
  theme: Theme;
  books: readonly SpineBook[];
  width: number;
  isSelected: boolean;
  isLocked: boolean;
  onPress(): void;
}

export function ThemeOption({
  theme,
  books,
  width,
  isSelected,
  isLocked,
  onPress,
}: ThemeOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableArea
      role="radio"
      aria-label={isLocked ? `${theme.name}, needs Spinery Plus` : theme.name}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={{ width }}
    >
      <ThemeContext value={theme}>
        <View style={styles.card}>
          <ThemePreview books={books} width={width} />
          <View style={styles.nameRow}>
            <AppText variant="label" style={styles.name}>
              {theme.name}
            </AppText>
            {isSelected && <Check size={17} strokeWidth={2.5} color={theme.textColor} />}
            {isLocked && <Lock size={15} color={theme.textColor} />}
          </View>
        </View>
      </ThemeContext>
      <View style={styles.border} />
      {isSelected && <View style={styles.selectionRing} />}
    </PressableArea>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { flexGrow: 1, overflow: 'hidden', paddingTop: SPACING.xs, borderRadius: RADIUS.card },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  name: { flex: 1, fontFamily: FONTS.semibold },
  border: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: applyOpacity(theme.textColor, 0.12),
  },
  selectionRing: {
    ...StyleSheet.absoluteFill,
    margin: -SELECTION_RING_OFFSET,
    borderRadius: RADIUS.card + SELECTION_RING_OFFSET,
    borderWidth: 2,
    borderColor: theme.accentColor,
  },
}));
