import {
  type AltitudeCrossing,
  type Coordinates,
  findAltitudeCrossings,
  type SunDay,
  type SunEvent,
  type TimeInterval,
} from '../solar';
import { ANNUAL_SEARCH_DURATION_MS } from '../solar/crossings';
import type { ClockFormat } from '../time/formatClockTime';
import { DAY_MS } from '../time/units';

/** Consecutive merged days. A search reads them first, and continues with the calculation beyond their interval. */
export interface LightTimeline extends TimeInterval {
  coordinates: Coordinates;
  sunDays: readonly SunDay[];
  crossings: readonly AltitudeCrossing[];
}

/** The input of the view models that describe one date. */
export interface LightDay {
  sunDay: SunDay;
  /** Includes `sunDay` and both adjacent days. */
  timeline: LightTimeline;
  clockFormat: ClockFormat;
}

/** Most searches end within weeks, so they advance in steps instead of solving a whole year. */
const SEARCH_STEP_MS = 14 * DAY_MS;

export function createLightTimeline(coordinates: Coordinates, sunDays: readonly SunDay[]): LightTimeline {
  return {
    coordinates,
    sunDays,
    startMs: Math.min(...sunDays.map((sunDay) => sunDay.startMs)),
    endMs: Math.max(...sunDays.map((sunDay) => sunDay.endMs)),
    crossings: sunDays.flatMap((sunDay) => sunDay.crossings),
  };
}

function computeNearestCrossing(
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

/** Returns the first crossing of any of `thresholdsDeg` that is later than `timestampMs`. */
export function findNextCrossing(
  { coordinates, crossings, endMs }: LightTimeline,
  thresholdsDeg: readonly number[],
  timestampMs: number,
): AltitudeCrossing {
  return (
    crossings.find(
      (crossing) => crossing.timestampMs > timestampMs && thresholdsDeg.includes(crossing.thresholdDeg),
    ) ?? computeNearestCrossing(coordinates, thresholdsDeg, Math.max(endMs, timestampMs + 1), 'forward')
  );
}

/** Returns the last crossing of any of `thresholdsDeg` up to `timestampMs`, which must be within the timeline. */
export function findPreviousCrossing(
  { coordinates, crossings, startMs }: LightTimeline,
  thresholdsDeg: readonly number[],
  timestampMs: number,
): AltitudeCrossing {
  return (
    crossings.findLast(
      (crossing) => crossing.timestampMs <= timestampMs && thresholdsDeg.includes(crossing.thresholdDeg),
    ) ?? computeNearestCrossing(coordinates, thresholdsDeg, startMs, 'backward')
  );
}

export function findNextTimelineEventMs(
  timeline: LightTimeline,
  event: SunEvent,
  timestampMs: number,
): number {
  const crossing = findNextCrossing(timeline, [event.thresholdDeg], timestampMs);
  return crossing.direction === event.direction
    ? crossing.timestampMs
    : findNextTimelineEventMs(timeline, event, crossing.timestampMs);
}

/**
 * Returns the latest crossing, solar noon or solar midnight up to `nowMs`. Only countdowns change between two
 * of these transitions, so a view model built for the returned instant is also the one for `nowMs`.
 */
export function findLastTransitionMs({ sunDays, crossings, startMs }: LightTimeline, nowMs: number): number {
  const transitionsMs = [
    ...crossings.map((crossing) => crossing.timestampMs),
    ...sunDays.flatMap((sunDay) => [sunDay.startMs, sunDay.solarNoonMs]),
  ];
  return Math.max(startMs, ...transitionsMs.filter((transitionMs) => transitionMs <= nowMs));
}
