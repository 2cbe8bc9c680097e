import type { ArtworkColor } from '@/theme/artworkColors';

import { traceBand, traceRipples, traceStreak } from './paths';
import { CANVAS_HEIGHT, CANVAS_WIDTH, type Layer, type Paint } from './scene';

/** A negative `scale` also mirrors the shape left to right. */
type Placement = readonly [x: number, y: number, scale: number];
type Cloud = readonly [x: number, y: number, width: number];

const GUIDE_STROKE = { strokeWidth: 0.6, opacity: 0.9 };

export function fillPath(paint: Paint, pathData: string, opacity?: number): Layer {
  return [{ pathData, paint, opacity }];
}

export function strokePath(
  color: ArtworkColor,
  pathData: string,
  strokeWidth: number,
  opacity?: number,
): Layer {
  return [{ pathData, paint: color, strokeWidth, opacity }];
}

/** Draws a dashed line that annotates the picture. */
export function drawGuide(pathData: string, color: ArtworkColor = 'white'): Layer {
  return [{ pathData, paint: color, ...GUIDE_STROKE, isDashed: true }];
}

/** Draws a guide with a solid arrowhead. */
export function drawArrow(shaftPathData: string, headPathData: string, color: ArtworkColor = 'white'): Layer {
  return [...drawGuide(shaftPathData, color), { pathData: headPathData, paint: color, ...GUIDE_STROKE }];
}

/** Fills one copy of `pathData` with its origin at each of `placements`. */
export function drawShape(paint: Paint, pathData: string, ...placements: Placement[]): Layer {
  return placements.map(([x, y, scale]) => ({
    pathData,
    paint,
    transform: `translate(${x} ${y}) scale(${scale} ${Math.abs(scale)})`,
  }));
}

export function drawClouds(color: ArtworkColor, ...clouds: Cloud[]): Layer {
  const streaks = clouds.map(
    ([x, y, width]) =>
      traceStreak(x, y, width, width / 16) +
      traceStreak(x + width * 0.28, y + width / 20, width * 0.7, width / 28) +
      traceStreak(x - width * 0.25, y + width / 12, width * 0.45, width / 45),
  );
  return fillPath(color, streaks.join(''), 0.5);
}

/** Draws open water from `shoreY` down. */
export function drawSea(shoreY: number): Layer {
  return [
    ...fillPath(['far', 'ground'], traceBand(shoreY)),
    ...fillPath('lowerSky', traceRipples([0, shoreY + 1, CANVAS_WIDTH, CANVAS_HEIGHT - shoreY], 36), 0.28),
  ];
}

/** Draws the sun's reflection on water, centred on `x`. */
export function drawGlitter(x: number, topY: number, height: number): Layer {
  return fillPath(['sun', 'lowerSky'], traceRipples([x - 3, topY, 6, height], Math.round(height / 2.2)), 0.9);
}

/** Returns `layer` flipped about the line y = `axisY`. */
export function mirrorLayer(axisY: number, layer: Layer): Layer {
  const mirrorTransform = `translate(0 ${2 * axisY}) scale(1 -1)`;
  return layer.map((path) => ({ ...path, transform: `${mirrorTransform} ${path.transform ?? ''}`.trim() }));
}

/** Draws `layers`, which must end at `shoreY`, and their reflection in still water below it. */
export function drawWithReflection(shoreY: number, ...layers: Layer[]): Layer {
  const paths = layers.flat();
  return [
    ...fillPath(['horizon', 'upperSky'], traceBand(shoreY)),
    ...mirrorLayer(shoreY, paths),
    ...fillPath(['lowerSky', 'zenith'], traceBand(shoreY), 0.38),
    ...fillPath('horizon', traceRipples([20, shoreY, 140, CANVAS_HEIGHT - shoreY], 20), 0.3),
    ...paths,
  ];
}
