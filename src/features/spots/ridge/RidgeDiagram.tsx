import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { Sky } from '@/components/sky/Sky';
import { Text } from '@/components/Text';
import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import { RADIANS_PER_DEGREE } from '@/domain/math/angles';
import type { DirectSun, RidgeAngles } from '@/domain/ridge/directSun';
import { THRESHOLDS_DEG } from '@/domain/solar';
import { RADII, SPACING, SUN_COLORS, useTheme } from '@/theme';
import { SKIES } from '@/theme/skyColors';

interface RidgeDiagramProps extends Partial<RidgeAngles> {
  directSun: DirectSun;
}

const SKY_HEIGHT = 108;
const SIGHT_LINE_LENGTH = 116;
const SUN_RADIUS = 11;
const GLOW_RADII = [15, 20, 26];
const VIEWER_RADIUS = 5;

/** Draws the ridge to the right of a viewer at the origin, with any sun half hidden by its crest. */
function RidgeProfile({ angleDeg, hasSun }: { angleDeg: number; hasSun: boolean }): ReactElement {
  const { colors } = useTheme();
  const crestX = SIGHT_LINE_LENGTH * Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const crestY = -SIGHT_LINE_LENGTH * Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const nearSlope = `M0 0C${crestX * 0.6} 0 ${crestX * 0.75} ${crestY * 0.5} ${crestX} ${crestY}`;
  const farSlope = `L${crestX + 26} ${crestY * 0.72}l16 ${crestY * 0.08}Q${crestX + 90} ${crestY * 0.3} ${crestX + 300} 0`;

  return (
    <>
      {hasSun &&
        GLOW_RADII.map((radius) => (
          <Circle key={radius} cx={crestX} cy={crestY} r={radius} fill={SUN_COLORS.glow} opacity={0.14} />
        ))}
      {hasSun && <Circle cx={crestX} cy={crestY} r={SUN_RADIUS} fill={SUN_COLORS.disc} />}
      <Path d={`${nearSlope}${farSlope}V1H0Z`} fill={colors.ground} />
      <Line
        x2={crestX}
        y2={crestY}
        stroke={colors.onSky}
        strokeWidth={1.5}
        strokeDasharray="1 5"
        strokeLinecap="round"
      />
    </>
  );
}

function formatSideLabel(side: string, angleDeg: number | null | undefined): string {
  if (angleDeg === undefined) return side;
  return `${side} · ${angleDeg ? `${angleDeg}°` : 'flat'}`;
}

/**
 * A cross-section of the viewpoint, with both angles to scale. The fields below it carry the same values.
 * An angle is undefined while its field is invalid.
 */
export function RidgeDiagram({ eastRidgeDeg, westRidgeDeg, directSun }: RidgeDiagramProps): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();

  return (
    <View aria-hidden onLayout={onLayout} style={[styles.diagram, { backgroundColor: colors.ground }]}>
      <View style={styles.sky}>
        <Sky skyColors={SKIES.golden} sunAltitudeDeg={THRESHOLDS_DEG.civil} />
      </View>
      <View>
        <Svg width={width} height={SKY_HEIGHT + VIEWER_RADIUS}>
          <G transform={`translate(${width / 2} ${SKY_HEIGHT})`}>
            <G transform="scale(-1 1)">
              <RidgeProfile
                angleDeg={eastRidgeDeg ?? 0}
                hasSun={directSun.first?.status !== 'never-clears'}
              />
            </G>
            <RidgeProfile angleDeg={westRidgeDeg ?? 0} hasSun={directSun.last?.status !== 'never-clears'} />
            <Rect x={-width / 2} width={width} height={SKY_HEIGHT} fill={colors.ground} />
            <Circle r={VIEWER_RADIUS} fill={colors.onSky} />
          </G>
        </Svg>
      </View>
      <View style={styles.labels}>
        <Text variant="captionBold" color="onSky" numberOfLines={1} style={styles.sideLabel}>
          {formatSideLabel('East', eastRidgeDeg)}
        </Text>
        <Text variant="caption" color="onSkySecondary">
          You
        </Text>
        <Text variant="captionBold" color="onSky" align="right" numberOfLines={1} style={styles.sideLabel}>
          {formatSideLabel('West', westRidgeDeg)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { borderRadius: RADII.tile, overflow: 'hidden' },
  sky: { position: 'absolute', left: 0, right: 0, height: SKY_HEIGHT },
  labels: { flexDirection: 'row', paddingHorizontal: SPACING.md, paddingTop: 2, paddingBottom: SPACING.sm },
  sideLabel: { flex: 1 },
});
