import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useContentWidth } from '@/components/use-content-width';
import { canUseTheme } from '@/logic/tier-limits';
import { THEME_IDS } from '@/schemas/settings';
import { useDisplayedThemeId, useTier } from '@/state/library-hooks';
import { usePreviewBooks } from '@/state/use-preview-books';
import { GUTTER, SPACING } from '@/theme/metrics';
import { THEMES } from '@/theme/themes';
import { ThemeOption } from './ThemeOption';
import { useApplyTheme } from './use-apply-theme';

const GRID_GAP = SPACING.md;
/** Multiplied by the font scale, the narrowest option that does not break a word of its name. */
const MIN_OPTION_WIDTH = 90;

/** Returns the width of an option in two columns, or in one at a large font scale. */
function useOptionWidth(): number {
  const { fontScale } = useWindowDimensions();
  const gridWidth = useContentWidth() - 2 * GUTTER;
  const columnWidth = Math.floor((gridWidth - GRID_GAP) / 2);
  return columnWidth >= MIN_OPTION_WIDTH * fontScale ? columnWidth : gridWidth;
}

export function ThemeGrid(): ReactElement {
  const tier = useTier();
  const displayedThemeId = useDisplayedThemeId();
  const optionWidth = useOptionWidth();
  const applyTheme = useApplyTheme();
  // The previews hold about 80 spines; deferring them lets the screen's transition start first.
  const books = useDeferredValue(usePreviewBooks(), []);

  return (
    <View role="radiogroup" aria-label="Theme" style={styles.grid}>
      {THEME_IDS.map((themeId) => (
        <ThemeOption
          key={themeId}
          theme={THEMES[themeId]}
          books={books}
          width={optionWidth}
          isSelected={themeId === displayedThemeId}
          isLocked={!canUseTheme(tier, themeId)}
          onPress={() => applyTheme(themeId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // With a column gap, a rounding error in a fractional window width could wrap every second option.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: GRID_GAP,
  },
});
