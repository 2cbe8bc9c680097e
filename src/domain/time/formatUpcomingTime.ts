import { type ClockFormat, formatClockTime } from './formatClockTime';
import { formatDate } from './formatDate';
import { addDays, getLocalIsoDate, type IsoDate } from './isoDate';
import { roundToMinute } from './units';

/** Returns "18:12 today", "07:26 tomorrow" or "18:12 on 14 Oct". */
export function formatUpcomingTime(
  timestampMs: number,
  todayIsoDate: IsoDate,
  clockFormat: ClockFormat,
): string {
  const time = formatClockTime(timestampMs, clockFormat);
  const isoDate = getLocalIsoDate(roundToMinute(timestampMs), clockFormat.timeZone);
  if (isoDate === todayIsoDate) return `${time} today`;
  if (isoDate === addDays(todayIsoDate, 1)) return `${time} tomorrow`;
  return `${time} on ${formatDate(isoDate, 'dayMonth')}`;
}
