import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Palette from 'lucide-react-native/icons/palette';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { describeBookUsage } from '@/logic/tier-limits';
import { useLibraryState } from '@/state/app-context';
import { useTier } from '@/state/library-hooks';
import { GUTTER, SPACING } from '@/theme/metrics';

/** Below this window width the full-size title does not fit beside the four buttons. */
const NARROW_WIDTH = 360;

interface LibraryBarProps {
  onAdd(): void;
  onOpenThemes(): void;
  onExport(): void;
  onOpenMenu(): void;
}

export function LibraryBar({
  onAdd,
  onOpenThemes,
  onExport,
  onOpenMenu,
}: LibraryBarProps): ReactElement {
  const bookCount = useLibraryState((state) => state.library.books.length);
  const tier = useTier();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <View style={styles.bar}>
      <View>
        <AppText role="heading" variant={isNarrow ? 'headline' : 'largeTitle'}>
          Library
        </AppText>
        <AppText variant="caption" tone="muted" style={isNarrow && styles.narrowCaption}>
          {describeBookUsage(tier, bookCount)}
        </AppText>
      </View>
      <View style={[styles.buttons, isNarrow && styles.narrowButtons]}>
        <IconButton icon={Plus} label="Add" variant="accent" onPress={onAdd} />
        <IconButton icon={Palette} label="Themes" onPress={onOpenThemes} />
        <IconButton icon={Share} label="Export" onPress={onExport} />
        <IconButton icon={Ellipsis} label="Menu" onPress={onOpenMenu} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  buttons: { flexDirection: 'row', gap: 6 },
  narrowButtons: { gap: 3 },
  narrowCaption: { letterSpacing: 0 },
});
