import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { darkColors, lightColors, type Colors } from './tokens';

/** UiProvider subscribes to the system's colour scheme once, so that components need no listener each. */
export const DarkModeContext = createContext(false);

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
