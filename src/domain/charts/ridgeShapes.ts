import type { RidgeAngles } from '../ridge/directSun';
import { type CrossingDirection, THRESHOLDS_DEG } from '../solar';
import { type Box, type HorizontalSpan, listPointRuns, type Point } from './geometry';
import type { ValueAxis } from './valueAxis';

/** A silhouette that stands on the horizon line and covers the part of the curve that a ridge hides. */
export interface RidgeShape {
  ridgeDeg: number;
  /** The flat top, which spans the time during which the sun is up and hidden. */
  crest: HorizontalSpan;
  /** Includes the slopes on both sides of `crest`. */
  box: Box;
}

const SLOPE_WIDTH = 22;

/** Returns the angle of the ridge that hides a risen sun at `altitudeDeg`, or null if no ridge does. */
export function findHidingRidgeDeg(
  ridgeAngles: RidgeAngles | null,
  altitudeDeg: number,
  direction: CrossingDirection,
): number | null {
  const ridgeDeg = direction === 'rising' ? ridgeAngles?.eastRidgeDeg : ridgeAngles?.westRidgeDeg;
  return ridgeDeg && altitudeDeg >= THRESHOLDS_DEG.horizon && altitudeDeg < ridgeDeg ? ridgeDeg : null;
}

export function listRidgeShapes(
  points: readonly (Point & { hidingRidgeDeg: number | null })[],
  ridgeDeg: number,
  axis: ValueAxis,
): RidgeShape[] {
  return listPointRuns(points, (point) => point.hidingRidgeDeg === ridgeDeg).map((crest) => ({
    ridgeDeg,
    crest,
    box: {
      left: crest.left - SLOPE_WIDTH,
      right: crest.right + SLOPE_WIDTH,
      top: axis.getY(ridgeDeg),
      bottom: axis.getY(THRESHOLDS_DEG.horizon),
    },
  }));
}
