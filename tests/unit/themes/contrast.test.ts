import { getContrastRatio } from '@/logic/color';
import { THEME_IDS } from '@/schemas/settings';
import { THEMES } from '@/theme/themes';

const TEXT_COLOR_PAIRS = [
  ['textColor', 'screenColor'],
  ['textColor', 'surfaceColor'],
  ['textColor', 'backgroundColor'],
  ['textColor', 'accentTintColor'],
  ['mutedTextColor', 'screenColor'],
  ['mutedTextColor', 'surfaceColor'],
  ['mutedTextColor', 'backgroundColor'],
  ['accentColor', 'screenColor'],
  ['accentColor', 'surfaceColor'],
  ['dangerColor', 'screenColor'],
  ['dangerColor', 'surfaceColor'],
  ['accentTextColor', 'accentColor'],
  ['dangerTextColor', 'dangerColor'],
] as const;

describe.each(THEME_IDS)('%s', (themeId) => {
  test.each(TEXT_COLOR_PAIRS)('%s on %s reaches 4.5:1', (foregroundKey, backgroundKey) => {
    const theme = THEMES[themeId];

    const contrastRatio = getContrastRatio(theme[foregroundKey], theme[backgroundKey]);

    expect(contrastRatio).toBeGreaterThanOrEqual(4.5);
  });
});
