import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { darkPalette, lightPalette, type ColorScheme, type Palette } from './palettes';

/** Set by the app shell; a subtree that is always dark provides `'dark'` again. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return use(ColorSchemeContext) === 'dark' ? darkPalette : lightPalette;
}

/** Builds the style sheet once per palette and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(lightPalette)),
    dark: StyleSheet.create(defineStyles(darkPalette)),
  };
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}
