import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './theme';
import { useTheme } from './useTheme';

/** Builds the styles once per theme, and returns a hook that selects the current ones. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
