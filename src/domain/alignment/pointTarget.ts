import { getDistance, getGreatCircleBearing } from 'geolib';

import type { Coordinates } from '../location/coordinates';
import { formatDistance, type UnitSystem } from '../units/formatMeasurement';
import { formatPreciseBearing } from './formatPreciseBearing';

/** A closer point has no meaningful bearing. */
const MIN_TARGET_DISTANCE_METERS = 10;

export const TOO_CLOSE_MESSAGE = 'That’s your viewpoint. Choose a point further away';

export function isTooClose(viewpoint: Coordinates | null, point: Coordinates): boolean {
  return viewpoint !== null && getDistance(viewpoint, point) < MIN_TARGET_DISTANCE_METERS;
}

/** Returns "299.4° WNW · 1.2 km away". */
export function describePointTarget(
  viewpoint: Coordinates,
  point: Coordinates,
  unitSystem: UnitSystem,
): string {
  const bearing = formatPreciseBearing(getGreatCircleBearing(viewpoint, point));
  return `${bearing} · ${formatDistance(getDistance(viewpoint, point), unitSystem)} away`;
}
