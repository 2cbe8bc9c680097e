import { type ReactElement, useId } from 'react';
import Svg, { Defs, Line, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { AltitudePlot } from '@/domain/charts/altitudePlot';
import { THRESHOLDS_DEG } from '@/domain/solar';
import { BAND_GRADIENTS, CHART_COLORS } from '@/theme/chartColors';

/** Each band extends under the next one, so that antialiasing leaves no gap between them. */
const BAND_OVERLAP = 1;

/** The background of the altitude chart: one band for each light phase, and the horizon line. */
export function AltitudeBands({ plot }: { plot: AltitudePlot }): ReactElement {
  const gradientId = useId();
  const horizonY = plot.axis.getY(THRESHOLDS_DEG.horizon);

  return (
    <Svg width={plot.width} height={plot.height}>
      <Defs>
        {plot.bands.map(({ phase }) => (
          <LinearGradient key={phase} id={gradientId + phase} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={BAND_GRADIENTS[phase].top} />
            <Stop offset={1} stopColor={BAND_GRADIENTS[phase].bottom} />
          </LinearGradient>
        ))}
      </Defs>
      {plot.bands.map(({ phase, top, bottom }) => (
        <Rect
          key={phase}
          y={top}
          width={plot.width}
          height={bottom - top + BAND_OVERLAP}
          fill={`url(#${gradientId}${phase})`}
        />
      ))}
      <Line
        x1={0}
        y1={horizonY}
        x2={plot.width}
        y2={horizonY}
        stroke={CHART_COLORS.horizonLine}
        strokeDasharray="3 3"
      />
    </Svg>
  );
}
