import { DateTime, FixedOffsetZone } from 'luxon';

import { formatClockTime } from '../time/formatClockTime';
import { getIsoDateAtOffset, type IsoDate } from '../time/isoDate';
import { getUtcOffsetMinutes, resolveZone } from '../time/timeZone';
import { MINUTE_MS } from '../time/units';
import type { CaptureTime } from './photo';

export function createCaptureTime(takenAtMs: number, timeZone: string): CaptureTime {
  return { takenAtMs, utcOffsetMinutes: getUtcOffsetMinutes(takenAtMs, timeZone) };
}

/** Interprets the ISO 8601 `localDateTime` at `fixedOffsetMinutes`, or in `timeZone` if that is null. */
export function resolveCaptureTime(
  localDateTime: string,
  fixedOffsetMinutes: number | null,
  timeZone: string,
): CaptureTime {
  const zone =
    fixedOffsetMinutes === null ? resolveZone(timeZone) : FixedOffsetZone.instance(fixedOffsetMinutes);
  const dateTime = DateTime.fromISO(localDateTime, { zone });
  return { takenAtMs: dateTime.toMillis(), utcOffsetMinutes: dateTime.offset };
}

/** Returns 345 for "+05:45". */
export function parseUtcOffsetMinutes(utcOffset: string): number {
  return FixedOffsetZone.parseSpecifier(`UTC${utcOffset}`).offset(0);
}

/** Returns "UTC", "UTC+5:45" or "UTC−5". */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  return FixedOffsetZone.instance(utcOffsetMinutes).name.replace('-', '−');
}

export function getCaptureIsoDate({ takenAtMs, utcOffsetMinutes }: CaptureTime): IsoDate {
  return getIsoDateAtOffset(takenAtMs, utcOffsetMinutes);
}

/** Rounds down, as the camera's own display does: 09:02:40 is 09:02. */
export function getCaptureMinuteMs({ takenAtMs }: CaptureTime): number {
  return Math.floor(takenAtMs / MINUTE_MS) * MINUTE_MS;
}

export function formatTimeAtOffset(
  timestampMs: number,
  utcOffsetMinutes: number,
  uses24HourClock: boolean,
): string {
  return formatClockTime(timestampMs + utcOffsetMinutes * MINUTE_MS, { timeZone: 'UTC', uses24HourClock });
}

export function formatCaptureTime(captureTime: CaptureTime, uses24HourClock: boolean): string {
  return formatTimeAtOffset(getCaptureMinuteMs(captureTime), captureTime.utcOffsetMinutes, uses24HourClock);
}
