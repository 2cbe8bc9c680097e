import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';

import type { Size } from '@/domain/charts/geometry';
import { layOutTimeAxis, type TimeAxis } from '@/domain/charts/timeAxis';
import type { ValueTick } from '@/domain/charts/valueAxis';
import type { LightPeriod } from '@/domain/solar';
import { useTheme } from '@/theme';

import { ChartLabel } from './ChartLabel';
import { PHASE_STRIP_HEIGHT, PhaseStrip } from './PhaseStrip';

interface ChartFrameProps extends PropsWithChildren {
  size: Size;
  timeAxis: TimeAxis;
  valueTicks: readonly ValueTick[];
  /** Adds a strip of light phases between the plot and the time axis. */
  periods?: readonly LightPeriod[];
  /** Covers the plot. It is the only part that receives touches and that a screen reader finds. */
  overlay?: ReactNode;
}

const VALUE_AXIS_WIDTH = 40;
/** Clears the cursor's marker at the left edge of the plot. */
const VALUE_LABEL_GAP = 10;
const TIME_AXIS_HEIGHT = 22;
const TICK_MARK_LENGTH = 5;
const TIME_LABEL_OFFSET = 14;
const STRIP_GAP = 5;

/** Returns the space that the axes of a chart of `size` leave for its plot. */
export function getPlotSize(size: Size, hasPhaseStrip: boolean): Size {
  const stripHeight = hasPhaseStrip ? STRIP_GAP + PHASE_STRIP_HEIGHT : 0;
  return { width: size.width - VALUE_AXIS_WIDTH, height: size.height - TIME_AXIS_HEIGHT - stripHeight };
}

/** Draws the axes of a time chart around `children`, which draw its plot. */
export function ChartFrame({
  size,
  timeAxis,
  valueTicks,
  periods,
  overlay,
  children,
}: ChartFrameProps): ReactElement {
  const { colors } = useTheme();
  const plotSize = getPlotSize(size, periods !== undefined);
  const timeAxisY = size.height - TIME_AXIS_HEIGHT;

  return (
    <View style={{ height: size.height }}>
      <View aria-hidden style={styles.drawing}>
        <Svg {...size} viewBox={`${-VALUE_AXIS_WIDTH} 0 ${size.width} ${size.height}`}>
          {valueTicks.map(({ text, y }) => (
            <ChartLabel
              key={text}
              x={-VALUE_LABEL_GAP}
              y={y}
              text={text}
              color={colors.textSecondary}
              textAnchor="end"
            />
          ))}
          {periods && (
            <PhaseStrip
              periods={periods}
              interval={timeAxis.interval}
              y={plotSize.height + STRIP_GAP}
              width={plotSize.width}
            />
          )}
          {layOutTimeAxis(timeAxis, plotSize.width).map(({ text, x, labelX }) => (
            <G key={x}>
              {timeAxis.eventTimesMs && (
                <Line
                  x1={x}
                  y1={timeAxisY + 1}
                  x2={labelX}
                  y2={timeAxisY + 1 + TICK_MARK_LENGTH}
                  stroke={colors.textSecondary}
                />
              )}
              <ChartLabel
                x={labelX}
                y={timeAxisY + TIME_LABEL_OFFSET}
                text={text}
                color={colors.textSecondary}
              />
            </G>
          ))}
        </Svg>
        <View style={[styles.plot, plotSize]}>{children}</View>
      </View>
      <View style={[styles.plot, plotSize]}>{overlay}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
  plot: { position: 'absolute', top: 0, left: VALUE_AXIS_WIDTH },
});
