import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { getBoxCenter, type Plot } from '@/domain/charts/geometry';
import { layOutIntensityPlot, type LightPoint } from '@/domain/charts/intensityPlot';
import type { LightSample } from '@/domain/charts/intensityView';
import type { TimeAxis } from '@/domain/charts/timeAxis';
import type { LightPeriod } from '@/domain/solar';
import { LIGHT_PHASE_COLORS, useTheme } from '@/theme';
import { LIGHT_SOURCE_COLOR_NAMES } from '@/theme/chartColors';

import { ChartFrame, getPlotSize } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import { CurveLayer, type CurveRow } from './CurveLayer';

interface IntensityChartProps extends TimeAxis {
  samples: readonly LightSample[];
  periods: readonly LightPeriod[];
  /** Includes the axes. */
  width: number;
  renderOverlay(plot: Plot): ReactNode;
}

const HEIGHT = 176;

const AREAS = [
  { source: 'twilight', fillColor: LIGHT_PHASE_COLORS.blue },
  { source: 'sunlight', fillColor: LIGHT_PHASE_COLORS.golden },
] as const;

/** Splits `curve` into the two series. Twilight continues through the night, and one point into the sunlight. */
function splitCurve(curve: readonly LightPoint[], plotHeight: number): CurveRow[] {
  return curve.map(({ x, y, source }, index) => {
    const neighbours = curve.slice(Math.max(0, index - 1), index + 2);
    return {
      x,
      sunlight: source === 'sunlight' ? plotHeight - y : null,
      twilight: neighbours.some((point) => point.source !== 'sunlight') ? plotHeight - y : null,
    };
  });
}

/** Illuminance on a logarithmic axis. The drawing is hidden from screen readers, so the caller describes it. */
export function IntensityChart({
  samples,
  periods,
  width,
  renderOverlay,
  ...timeAxis
}: IntensityChartProps): ReactElement {
  const { colors } = useTheme();
  const { interval } = timeAxis;
  const plot = useMemo(
    () => layOutIntensityPlot(samples, interval, getPlotSize({ width, height: HEIGHT }, true)),
    [samples, interval, width],
  );
  const series = AREAS.map(({ source, fillColor }) => ({
    yKey: source,
    color: colors[LIGHT_SOURCE_COLOR_NAMES[source]],
    strokeWidth: 2.5,
    area: true,
    areaFill: { fromColor: fillColor, toColor: fillColor, fromOpacity: 0.45, toOpacity: 0.04 },
  }));

  return (
    <ChartFrame
      size={{ width, height: HEIGHT }}
      timeAxis={timeAxis}
      valueTicks={plot.axis.ticks}
      periods={periods}
      overlay={renderOverlay(plot)}
    >
      <Svg width={plot.width} height={plot.height}>
        {plot.axis.ticks.map(({ y }) => (
          <Line key={y} x1={0} y1={y} x2={plot.width} y2={y} stroke={colors.outline} />
        ))}
      </Svg>
      <CurveLayer size={plot} rows={splitCurve(plot.curve, plot.height)} series={series} />
      <Svg width={plot.width} height={plot.height} style={StyleSheet.absoluteFill}>
        {plot.labels.map(({ kind, text, box }) => (
          <ChartLabel
            key={kind}
            {...getBoxCenter(box)}
            text={text}
            color={colors[LIGHT_SOURCE_COLOR_NAMES[kind]]}
          />
        ))}
      </Svg>
    </ChartFrame>
  );
}
