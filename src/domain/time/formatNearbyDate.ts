import { formatDate } from './formatDate';
import { countDaysBetween, type IsoDate } from './isoDate';

const NAMES_BY_DAY_OFFSET: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Returns "yesterday", "today", "tomorrow" or "Thursday", for an `isoDate` within a week of `todayIsoDate`. */
export function formatNearbyDate(isoDate: IsoDate, todayIsoDate: IsoDate): string {
  return NAMES_BY_DAY_OFFSET[countDaysBetween(todayIsoDate, isoDate)] ?? formatDate(isoDate, 'longWeekday');
}
