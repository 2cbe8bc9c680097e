import range from 'lodash/range';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { buildConePath, buildRadialLinesPath } from '@/domain/compass/dialGeometry';
import { listHorizonEvents } from '@/domain/horizon/horizonEvents';
import type { SunDay } from '@/domain/solar';
import { SUN_COLORS, useTheme } from '@/theme';

export interface DialFaceProps {
  /** Adds its sunrise and sunset cones. */
  sunDay?: SunDay;
  targetBearingDeg?: number;
}

export const DIAL_RADIUS = 84;
const DIAMETER = 2 * DIAL_RADIUS;
const MINOR_TICKS_PATH = buildRadialLinesPath(range(0, 360, 5), DIAL_RADIUS - 6, DIAL_RADIUS - 2);
const MAJOR_TICKS_PATH = buildRadialLinesPath(range(0, 360, 30), DIAL_RADIUS - 10, DIAL_RADIUS - 2);

export const DialFace = memo(function DialFace({ sunDay, targetBearingDeg }: DialFaceProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      width={DIAMETER}
      height={DIAMETER}
      viewBox={`${-DIAL_RADIUS} ${-DIAL_RADIUS} ${DIAMETER} ${DIAMETER}`}
    >
      <Circle r={DIAL_RADIUS} fill={colors.surfaceVariant} />
      <Path d={MINOR_TICKS_PATH} stroke={colors.textSecondary} strokeWidth={0.75} />
      <Path d={MAJOR_TICKS_PATH} stroke={colors.textSecondary} strokeWidth={1.75} />
      {sunDay &&
        listHorizonEvents(sunDay).map(({ kind, bearingDeg }) => (
          <Path key={kind} d={buildConePath(bearingDeg, DIAL_RADIUS)} fill={SUN_COLORS[kind]} />
        ))}
      {/* Dims the cones inside the ticks, where they pass below the cardinal letters. */}
      <Circle r={DIAL_RADIUS - 13} fill={colors.surfaceVariant} fillOpacity={0.5} />
      {targetBearingDeg !== undefined && (
        <Path
          d={buildRadialLinesPath([targetBearingDeg], 0, DIAL_RADIUS)}
          stroke={colors.blue}
          strokeWidth={2.5}
        />
      )}
    </Svg>
  );
});
