import compact from 'lodash/compact';

import type { TimeInterval } from '../solar';
import { formatClockRange, formatClockTime, formatDayOffset } from '../time/formatClockTime';
import { formatDate } from '../time/formatDate';
import { formatDuration, getRoundedDurationMs } from '../time/formatDuration';
import { formatNearbyDate } from '../time/formatNearbyDate';
import { containsTimestamp } from '../time/interval';
import { countDaysBetween, getDisplayedIsoDate } from '../time/isoDate';
import { DAY_MS } from '../time/units';
import { formatCount } from '../units/formatMeasurement';
import type { LightDay } from './lightTimeline';

export interface TimeText {
  /** "18:27–19:19", "19:03", "All day" or "None" */
  value: string;
  /** Qualifies `value`: "+1 day", "ends 13 Oct", "until 5 Apr" or "next 11 Aug". */
  note: string | null;
}

/** Shorter durations are given in hours. */
export const MIN_DURATION_IN_DAYS_MS = 2 * DAY_MS;

/** Further ahead, a date without its year reads as a recent one. */
const MAX_DAYS_AHEAD_WITHOUT_YEAR = 270;

/** Returns "11 Aug", or "17 Mar 2028" for a date that is most of a year after `day`. */
export function formatDayMonth(timestampMs: number, day: LightDay): string {
  const isoDate = getDisplayedIsoDate(timestampMs, day.clockFormat.timeZone);
  const needsYear = countDaysBetween(day.sunDay.isoDate, isoDate) > MAX_DAYS_AHEAD_WITHOUT_YEAR;
  return formatDate(isoDate, needsYear ? 'dayMonthYear' : 'dayMonth');
}

/** Returns "yesterday", "tomorrow" or "11 Aug" as seen from `today`, and null for an instant of that date. */
export function formatOtherDay(timestampMs: number, today: LightDay): string | null {
  const isoDate = getDisplayedIsoDate(timestampMs, today.clockFormat.timeZone);
  const dayOffset = countDaysBetween(today.sunDay.isoDate, isoDate);
  if (dayOffset === 0) return null;
  return Math.abs(dayOffset) === 1
    ? formatNearbyDate(isoDate, today.sunDay.isoDate)
    : formatDate(isoDate, 'dayMonth');
}

/** Returns "52 min", "4 h 5 min" or "26 days". */
export function formatPeriodDuration(period: TimeInterval): string {
  const durationMs = getRoundedDurationMs(period);
  return durationMs < MIN_DURATION_IN_DAYS_MS
    ? formatDuration(durationMs)
    : formatCount(Math.floor(durationMs / DAY_MS), 'day');
}

export function describeInstant(timestampMs: number, { sunDay, clockFormat }: LightDay): TimeText {
  return {
    value: formatClockTime(timestampMs, clockFormat),
    note: formatDayOffset(timestampMs, sunDay.isoDate, clockFormat.timeZone),
  };
}

function describeMultiDayPeriod({ startMs, endMs }: TimeInterval, day: LightDay): TimeText {
  const describeEdge = (preposition: string, edgeMs: number, otherEdge: string): TimeText => {
    const { value, note } = describeInstant(edgeMs, day);
    return { value: `${preposition} ${value}`, note: compact([note, otherEdge]).join(', ') };
  };
  const untilEnd = `until ${formatDayMonth(endMs, day)}`;
  if (containsTimestamp(day.sunDay, startMs)) return describeEdge('From', startMs, untilEnd);
  if (containsTimestamp(day.sunDay, endMs))
    return describeEdge('Until', endMs, `since ${formatDayMonth(startMs, day)}`);
  return { value: 'All day', note: untilEnd };
}

/** `period` must overlap the day. */
export function describePeriod(period: TimeInterval, day: LightDay): TimeText {
  if (period.endMs - period.startMs >= DAY_MS) return describeMultiDayPeriod(period, day);

  const { sunDay, clockFormat } = day;
  const value = formatClockRange(period, clockFormat);
  const startOffset = formatDayOffset(period.startMs, sunDay.isoDate, clockFormat.timeZone);
  const endOffset = formatDayOffset(period.endMs, sunDay.isoDate, clockFormat.timeZone);
  if (startOffset === endOffset) return { value, note: startOffset };
  const note = endOffset
    ? `ends ${formatDayMonth(period.endMs, day)}`
    : `starts ${formatDayMonth(period.startMs, day)}`;
  return { value, note };
}

/** Returns "19:03" or "00:04 (+1 day)". */
export function joinTimeText({ value, note }: TimeText): string {
  return note ? `${value} (${note})` : value;
}
