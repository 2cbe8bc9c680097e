import { type ClockFormat, formatClockTime } from './formatClockTime';
import { formatDate } from './formatDate';
import { formatNearbyDate } from './formatNearbyDate';
import { countDaysBetween, getDisplayedIsoDate, type IsoDate } from './isoDate';

/** Returns "18:12 today", "07:26 tomorrow" or "18:12 on 14 Oct". */
export function formatUpcomingTime(
  timestampMs: number,
  todayIsoDate: IsoDate,
  clockFormat: ClockFormat,
): string {
  const isoDate = getDisplayedIsoDate(timestampMs, clockFormat.timeZone);
  const dateText =
    countDaysBetween(todayIsoDate, isoDate) <= 1
      ? formatNearbyDate(isoDate, todayIsoDate)
      : `on ${formatDate(isoDate, 'dayMonth')}`;
  return `${formatClockTime(timestampMs, clockFormat)} ${dateText}`;
}
