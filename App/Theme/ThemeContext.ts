import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './Colors';

export type ThemeName = 'light' | 'dark';

const COLORS_BY_THEME = { light: lightColors, dark: darkColors };

export const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function useColors(): Colors {
  return COLORS_BY_THEME[useThemeName()];
}

/** Returns a hook for the styles of the active theme. Each theme's sheet is created once. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(
  defineStyles: (colors: Colors) => T,
): () => T {
  const sheets: Partial<Record<ThemeName, T>> = {};
  return function useStyles() {
    const themeName = useThemeName();
    return (sheets[themeName] ??= StyleSheet.create(defineStyles(COLORS_BY_THEME[themeName])));
  };
}
