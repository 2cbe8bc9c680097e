import { createLightTimeline, type LightTimeline } from '../light-times/lightTimeline';
import type { ZonedCoordinates } from '../location/coordinates';
import { type RemoteSunTimesByKey, resolveSunDays } from '../solar';
import type { ClockFormat } from '../time/formatClockTime';
import { addDays, type IsoDate } from '../time/isoDate';
import { countDaysInMonth } from './calendarDates';

export interface LightMonth {
  firstIsoDate: IsoDate;
  /** Includes every day of the month and both adjacent days. */
  timeline: LightTimeline;
  clockFormat: ClockFormat;
}

export function createLightMonth(
  location: ZonedCoordinates,
  firstIsoDate: IsoDate,
  remoteByKey: RemoteSunTimesByKey,
  clockFormat: ClockFormat,
): LightMonth {
  const dayCount = countDaysInMonth(firstIsoDate) + 2;
  const sunDays = resolveSunDays(location, addDays(firstIsoDate, -1), dayCount, remoteByKey);
  return { firstIsoDate, timeline: createLightTimeline(location, sunDays), clockFormat };
}
