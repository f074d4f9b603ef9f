import { StyleSheet } from 'react-native';
import { useTheme } from './useTheme';

/**
 * Returns a hook that gives the style sheet for the current theme.
 *
 * @param {(theme: object) => object} createStyles Called once for each theme.
 */
export function createThemedStyles(createStyles) {
  const styleSheetsByTheme = new Map();

  return function useStyles() {
    const theme = useTheme();
    if (!styleSheetsByTheme.has(theme)) {
      styleSheetsByTheme.set(theme, StyleSheet.create(createStyles(theme)));
    }
    return styleSheetsByTheme.get(theme);
  };
}
