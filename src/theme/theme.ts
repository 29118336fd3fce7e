import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import {
  type Colors,
  DARK_COLORS,
  LIGHT_COLORS,
  RED_LIGHT_COLORS,
  toRedLight,
} from './colors';

export type ThemeName = 'light' | 'dark' | 'redLight';

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: Colors;
  /** Adapts a fixed `#RRGGBB` color of a drawing to the theme. */
  adaptColor(color: string): string;
}

export const THEMES: Record<ThemeName, Theme> = {
  light: {
    name: 'light',
    isDark: false,
    colors: LIGHT_COLORS,
    adaptColor: (color) => color,
  },
  dark: {
    name: 'dark',
    isDark: true,
    colors: DARK_COLORS,
    adaptColor: (color) => color,
  },
  redLight: {
    name: 'redLight',
    isDark: true,
    colors: RED_LIGHT_COLORS,
    adaptColor: toRedLight,
  },
};

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};
  return function useStyles() {
    const { name, colors } = useTheme();
    stylesByTheme[name] ??= StyleSheet.create(createStyles(colors));
    return stylesByTheme[name];
  };
}
