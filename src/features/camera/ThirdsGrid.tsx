import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme';

export function ThirdsGrid(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.band, styles.middleColumn]} />
      <View style={[styles.band, styles.middleRow]} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  band: { position: 'absolute', borderColor: colors.onSky, opacity: 0.35, pointerEvents: 'none' },
  middleColumn: { top: 0, bottom: 0, left: '33.3%', right: '33.3%', borderLeftWidth: 1, borderRightWidth: 1 },
  middleRow: { top: '33.3%', bottom: '33.3%', left: 0, right: 0, borderTopWidth: 1, borderBottomWidth: 1 },
}));
