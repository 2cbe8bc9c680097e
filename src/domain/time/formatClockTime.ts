import { formatCount } from '../units/formatMeasurement';
import type { TimeInterval } from './interval';
import { countDaysBetween, getDisplayedIsoDate, type IsoDate } from './isoDate';
import { toZonedDateTime } from './timeZone';
import { roundToMinute } from './units';

/** The location's zone together with the phone's 12/24-hour preference. */
export interface ClockFormat {
  timeZone: string;
  uses24HourClock: boolean;
}

/** Returns "18:27" or "6:27 PM", rounded to the nearest minute. */
export function formatClockTime(timestampMs: number, clockFormat: ClockFormat): string {
  const dateTime = toZonedDateTime(roundToMinute(timestampMs), clockFormat.timeZone);
  return dateTime.toFormat(clockFormat.uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** Returns "18:27–19:19" or "6:27–7:19 PM": a meridiem that both ends share appears once. */
export function formatClockRange(interval: TimeInterval, clockFormat: ClockFormat): string {
  const start = formatClockTime(interval.startMs, clockFormat);
  const end = formatClockTime(interval.endMs, clockFormat);
  const [startDigits, startMeridiem] = start.split(' ');
  const sharesMeridiem = startMeridiem !== undefined && end.endsWith(startMeridiem);
  return `${sharesMeridiem ? startDigits : start}–${end}`;
}

/** Returns "+1 day" or "−1 day" when the rounded clock time of `timestampMs` is not on `isoDate`, else null. */
export function formatDayOffset(timestampMs: number, isoDate: IsoDate, timeZone: string): string | null {
  const dayOffset = countDaysBetween(isoDate, getDisplayedIsoDate(timestampMs, timeZone));
  if (dayOffset === 0) return null;
  return `${dayOffset > 0 ? '+' : '−'}${formatCount(Math.abs(dayOffset), 'day')}`;
}
