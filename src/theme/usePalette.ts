import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './colors';

/** Lets the whole tree share one subscription to the system's colour scheme. */
export const IsDarkContext = createContext(false);

export function usePalette(): Palette {
  return use(IsDarkContext) ? DARK_PALETTE : LIGHT_PALETTE;
}

/** Builds a style sheet for each palette once, and returns a hook that picks the current one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(buildStyles(DARK_PALETTE));
  return function useStyles() {
    return use(IsDarkContext) ? darkStyles : lightStyles;
  };
}
