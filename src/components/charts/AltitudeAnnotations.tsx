import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { AltitudePlot } from '@/domain/charts/altitudePlot';
import { getBoxCenter, type Point } from '@/domain/charts/geometry';
import type { RidgeShape } from '@/domain/charts/ridgeShapes';
import { THRESHOLDS_DEG } from '@/domain/solar';
import { ALTITUDE_LABEL_COLORS, CHART_COLORS } from '@/theme/chartColors';

import { ChartLabel } from './ChartLabel';
import { LabelledBracket } from './LabelledBracket';

interface AltitudeAnnotationsProps {
  plot: AltitudePlot;
  /** The points of the curve whose times are on the axis. */
  eventPoints: readonly Point[];
}

/** The curve stays faintly visible behind a ridge. */
const RIDGE_OPACITY = 0.74;

function buildRidgePath({ outline }: RidgeShape): string {
  return `M ${outline.map(({ x, y }) => `${x} ${y}`).join(' L ')} Z`;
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
      {plot.labels.map(({ kind, text, box }, index) =>
        kind === 'civil' ? (
          <LabelledBracket
            key={index}
            box={box}
            side={box.left < plot.width / 2 ? 'left' : 'right'}
            text={text}
            textY={civilTextY}
            color={ALTITUDE_LABEL_COLORS.civil}
          />
        ) : (
          <ChartLabel key={index} {...getBoxCenter(box)} text={text} color={ALTITUDE_LABEL_COLORS[kind]} />
        ),
      )}
    </Svg>
  );
}
