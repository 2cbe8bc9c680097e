import { getDistance } from 'geolib';
import sortBy from 'lodash/sortBy';

import type { Coordinates } from '../location/coordinates';
import { matchesQuery, normalizeForComparison } from '../text/matchesQuery';
import type { Spot } from './spot';

/** From this length, a list of spots has a filter field. */
export const LONG_LIST_SPOT_COUNT = 8;

export type SpotOrder = 'newest' | 'nearest' | 'name';

/** Returns the `spots` whose name or note contains every word of `query`. */
export function filterSpots(spots: readonly Spot[], query: string): readonly Spot[] {
  if (query.trim() === '') return spots;
  return spots.filter((spot) => matchesQuery(`${spot.name} ${spot.note ?? ''}`, query));
}

/** `spots` must be newest first. Without an `origin`, `nearest` keeps that order. */
export function sortSpots(
  spots: readonly Spot[],
  order: SpotOrder,
  origin: Coordinates | null,
): readonly Spot[] {
  if (order === 'name') return sortBy(spots, (spot) => normalizeForComparison(spot.name));
  if (order === 'nearest' && origin) return sortBy(spots, (spot) => getDistance(origin, spot));
  return spots;
}

/** Returns the first `maxCount` of `spots`. A selected spot that would be cut off moves to the start. */
export function limitSpots(spots: readonly Spot[], maxCount: number, selectedSpotId: string | null): Spot[] {
  const omittedSelection = spots.slice(maxCount).filter((spot) => spot.id === selectedSpotId);
  return [...omittedSelection, ...spots].slice(0, maxCount);
}
