import memoize from 'lodash/memoize';
import range from 'lodash/range';

import { clampNumber } from '@/domain/math/interpolation';
import { THRESHOLDS_DEG } from '@/domain/solar';
import { SUN_COLORS } from '@/theme/lightColors';
import { DARK_PALETTE } from '@/theme/palettes';
import {
  blendColors,
  getRidgeColor,
  getScrimOpacity,
  getSkyColors,
  sampleGradient,
  SKY_STOP_OFFSETS,
  type SkyColors,
} from '@/theme/skyColors';

export type WidgetSize = 'small' | 'medium';

/**
 * The landscape behind a Home Screen widget, made of the shapes that expo-widgets can draw. `x` and `width`
 * are fractions of the widget's width. Every other length is in points, with `y` up from the bottom edge.
 */
export interface WidgetScene {
  /** Evenly spaced gradient stops from the top edge to `horizonY`. */
  skyColors: string[];
  horizonY: number;
  /** Absent below the horizon. */
  sun?: { color: string; glowColor: string; radius: number; x: number; yBySize: Record<WidgetSize, number> };
  /** Ellipses, farthest first. */
  ridges: { color: string; x: number; y: number; width: number; height: number }[];
  groundColor: string;
  groundY: number;
}

/** The height of an iOS Home Screen widget on a 390 pt screen. */
export const WIDGET_HEIGHT = 158;

const SKY_STOP_COUNT = 7;
/** How far down the sky the headline reaches, 0–1. */
const TEXT_EXTENT = 2 / 3;

/** `groundShare` is how far the colour has darkened towards the ground. */
const RIDGES = [
  { x: 0.06, y: 33, width: 1.15, height: 80, groundShare: 0.2 },
  { x: 0.9, y: 35, width: 1.35, height: 64, groundShare: 0.2 },
  { x: 0.5, y: 30, width: 1.15, height: 66, groundShare: 0.62 },
  { x: 0.16, y: 33, width: 1.4, height: 44, groundShare: 1 },
  { x: 1, y: 31, width: 1.2, height: 44, groundShare: 1 },
];

// Both positions are clear of the text.
const LOW_SUN_Y_BY_SIZE = { small: 72, medium: 76 };
const HIGH_SUN_Y_BY_SIZE = { small: 136, medium: 100 };

/** expo-widgets has no gradient stop positions, so the sky and its scrim are sampled at even steps. */
function sampleSky(skyColors: SkyColors): string[] {
  const scrimOpacity = getScrimOpacity(skyColors, TEXT_EXTENT);
  return range(SKY_STOP_COUNT).map((stopIndex) => {
    const position = stopIndex / (SKY_STOP_COUNT - 1);
    const scrimShare = clampNumber((1 - position) / (1 - TEXT_EXTENT), 0, 1);
    const color = sampleGradient(SKY_STOP_OFFSETS, skyColors, position);
    return blendColors(color, DARK_PALETTE.ground, scrimOpacity * scrimShare);
  });
}

/** Returns the scene for `sunAltitudeDeg`, which is a whole number, so that timeline entries share scenes. */
export const getWidgetScene = memoize((sunAltitudeDeg: number): WidgetScene => {
  const skyColors = getSkyColors(sunAltitudeDeg);
  const sun = {
    color: SUN_COLORS.disc,
    glowColor: SUN_COLORS.glow,
    radius: 13,
    x: 0.82,
    yBySize: sunAltitudeDeg > THRESHOLDS_DEG.goldenUpper ? HIGH_SUN_Y_BY_SIZE : LOW_SUN_Y_BY_SIZE,
  };
  return {
    skyColors: sampleSky(skyColors),
    horizonY: 56,
    ...(sunAltitudeDeg > THRESHOLDS_DEG.horizon && { sun }),
    ridges: RIDGES.map(({ groundShare, ...ellipse }) => ({
      ...ellipse,
      color: getRidgeColor(skyColors, groundShare),
    })),
    groundColor: DARK_PALETTE.ground,
    groundY: 48,
  };
});
