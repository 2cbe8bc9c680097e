// Generators of SVG path data in canvas units. They are deterministic, so a scene looks the same on every render.
import range from 'lodash/range';

import { FULL_TURN_RAD } from '@/domain/math/angles';
import { interpolateNumber } from '@/domain/math/interpolation';

import { CANVAS_HEIGHT, CANVAS_WIDTH } from './scene';

type Point = readonly [x: number, y: number];
export type Box = readonly [x: number, y: number, width: number, height: number];

const MAX_ROCK_EDGE_LENGTH = 4;

/** Returns a pseudo-random number in [0, 1) that depends only on `seed`. */
function sampleNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;
}

/** Parses "x,y x,y …", the syntax of an SVG `points` attribute. */
function parsePoints(points: string): Point[] {
  return points.split(' ').map((pair) => {
    const [x, y] = pair.split(',');
    return [Number(x), Number(y)];
  });
}

function tracePolygon(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}z`;
}

/** Returns the points after `start`. The noise depends on position only, so two outlines that share an edge match. */
function displaceMidpoints(start: Point, end: Point, roughness: number): Point[] {
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  if (length <= MAX_ROCK_EDGE_LENGTH) return [end];

  const x = (start[0] + end[0]) / 2;
  const y = (start[1] + end[1]) / 2;
  const getOffset = (seed: number): number => (sampleNoise(seed) - 0.5) * roughness * Math.sqrt(length);
  const midpoint: Point = [x + getOffset(x + 3 * y), y + getOffset(3 * x + y)];
  return [...displaceMidpoints(start, midpoint, roughness), ...displaceMidpoints(midpoint, end, roughness)];
}

/** Traces the polygon `points` with irregular edges. Horizontal, vertical and closing edges stay straight. */
export function traceRock(points: string, roughness = 0.6): string {
  return tracePolygon(
    parsePoints(points).flatMap((corner, index, corners) => {
      const previous = corners[index - 1];
      const isStraight = !previous || previous[0] === corner[0] || previous[1] === corner[1];
      return isStraight ? [corner] : displaceMidpoints(previous, corner, roughness);
    }),
  );
}

/** Traces a rocky crest through `crestYs`, which are evenly spaced across the canvas. */
export function traceRidge(crestYs: readonly number[], baseY: number = CANVAS_HEIGHT): string {
  const crest = crestYs.map((y, index) => `${(index * CANVAS_WIDTH) / (crestYs.length - 1)},${y}`);
  return traceRock(`${crest.join(' ')} ${CANVAS_WIDTH},${baseY} 0,${baseY}`);
}

/** Like `traceRidge`, with a smooth crest. */
export function traceHills(crestYs: readonly number[], baseY: number = CANVAS_HEIGHT): string {
  const spacing = CANVAS_WIDTH / (crestYs.length - 1);
  const crest = crestYs.map((y, index) =>
    index === 0 ? `M0 ${y}` : `S${(index - 0.5) * spacing} ${y} ${index * spacing} ${y}`,
  );
  return `${crest.join('')}V${baseY}H0z`;
}

/** Traces the polygon that `rightHalfPoints` and their mirror image about x = 0 enclose. */
export function traceSymmetric(rightHalfPoints: string): string {
  const rightHalf = parsePoints(rightHalfPoints);
  return tracePolygon([...rightHalf, ...rightHalf.map(([x, y]): Point => [-x, y]).reverse()]);
}

export function traceBoxes(...boxes: Box[]): string {
  return boxes.map(([x, y, width, height]) => `M${x} ${y}h${width}v${height}h${-width}z`).join('');
}

/** Traces the full width of the canvas from `topY` to `bottomY`. */
export function traceBand(topY: number, bottomY: number = CANVAS_HEIGHT): string {
  return traceBoxes([0, topY, CANVAS_WIDTH, bottomY - topY]);
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY: number = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  return `M${(x - radiusX).toFixed(1)} ${y.toFixed(1)}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

