import { type ClockFormat, formatClockTime } from '../time/formatClockTime';
import { formatNearbyDate } from '../time/formatNearbyDate';
import { getLocalIsoDate, type IsoDate } from '../time/isoDate';

/** Returns "16:15" for a forecast from today, else "yesterday 16:15". */
export function formatFetchTime(
  fetchedAtMs: number,
  todayIsoDate: IsoDate,
  clockFormat: ClockFormat,
): string {
  const clockTime = formatClockTime(fetchedAtMs, clockFormat);
  const isoDate = getLocalIsoDate(fetchedAtMs, clockFormat.timeZone);
  return isoDate === todayIsoDate ? clockTime : `${formatNearbyDate(isoDate, todayIsoDate)} ${clockTime}`;
}
