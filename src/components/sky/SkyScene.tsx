import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme';
import { getSkyColors, type SkyColors } from '@/theme/skyColors';

import { Ridges } from './Ridges';
import { Sky, type SkyProps } from './Sky';

interface SkySceneProps extends Omit<SkyProps, 'skyColors'> {
  /** Defaults to the sky at `sunAltitudeDeg`. */
  skyColors?: SkyColors;
  ridgeHeight?: number;
  /** Of the solid ground below the ridges. */
  groundHeight?: number;
}

/** The sky above three ridges, as the background of its parent. The parent clips it. */
export const SkyScene = memo(function SkyScene({
  sunAltitudeDeg,
  skyColors = getSkyColors(sunAltitudeDeg),
  ridgeHeight = 44,
  groundHeight = 0,
  ...skyProps
}: SkySceneProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.scene}>
      <View style={{ flex: 1, marginBottom: -ridgeHeight / 2 }}>
        <Sky skyColors={skyColors} sunAltitudeDeg={sunAltitudeDeg} {...skyProps} />
      </View>
      <View>
        <Ridges skyColors={skyColors} height={ridgeHeight} />
        <View style={{ height: groundHeight + 1, marginTop: -1, backgroundColor: colors.ground }} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ scene: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
