import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { getTimeFraction } from '@/domain/charts/geometry';
import { clampNumber } from '@/domain/math/interpolation';
import type { LightPeriod, TimeInterval } from '@/domain/solar';
import { getOverlapMs } from '@/domain/time/interval';
import { LIGHT_PHASE_COLORS, useTheme } from '@/theme';

interface PhaseStripProps {
  periods: readonly LightPeriod[];
  interval: TimeInterval;
  y: number;
  width: number;
}

export const PHASE_STRIP_HEIGHT = 7;
const MAX_SEGMENT_GAP = 1.5;

/** The light periods along a time axis, as SVG elements. */
export function PhaseStrip({ periods, interval, y, width }: PhaseStripProps): ReactElement {
  const { colors } = useTheme();
  const getX = (timestampMs: number): number =>
    clampNumber(getTimeFraction(interval, timestampMs), 0, 1) * width;

  return (
    <G>
      {periods
        .filter((period) => getOverlapMs(period, interval) > 0)
        .map(({ phase, startMs, endMs }) => {
          const periodWidth = getX(endMs) - getX(startMs);
          const gap = Math.min(MAX_SEGMENT_GAP, periodWidth / 5);
          return (
            <Rect
              key={startMs}
              x={getX(startMs) + gap / 2}
              y={y}
              width={periodWidth - gap}
              height={PHASE_STRIP_HEIGHT}
              rx={Math.min(PHASE_STRIP_HEIGHT / 2, periodWidth / 4)}
              fill={LIGHT_PHASE_COLORS[phase]}
              // The night colour is nearly that of a card in the dark theme.
              stroke={phase === 'night' ? colors.outline : 'none'}
            />
          );
        })}
    </G>
  );
}
