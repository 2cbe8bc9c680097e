import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { AltitudePlot } from '@/domain/charts/altitudePlot';
import { type Box, getBoxCenter, type Point } from '@/domain/charts/geometry';
import type { RidgeShape } from '@/domain/charts/ridgeShapes';
import { THRESHOLDS_DEG } from '@/domain/solar';
import { ALTITUDE_LABEL_COLORS, CHART_COLORS } from '@/theme/chartColors';

import { ChartLabel } from './ChartLabel';

interface AltitudeAnnotationsProps {
  plot: AltitudePlot;
  /** The points of the curve whose times are on the axis. */
  eventPoints: readonly Point[];
}

/** The curve stays faintly visible behind a ridge. */
const RIDGE_OPACITY = 0.72;
const BRACKET_ARM_LENGTH = 4;

function buildRidgePath({ crest, box: { left, right, top, bottom } }: RidgeShape): string {
  const leftSlopeX = (left + crest.left) / 2;
  const rightSlopeX = (crest.right + right) / 2;
  return [
    `M ${left} ${bottom}`,
    `C ${leftSlopeX} ${bottom} ${leftSlopeX} ${top} ${crest.left} ${top}`,
    `H ${crest.right}`,
    `C ${rightSlopeX} ${top} ${rightSlopeX} ${bottom} ${right} ${bottom}`,
    'Z',
  ].join(' ');
}

function buildBracketPath({ right, top, bottom }: Box): string {
  return `M ${right - BRACKET_ARM_LENGTH} ${top} H ${right} V ${bottom - 1} h ${-BRACKET_ARM_LENGTH}`;
}

/** What the altitude chart draws over its curve: ridges, event dots, labels and the civil twilight bracket. */
export function AltitudeAnnotations({ plot, eventPoints }: AltitudeAnnotationsProps): ReactElement {
  const civilTextY =
    (plot.axis.getY(THRESHOLDS_DEG.horizon) + plot.axis.getY(THRESHOLDS_DEG.goldenLower)) / 2;

  return (
    <Svg width={plot.width} height={plot.height} style={StyleSheet.absoluteFill}>
      {plot.ridges.length > 0 && (
        <Path
          d={plot.ridges.map(buildRidgePath).join(' ')}
          fill={CHART_COLORS.ridge}
          opacity={RIDGE_OPACITY}
        />
      )}
      {eventPoints.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={3.5}
          fill={CHART_COLORS.curve}
          stroke={CHART_COLORS.curveOutline}
          strokeWidth={1.5}
        />
      ))}
      {plot.labels.map(({ kind, text, box }, index) => {
        const color = ALTITUDE_LABEL_COLORS[kind];
        return kind === 'civil' ? (
          <G key={index}>
            <ChartLabel x={box.left} y={civilTextY} text={text} color={color} textAnchor="start" />
            <Path d={buildBracketPath(box)} fill="none" stroke={color} strokeWidth={1.25} />
          </G>
        ) : (
          <ChartLabel key={index} {...getBoxCenter(box)} text={text} color={color} />
        );
      })}
    </Svg>
  );
}
