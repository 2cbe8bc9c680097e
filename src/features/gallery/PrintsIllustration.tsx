import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SkyScene } from '@/components/sky/SkyScene';
import { createThemedStyles, RADII } from '@/theme';

/** Rearmost first. */
const PRINTS = [
  {
    sunAltitudeDeg: -5,
    sunX: 0.5,
    transform: [{ translateX: -56 }, { translateY: 18 }, { rotate: '-10deg' }],
  },
  { sunAltitudeDeg: 11, sunX: 0.3, transform: [{ translateX: 56 }, { translateY: 18 }, { rotate: '10deg' }] },
  { sunAltitudeDeg: 1.5, sunX: 0.5, transform: [] },
];

/** Three photo prints in a fan. */
export function PrintsIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      {PRINTS.map(({ sunAltitudeDeg, sunX, transform }) => (
        <View key={sunAltitudeDeg} style={[styles.print, { transform }]}>
          <View style={styles.picture}>
            <SkyScene
              sunAltitudeDeg={sunAltitudeDeg}
              sunX={sunX}
              sunRadius={14}
              ridgeHeight={36}
              groundHeight={34}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const BORDER_WIDTH = 4;

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  illustration: { alignItems: 'center', width: 256, height: 194 },
  print: {
    position: 'absolute',
    width: 130,
    height: 166,
    padding: BORDER_WIDTH,
    borderRadius: RADII.tile + BORDER_WIDTH,
    backgroundColor: colors.onSky,
    boxShadow: shadows.floating,
  },
  picture: { flex: 1, borderRadius: RADII.tile, overflow: 'hidden' },
}));
