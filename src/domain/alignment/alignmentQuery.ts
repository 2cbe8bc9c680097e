import { getDistance, getGreatCircleBearing } from 'geolib';

import type { Coordinates } from '../location/coordinates';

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

/** Returns `query` as seen from `viewpoint`, or null if it was made for a viewpoint that is far from it. */
export function relocateQuery(query: AlignmentQuery, viewpoint: Coordinates): AlignmentQuery | null {
  if (getDistance(query.viewpoint, viewpoint) > MAX_VIEWPOINT_SHIFT_METERS) return null;
  return { ...query, ...(query.point && createPointTarget(viewpoint, query.point)), viewpoint };
}
