import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DEFAULT_THEME_ID } from '@/schemas/settings';
import { THEMES, type Theme } from './themes';

export const ThemeContext = createContext<Theme>(THEMES[DEFAULT_THEME_ID]);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme, created once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create<Styles>(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
