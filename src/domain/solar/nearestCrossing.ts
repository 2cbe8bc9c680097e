import type { Coordinates } from '../location/coordinates';
import { DAY_MS } from '../time/units';
import { type AltitudeCrossing, findAltitudeCrossings } from './crossings';

/** Every threshold within ±23° is crossed in both directions during this time, even at a pole. */
const ANNUAL_SEARCH_DURATION_MS = 367 * DAY_MS;
/** Most searches end within weeks, so they advance in steps instead of solving a whole year. */
const SEARCH_STEP_MS = 14 * DAY_MS;

/** Returns the crossing of any of `thresholdsDeg` that is nearest to `originMs` in `direction`. */
export function computeNearestCrossing(
  coordinates: Coordinates,
  thresholdsDeg: readonly number[],
  originMs: number,
  direction: 'forward' | 'backward',
): AltitudeCrossing {
  const isForward = direction === 'forward';
  for (let distanceMs = 0; distanceMs < ANNUAL_SEARCH_DURATION_MS; distanceMs += SEARCH_STEP_MS) {
    const startMs = isForward ? originMs + distanceMs : originMs - distanceMs - SEARCH_STEP_MS;
    const crossings = findAltitudeCrossings(
      coordinates,
      { startMs, endMs: startMs + SEARCH_STEP_MS },
      thresholdsDeg,
    );
    const nearest = crossings.at(isForward ? 0 : -1);
    if (nearest) return nearest;
  }
  throw new RangeError(`thresholdsDeg must include an altitude within ±23°, received ${thresholdsDeg}`);
}
