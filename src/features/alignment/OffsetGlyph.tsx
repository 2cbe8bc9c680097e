import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { MATCH_TOLERANCE_DEG } from '@/domain/alignment/findAlignments';
import { clampNumber } from '@/domain/math/interpolation';
import { useTheme } from '@/theme';
import { SKIES } from '@/theme/skyColors';

const WIDTH = 52;
const HEIGHT = 40;
const SUN_DIAMETER = 16;
const SPIRE_AND_GROUND = 'M0 31H24L26 7L28 31H52V40H0Z';

/** The sun beside a spire at the target's bearing, to scale. A sun that is out of the frame is drawn on its edge. */
export function OffsetGlyph({ offsetDeg }: { offsetDeg: number }): ReactElement {
  const { colors } = useTheme();
  const sunX = clampNumber(WIDTH / 2 + (offsetDeg / MATCH_TOLERANCE_DEG) * SUN_DIAMETER, 0, WIDTH);
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={sunX} cy={24} r={SUN_DIAMETER / 2} fill={colors.skyAccent} />
        <Path d={SPIRE_AND_GROUND} fill={SKIES.golden[0]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: 10, backgroundColor: SKIES.sunset[2], overflow: 'hidden' },
});
