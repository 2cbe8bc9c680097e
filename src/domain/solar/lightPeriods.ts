import type { Coordinates } from '../location/coordinates';
import type { TimeInterval } from '../time/interval';
import { type AltitudeCrossing, findAltitudeCrossings } from './crossings';
import { getLightPhase, type LightPhase } from './lightPhases';
import { computeSunPosition } from './position';
import { ALL_THRESHOLDS_DEG } from './thresholds';

export interface LightPeriod extends TimeInterval {
  phase: LightPhase;
}

/** Smaller than the distance between any two thresholds. */
const THRESHOLD_MARGIN_DEG = 0.1;

function getAdjacentPhases({ thresholdDeg, direction }: AltitudeCrossing): {
  before: LightPhase;
  after: LightPhase;
} {
  const above = getLightPhase(thresholdDeg + THRESHOLD_MARGIN_DEG);
  const below = getLightPhase(thresholdDeg - THRESHOLD_MARGIN_DEG);
  return direction === 'rising' ? { before: below, after: above } : { before: above, after: below };
}

/** Joins each run of consecutive `periods` that have the same phase into one period. */
function joinLightPeriods(periods: readonly LightPeriod[]): LightPeriod[] {
  const joinedPeriods: LightPeriod[] = [];
  for (const period of periods) {
    const previous = joinedPeriods.at(-1);
    if (previous?.phase === period.phase) previous.endMs = period.endMs;
    else joinedPeriods.push({ ...period });
  }
  return joinedPeriods;
}

/** Tiles `interval` with light periods, given all of its `crossings` of `ALL_THRESHOLDS_DEG`. */
export function splitIntoLightPeriods(
  coordinates: Coordinates,
  interval: TimeInterval,
  crossings: readonly AltitudeCrossing[],
): LightPeriod[] {
  const periods = crossings.map((crossing, index) => ({
    phase: getAdjacentPhases(crossing).before,
    startMs: crossings[index - 1]?.timestampMs ?? interval.startMs,
    endMs: crossing.timestampMs,
  }));
  const lastCrossing = crossings.at(-1);
  const midpointMs = (interval.startMs + interval.endMs) / 2;
  periods.push({
    phase: lastCrossing
      ? getAdjacentPhases(lastCrossing).after
      : getLightPhase(computeSunPosition(coordinates, midpointMs).altitudeDeg),
    startMs: lastCrossing?.timestampMs ?? interval.startMs,
    endMs: interval.endMs,
  });
  return joinLightPeriods(periods.filter((period) => period.endMs > period.startMs));
}

/** Returns the light periods that tile `interval`, in time order. The first and last are clipped to it. */
export function listLightPeriods(coordinates: Coordinates, interval: TimeInterval): LightPeriod[] {
  return splitIntoLightPeriods(
    coordinates,
    interval,
    findAltitudeCrossings(coordinates, interval, ALL_THRESHOLDS_DEG),
  );
}
