import uniqBy from 'lodash/uniqBy';

import { interpolateNumber } from '../math/interpolation';
import { THRESHOLDS_DEG } from '../solar';
import { type HorizontalSpan, listPointRuns, type Point } from './geometry';
import type { ValueAxis } from './valueAxis';

/** A mountain that stands on the horizon line and covers the part of the curve that a ridge hides. */
export interface RidgeShape {
  ridgeDeg: number;
  /** At the ridge's angle, where the sun meets it or comes nearest to it. The rest of the outline is illustration. */
  summit: Point;
  /** From the left foot to the right foot. */
  outline: Point[];
}

const VERTEX_SPACING = 16;
/** How far alternate vertices descend from the summit, as a fraction of the curve's descent. Below 1 they cover it. */
const SHOULDER_DESCENT = 0.45;
const SADDLE_DESCENT = 0.65;
/** The outline beyond each end of the hidden curve: distance in points, and fraction of the remaining descent. */
const SLOPE_VERTICES = [
  { distance: 10, descent: 0.4 },
  { distance: 16, descent: 0.46 },
  { distance: 30, descent: 1 },
];

function createRidgeShape(
  points: readonly Point[],
  run: HorizontalSpan,
  ridgeDeg: number,
  axis: ValueAxis,
): RidgeShape {
  const hiddenPoints = points.filter(({ x }) => x >= run.left && x <= run.right);
  const highestPoint = hiddenPoints.reduce((highest, point) => (point.y < highest.y ? point : highest));
  const summit = { x: highestPoint.x, y: axis.getY(ridgeDeg) };
  const horizonY = axis.getY(THRESHOLDS_DEG.horizon);

  const spacedPoints = uniqBy(hiddenPoints, ({ x }) => Math.floor((x - run.left) / VERTEX_SPACING));
  const crest = hiddenPoints
    .filter((point) => spacedPoints.includes(point) || point === highestPoint || point.x === run.right)
    .map(({ x, y }, index) => ({
      x,
      y: summit.y + (y - highestPoint.y) * (index % 2 === 0 ? SADDLE_DESCENT : SHOULDER_DESCENT),
    }));
  const listSlopePoints = (start: Point, direction: 1 | -1): Point[] =>
    SLOPE_VERTICES.map(({ distance, descent }) => ({
      x: start.x + direction * distance,
      y: interpolateNumber(start.y, horizonY, descent),
    }));

  const leftSlope = listSlopePoints(crest[0] ?? summit, -1).reverse();
  const rightSlope = listSlopePoints(crest.at(-1) ?? summit, 1);
  return { ridgeDeg, summit, outline: [...leftSlope, ...crest, ...rightSlope] };
}

/** Returns one shape for each run of `points` that the ridge of `ridgeDeg` hides. */
export function listRidgeShapes(
  points: readonly (Point & { hidingRidgeDeg: number | null })[],
  ridgeDeg: number,
  axis: ValueAxis,
): RidgeShape[] {
  const hiddenRuns = listPointRuns(points, (point) => point.hidingRidgeDeg === ridgeDeg);
  return hiddenRuns.map((run) => createRidgeShape(points, run, ridgeDeg, axis));
}
