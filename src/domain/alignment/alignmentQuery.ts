import { getDistance, getGreatCircleBearing } from 'geolib';

import type { Coordinates } from '../location/coordinates';
import { formatBearingDigits } from './formatPreciseBearing';

export interface AlignmentTarget {
  /** From the viewpoint, clockwise from true north. */
  bearingDeg: number;
  /** Null when the bearing was typed or read from the compass. */
  point: Coordinates | null;
}

export interface AlignmentQuery extends AlignmentTarget {
  viewpoint: Coordinates;
  /** Null means sunrise or sunset itself. */
  sunAltitudeDeg: number | null;
}

/** Within this distance the user is adjusting the viewpoint, not planning another shoot. */
const MAX_VIEWPOINT_SHIFT_METERS = 3000;

export function createPointTarget(viewpoint: Coordinates, point: Coordinates): AlignmentTarget {
  return { bearingDeg: getGreatCircleBearing(viewpoint, point), point };
}

/** Keeps `chosenTarget`, with its point and unrounded bearing, unless the user has typed another bearing over it. */
export function resolveTarget(
  typedBearingDeg: number,
  chosenTarget: AlignmentTarget | null,
): AlignmentTarget {
  const isUnchanged =
    chosenTarget !== null && Number(formatBearingDigits(chosenTarget.bearingDeg)) === typedBearingDeg;
  return isUnchanged ? chosenTarget : { bearingDeg: typedBearingDeg, point: null };
}

/** Returns `query` as seen from `viewpoint`, or null if it was made for a viewpoint that is far from it. */
export function relocateQuery(query: AlignmentQuery, viewpoint: Coordinates): AlignmentQuery | null {
  if (getDistance(query.viewpoint, viewpoint) > MAX_VIEWPOINT_SHIFT_METERS) return null;
  return { ...query, ...(query.point && createPointTarget(viewpoint, query.point)), viewpoint };
}
