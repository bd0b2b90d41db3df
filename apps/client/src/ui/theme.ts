import { StyleSheet, useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from './tokens';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds the styles once for each theme, and returns the hook that picks the current ones. */
export function createStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
