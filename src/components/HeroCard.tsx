import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, RADII } from '@/theme';

/** The container of a sky scene and the text over it. */
export function HeroCard({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.hero, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  hero: {
    overflow: 'hidden',
    borderRadius: RADII.hero,
    backgroundColor: colors.ground,
    // The night sky is as dark as the dark theme's background.
    borderWidth: colorScheme === 'dark' ? 1 : 0,
    borderColor: colors.outline,
  },
}));
