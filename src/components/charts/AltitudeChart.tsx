import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { layOutAltitudePlot } from '@/domain/charts/altitudePlot';
import { getTimeFraction, type Plot } from '@/domain/charts/geometry';
import type { TimeAxis } from '@/domain/charts/timeAxis';
import type { RidgeAngles } from '@/domain/ridge/directSun';
import { computeSunPosition, type Coordinates, type LightPeriod } from '@/domain/solar';
import { RADII } from '@/theme';
import { CHART_COLORS } from '@/theme/chartColors';

import { AltitudeAnnotations } from './AltitudeAnnotations';
import { AltitudeBands } from './AltitudeBands';
import { ChartFrame, getPlotSize } from './ChartFrame';
import { CurveLayer } from './CurveLayer';

interface AltitudeChartProps extends TimeAxis {
  coordinates: Coordinates;
  /** Includes the axes, as does `height`. */
  width: number;
  height?: number;
  ridgeAngles?: RidgeAngles | null;
  /** Adds a strip of these light periods above the time axis. */
  periods?: readonly LightPeriod[];
  renderOverlay?(plot: Plot): ReactNode;
}

/** The least height at which the blue hour band has room for its label at the equator. */
const DEFAULT_HEIGHT = 284;

const CURVE_SERIES = [
  { key: 'outline', yKey: 'altitude', color: CHART_COLORS.curveOutline, strokeWidth: 4.5 },
  { key: 'line', yKey: 'altitude', color: CHART_COLORS.curve, strokeWidth: 2.5 },
];

/** The sun's altitude over `interval`. The drawing is hidden from screen readers, so the caller describes it. */
export function AltitudeChart({
  coordinates,
  width,
  height = DEFAULT_HEIGHT,
  ridgeAngles = null,
  periods,
  renderOverlay,
  ...timeAxis
}: AltitudeChartProps): ReactElement {
  const { interval, eventTimesMs = [] } = timeAxis;
  const hasPhaseStrip = periods !== undefined;
  const plot = useMemo(
    () =>
      layOutAltitudePlot(coordinates, interval, getPlotSize({ width, height }, hasPhaseStrip), ridgeAngles),
    [coordinates, interval, width, height, hasPhaseStrip, ridgeAngles],
  );
  const rows = plot.curve.map(({ x, y }) => ({ x, altitude: plot.height - y }));
  const eventPoints = eventTimesMs.map((timestampMs) => ({
    x: getTimeFraction(interval, timestampMs) * plot.width,
    y: plot.axis.getY(computeSunPosition(coordinates, timestampMs).altitudeDeg),
  }));

  return (
    <ChartFrame
      size={{ width, height }}
      timeAxis={timeAxis}
      valueTicks={plot.axis.ticks}
      periods={periods}
      overlay={renderOverlay?.(plot)}
    >
      <View style={styles.plot}>
        <AltitudeBands plot={plot} />
        <CurveLayer size={plot} rows={rows} series={CURVE_SERIES} />
        <AltitudeAnnotations plot={plot} eventPoints={eventPoints} />
      </View>
    </ChartFrame>
  );
}

const styles = StyleSheet.create({ plot: { borderRadius: RADII.tile, overflow: 'hidden' } });
