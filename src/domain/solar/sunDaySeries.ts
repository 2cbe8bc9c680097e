import type { ZonedCoordinates } from '../location/coordinates';
import { getOverlapMs, type TimeInterval } from '../time/interval';
import { type IsoDate, listIsoDates } from '../time/isoDate';
import { joinLightPeriods, type LightPeriod } from './lightPeriods';
import type { LightPhase } from './lightPhases';
import { getSunTimesKey, mergeSunDay, type RemoteSunTimesByKey } from './remoteSunTimes';
import { computeSunDay, type SunDay } from './sunDay';

/** The part of a `SunDay` before or after solar noon. */
export type DayHalf = 'morning' | 'evening';

/** Returns the merged `SunDay` that screens, reminders and widgets all read. */
export function resolveSunDay(
  location: ZonedCoordinates,
  isoDate: IsoDate,
  remoteByKey: RemoteSunTimesByKey,
): SunDay {
  return mergeSunDay(
    location,
    computeSunDay(location, isoDate),
    remoteByKey[getSunTimesKey(location, isoDate)],
  );
}

export function resolveSunDays(
  location: ZonedCoordinates,
  firstIsoDate: IsoDate,
  dayCount: number,
  remoteByKey: RemoteSunTimesByKey,
): SunDay[] {
  return listIsoDates(firstIsoDate, dayCount).map((isoDate) => resolveSunDay(location, isoDate, remoteByKey));
}

/** Returns the periods of consecutive `sunDays` as one sequence, clipped only at its two ends. */
export function joinSunDayPeriods(sunDays: readonly SunDay[]): LightPeriod[] {
  return joinLightPeriods(sunDays.flatMap((sunDay) => sunDay.periods));
}

export function getDayHalfInterval(sunDay: SunDay, half: DayHalf): TimeInterval {
  return half === 'morning'
    ? { startMs: sunDay.startMs, endMs: sunDay.solarNoonMs }
    : { startMs: sunDay.solarNoonMs, endMs: sunDay.endMs };
}

/**
 * Returns the period of `phase` in `periods` that belongs to one `half` of `sunDay`, or null if there is none.
 * A period that spans solar noon belongs to both halves.
 */
export function findDayHalfPeriod(
  periods: readonly LightPeriod[],
  sunDay: SunDay,
  half: DayHalf,
  phase: LightPhase,
): LightPeriod | null {
  const halfInterval = getDayHalfInterval(sunDay, half);
  return periods.find((period) => period.phase === phase && getOverlapMs(period, halfInterval) > 0) ?? null;
}
