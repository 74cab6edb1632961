import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

export interface Theme {
  isDark: boolean;
  colors: Palette;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
}

function createTheme(colors: Palette, isDark: boolean): Theme {
  return {
    isDark,
    colors,
    shadows: { card: `0 1px 3px ${colors.softShadow}`, floating: `0 2px 10px ${colors.shadow}` },
  };
}

export const LIGHT_THEME = createTheme(LIGHT_PALETTE, false);
export const DARK_THEME = createTheme(DARK_PALETTE, true);

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for styles that depend on the theme. They are built once per theme. */
export function createStyleHook<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T,
): () => T {
  const stylesByTheme = new Map<Theme, T>();
  const getStyles = (theme: Theme): T => {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
  return function useStyles(): T {
    return getStyles(useTheme());
  };
}
