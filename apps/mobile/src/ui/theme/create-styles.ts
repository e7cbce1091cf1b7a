import { StyleSheet } from 'react-native';
import { useTheme } from './theme-provider';
import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';

/** Builds the styles once per theme, and returns a hook that selects the current ones. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create<Styles>(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create<Styles>(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
