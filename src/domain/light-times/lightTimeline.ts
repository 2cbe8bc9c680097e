import {
  type AltitudeCrossing,
  computeNearestCrossing,
  type Coordinates,
  type LightPeriod,
  splitIntoLightPeriods,
  type SunDay,
  type SunEvent,
  type TimeInterval,
} from '../solar';
import type { ClockFormat } from '../time/formatClockTime';
import { roundIntervalToMinutes } from '../time/interval';

/** Consecutive merged days. A search reads them first, and continues with the calculation beyond their interval. */
export interface LightTimeline extends TimeInterval {
  coordinates: Coordinates;
  sunDays: readonly SunDay[];
  crossings: readonly AltitudeCrossing[];
  /** They tile the interval, so the first and last are clipped. `findBandPeriod` returns a whole period. */
  periods: readonly LightPeriod[];
}

/** The input of the view models that describe one date. */
export interface LightDay {
  sunDay: SunDay;
  /** Includes `sunDay` and both adjacent days. */
  timeline: LightTimeline;
  clockFormat: ClockFormat;
}

export function createLightTimeline(coordinates: Coordinates, sunDays: readonly SunDay[]): LightTimeline {
  const interval = {
    startMs: Math.min(...sunDays.map((sunDay) => sunDay.startMs)),
    endMs: Math.max(...sunDays.map((sunDay) => sunDay.endMs)),
  };
  const crossings = sunDays.flatMap((sunDay) => sunDay.crossings);
  const periods = splitIntoLightPeriods(coordinates, interval, crossings);
  return { ...interval, coordinates, sunDays, crossings, periods };
}

/** Returns the light periods with their ends rounded to the minute, as their clock times are. */
export function listRoundedPeriods({ periods }: LightTimeline): LightPeriod[] {
  return periods.map((period) => ({ ...period, ...roundIntervalToMinutes(period) }));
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
