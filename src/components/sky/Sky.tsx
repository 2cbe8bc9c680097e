import { type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { clampNumber } from '@/domain/math/interpolation';
import { THRESHOLDS_DEG } from '@/domain/solar';
import { SUN_COLORS, useTheme } from '@/theme';
import { getScrimOpacity, getStarOpacity, SKY_STOP_OFFSETS, type SkyColors } from '@/theme/skyColors';

import { Stars } from './Stars';

export interface SkyProps {
  skyColors: SkyColors;
  sunAltitudeDeg: number;
  /** The sun's horizontal position, 0–1. */
  sunX?: number;
  sunRadius?: number;
  /** Below 1, the sun is veiled. */
  sunOpacity?: number;
  hasClouds?: boolean;
  /** How far down the sky white text reaches, 0–1. A scrim keeps that part dark enough. */
  textExtent?: number;
}

const CLOUDS = [
  { x: '48%', y: '46%', width: '29%' },
  { x: '3%', y: '54%', width: '14%' },
  { x: '74%', y: '63%', width: '22%' },
  { x: '7%', y: '67%', width: '26%' },
];
const GLOW_RADIUS_RATIO = 4.5;

/** Returns the sun's distance from the top, 0–1. The scale is widest near the horizon, where the light changes fastest. */
function getSunY(sunAltitudeDeg: number): number {
  return 0.94 - 0.16 * Math.asinh(sunAltitudeDeg / 3);
}

/** The gradient, stars, sun and clouds. It fills its parent, with the horizon at the bottom edge. */
export function Sky({
  skyColors,
  sunAltitudeDeg,
  sunX = 0.8,
  sunRadius = 21,
  sunOpacity = 1,
  hasClouds,
  textExtent = 0,
}: SkyProps): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  const sunCenter = { cx: `${sunX * 100}%`, cy: `${getSunY(sunAltitudeDeg) * 100}%` };
  const glowOpacity = clampNumber(1 - sunAltitudeDeg / THRESHOLDS_DEG.civil, 0, 1);
  const starOpacity = getStarOpacity(sunAltitudeDeg);

  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
          {SKY_STOP_OFFSETS.map((offset, index) => (
            <Stop key={offset} offset={offset} stopColor={skyColors[index]} />
          ))}
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0.15} stopColor={SUN_COLORS.glow} stopOpacity={0.6} />
          <Stop offset={0.45} stopColor={SUN_COLORS.glow} stopOpacity={0.17} />
          <Stop offset={1} stopColor={SUN_COLORS.glow} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={`${id}scrim`} x1={0} y1={0} x2={0} y2={1}>
          <Stop
            offset={textExtent}
            stopColor={colors.ground}
            stopOpacity={getScrimOpacity(skyColors, textExtent)}
          />
          <Stop offset={1} stopColor={colors.ground} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id}sky)`} />
      {textExtent > 0 && <Rect width="100%" height="100%" fill={`url(#${id}scrim)`} />}
      {starOpacity > 0 && (
        <G fill={colors.onSky} opacity={starOpacity}>
          <Stars />
        </G>
      )}
      <Circle
        {...sunCenter}
        r={sunRadius * GLOW_RADIUS_RATIO}
        fill={`url(#${id}glow)`}
        opacity={glowOpacity * sunOpacity}
      />
      {sunAltitudeDeg > THRESHOLDS_DEG.horizon && (
        <Circle {...sunCenter} r={sunRadius} fill={SUN_COLORS.disc} opacity={sunOpacity} />
      )}
      {hasClouds &&
        CLOUDS.map((cloud) => (
          <Rect key={cloud.y} {...cloud} height={7} rx={3.5} fill={SUN_COLORS.glow} opacity={0.32} />
        ))}
    </Svg>
  );
}
