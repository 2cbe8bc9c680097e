import memoize from 'lodash/memoize';
import { StyleSheet } from 'react-native';

import { type Theme, useTheme } from './ThemeProvider';

/** Returns a hook that gives the style sheet of the current theme. `defineStyles` runs once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyleSheet = memoize((theme: Theme) => StyleSheet.create(defineStyles(theme)));
  return function useThemedStyles() {
    return getStyleSheet(useTheme());
  };
}
