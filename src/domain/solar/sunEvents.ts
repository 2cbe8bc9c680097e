import type { Coordinates } from '../location/coordinates';
import type { AltitudeCrossing } from './crossings';
import { computeNearestCrossing } from './nearestCrossing';
import { THRESHOLDS_DEG } from './thresholds';

/** A kind of crossing, such as sunset. */
export type SunEvent = Pick<AltitudeCrossing, 'thresholdDeg' | 'direction'>;

/** In the order of an ordinary day. */
export const SUN_EVENTS = {
  astronomicalDawn: { thresholdDeg: THRESHOLDS_DEG.astronomical, direction: 'rising' },
  nauticalDawn: { thresholdDeg: THRESHOLDS_DEG.nautical, direction: 'rising' },
  civilDawn: { thresholdDeg: THRESHOLDS_DEG.civil, direction: 'rising' },
  morningGoldenStart: { thresholdDeg: THRESHOLDS_DEG.goldenLower, direction: 'rising' },
  sunrise: { thresholdDeg: THRESHOLDS_DEG.horizon, direction: 'rising' },
  morningGoldenEnd: { thresholdDeg: THRESHOLDS_DEG.goldenUpper, direction: 'rising' },
  eveningGoldenStart: { thresholdDeg: THRESHOLDS_DEG.goldenUpper, direction: 'setting' },
  sunset: { thresholdDeg: THRESHOLDS_DEG.horizon, direction: 'setting' },
  eveningGoldenEnd: { thresholdDeg: THRESHOLDS_DEG.goldenLower, direction: 'setting' },
  civilDusk: { thresholdDeg: THRESHOLDS_DEG.civil, direction: 'setting' },
  nauticalDusk: { thresholdDeg: THRESHOLDS_DEG.nautical, direction: 'setting' },
  astronomicalDusk: { thresholdDeg: THRESHOLDS_DEG.astronomical, direction: 'setting' },
} as const satisfies Record<string, SunEvent>;

export function isSameEvent(first: SunEvent, second: SunEvent): boolean {
  return first.thresholdDeg === second.thresholdDeg && first.direction === second.direction;
}

/**
 * Returns the time of `event` among one day's `crossings`, or null if it does not occur.
 * Where it occurs twice, the day's first rising and last setting count.
 */
export function findEventMs(crossings: readonly AltitudeCrossing[], event: SunEvent): number | null {
  const matches = crossings.filter((crossing) => isSameEvent(crossing, event));
  return matches.at(event.direction === 'rising' ? 0 : -1)?.timestampMs ?? null;
}

/** Returns the first `event` from `afterMs`: the end of a polar day or night, for example. */
export function findNextEventMs(coordinates: Coordinates, event: SunEvent, afterMs: number): number {
  const { direction, timestampMs } = computeNearestCrossing(
    coordinates,
    [event.thresholdDeg],
    afterMs,
    'forward',
  );
  return direction === event.direction ? timestampMs : findNextEventMs(coordinates, event, timestampMs + 1);
}
