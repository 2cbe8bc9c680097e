import type { ZonedCoordinates } from '../location/coordinates';
import type { TimeInterval } from '../time/interval';
import { type IsoDate, listIsoDates } from '../time/isoDate';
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

export function getDayHalfInterval(sunDay: SunDay, half: DayHalf): TimeInterval {
  return half === 'morning'
    ? { startMs: sunDay.startMs, endMs: sunDay.solarNoonMs }
    : { startMs: sunDay.solarNoonMs, endMs: sunDay.endMs };
}
