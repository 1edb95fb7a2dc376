import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import {
  darkColors,
  darkHeaderGradient,
  darkTones,
  lightColors,
  lightHeaderGradient,
  lightTones,
  type Tone,
} from './colors';

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  headerGradient: lightHeaderGradient,
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: darkTones,
  headerGradient: darkHeaderGradient,
};

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns the hook that picks the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

export type ForegroundColor =
  Tone | 'text' | 'textSecondary' | 'onPrimary' | 'onPrimarySecondary' | 'onSelectedSegment';

function isTone(color: ForegroundColor): color is Tone {
  return color in lightTones;
}

export function useForegroundColor(color: ForegroundColor): string {
  const { colors, tones } = useTheme();
  return isTone(color) ? tones[color].text : colors[color];
}