/** Traces a horizontal sliver with pointed ends, centred on `x`, `y`. */
export function traceStreak(x: number, y: number, width: number, thickness: number): string {
  return `M${x - width / 2} ${y}q${width * 0.4} ${-thickness * 1.5} ${width} 0q${-width / 2} ${thickness / 2} ${-width} 0z`;
}

/** Traces rows of wavelets in a box. They grow longer and farther apart towards the viewer. */
export function traceRipples([x, y, width, height]: Box, rowCount: number): string {
  return range(rowCount)
    .map((index) => {
      const nearness = ((index + 1) / rowCount) ** 1.5;
      const length = (9 + 14 * nearness) * (0.6 + sampleNoise(index + y));
      return traceStreak(
        x + width * sampleNoise(index + x),
        y + height * nearness,
        length,
        0.6 + nearness * 0.7,
      );
    })
    .join('');
}

/** Traces leaves scattered over the ellipse centred on `x`, `y`. */
export function traceFoliage(x: number, y: number, radiusX: number, radiusY: number): string {
  return range(Math.ceil(radiusX * (radiusY + 2) * 0.7))
    .map((index) => {
      const angleRad = sampleNoise(index + x) * FULL_TURN_RAD;
      const distance = Math.sqrt(sampleNoise(index * 1.7 + y));
      return traceEllipse(
        x + Math.cos(angleRad) * distance * radiusX,
        y + Math.sin(angleRad) * distance * radiusY,
        2,
        1.1,
      );
    })
    .join('');
}

/** Traces a row of conifers that stand on the bottom edge of a box. */
export function traceForest([x, y, width, height]: Box): string {
  const baseY = y + height;
  return range(x, x + width, height / 4)
    .map((treeX) =>
      tracePolygon([
        [treeX - height / 4, baseY],
        [treeX, y + height * 0.55 * sampleNoise(treeX)],
        [treeX + height / 4, baseY],
      ]),
    )
    .join('');
}

/** Traces blades of grass that stand on the bottom edge of a box. */
export function traceGrass([x, y, width, height]: Box): string {
  return range(x, x + width, 1.25)
    .map((bladeX) => {
      const bladeHeight = Math.ceil(height * sampleNoise(bladeX));
      const lean = Math.round((sampleNoise(bladeX + y) - 0.35) * bladeHeight * 0.8);
      return `M${bladeX} ${y + height}q0 ${-bladeHeight / 2} ${lean} ${-bladeHeight}q${0.5 - lean} ${bladeHeight / 2} ${0.75 - lean} ${bladeHeight}z`;
    })
    .join('');
}

/** Traces a row of buildings that stand on the bottom edge of a box. */
export function traceSkyline([x, y, width, height]: Box): string {
  return traceBoxes(
    ...range(x, x + width, 5).map((buildingX): Box => {
      const buildingHeight = height * interpolateNumber(0.35, 1, sampleNoise(buildingX + y));
      return [buildingX, y + height - buildingHeight, 5.2 + 2 * sampleNoise(buildingX), buildingHeight];
    }),
  );
}

/** Traces `windowCount` windows scattered over a grid in a box. */
export function traceWindows([x, y, width, height]: Box, windowCount: number): string {
  const getGridOffset = (extent: number, seed: number): number =>
    2 * Math.floor((extent * sampleNoise(seed)) / 2);
  return traceBoxes(
    ...range(windowCount).map((index): Box => [
      x + getGridOffset(width, index + x),
      y + getGridOffset(height, index * 1.7 + y),
      0.7,
      0.9,
    ]),
  );
}

/** Traces a star of `spikeCount` spikes, alternately long and short, centred on `x`, `y`. */
export function traceStarburst(x: number, y: number, radius: number, spikeCount: number): string {
  return tracePolygon(
    range(spikeCount * 2).map((index) => {
      const angleRad = ((index + 0.5) / (spikeCount * 2)) * FULL_TURN_RAD;
      const spikeRadius = index % 4 === 0 ? radius : radius * 0.65;
      const distance = index % 2 === 0 ? spikeRadius : radius * 0.12;
      return [x + Math.cos(angleRad) * distance, y + Math.sin(angleRad) * distance];
    }),
  );
}
