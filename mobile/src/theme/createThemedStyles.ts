import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import type { Colors } from './colors';
import { useTheme } from './useTheme';

type StyleMap = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that gives the styles for the current palette, built once for each palette. */
export function createThemedStyles<Styles extends StyleMap>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Colors, Styles>();

  function getStyles(colors: Colors): Styles {
    const styles = stylesByPalette.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByPalette.set(colors, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
