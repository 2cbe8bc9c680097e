import { DateTime } from 'luxon';

import type { TimeInterval } from './interval';
import { getUtcOffsetMinutes, resolveZone } from './timeZone';
import { DAY_MS, MINUTE_MS, roundToMinute } from './units';

/** A calendar date without a zone, as `YYYY-MM-DD`. Dates compare correctly as strings. */
export type IsoDate = string;

export const MIN_SELECTABLE_DATE: IsoDate = '1950-01-01';
export const MAX_SELECTABLE_DATE: IsoDate = '2100-12-31';

export function getIsoDateAtOffset(timestampMs: number, utcOffsetMinutes: number): IsoDate {
  return new Date(timestampMs + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

export function getLocalIsoDate(timestampMs: number, timeZone: string): IsoDate {
  return getIsoDateAtOffset(timestampMs, getUtcOffsetMinutes(timestampMs, timeZone));
}

/** Returns the date of the clock time that is displayed for `timestampMs`: 23:59:45 is 00:00 on the next date. */
export function getDisplayedIsoDate(timestampMs: number, timeZone: string): IsoDate {
  return getLocalIsoDate(roundToMinute(timestampMs), timeZone);
}

export function addDays(isoDate: IsoDate, dayCount: number): IsoDate {
  return getIsoDateAtOffset(Date.parse(isoDate) + dayCount * DAY_MS, 0);
}

export function countDaysBetween(fromIsoDate: IsoDate, toIsoDate: IsoDate): number {
  return (Date.parse(toIsoDate) - Date.parse(fromIsoDate)) / DAY_MS;
}

export function listIsoDates(firstIsoDate: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(firstIsoDate, dayIndex));
}

/** Returns the instant at which clocks in `timeZone` read `isoTime` (`HH:mm`) on `isoDate`. */
export function getLocalTimestampMs(isoDate: IsoDate, isoTime: string, timeZone: string): number {
  return DateTime.fromISO(`${isoDate}T${isoTime}`, { zone: resolveZone(timeZone) }).toMillis();
}

/** Returns midnight to midnight in `timeZone`, which is not 24 hours across a DST change. */
export function getLocalDayInterval(isoDate: IsoDate, timeZone: string): TimeInterval {
  return {
    startMs: getLocalTimestampMs(isoDate, '00:00', timeZone),
    endMs: getLocalTimestampMs(addDays(isoDate, 1), '00:00', timeZone),
  };
}
