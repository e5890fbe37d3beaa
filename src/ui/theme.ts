import { createContext, createElement, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { darkColors, lightColors, type Colors } from './tokens';

const DarkModeContext = createContext(false);

/** Subscribes to the system's colour scheme once, so that components need no listener each. */
export function ColorSchemeProvider({ children }: { children: ReactNode }) {
  return createElement(DarkModeContext, { value: useColorScheme() === 'dark' }, children);
}

export function useColors(): Colors {
  return use(DarkModeContext) ? darkColors : lightColors;
}

/** Builds the light and dark style sheets once, and returns a hook that selects the current one. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return use(DarkModeContext) ? darkStyles : lightStyles;
  };
}
