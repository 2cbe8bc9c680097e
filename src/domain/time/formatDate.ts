import { DateTime } from 'luxon';

import type { IsoDate } from './isoDate';
import { FORMAT_LOCALE } from './timeZone';

const DATE_PATTERNS = {
  weekday: 'ccc', // Tue
  longWeekday: 'cccc', // Tuesday
  weekdayDay: 'ccc d', // Tue 12
  dayMonth: 'd LLL', // 12 Oct
  dayMonthYear: 'd LLL yyyy', // 12 Oct 2027
  weekdayDayMonth: 'ccc d LLL', // Tue 12 Oct
  weekdayDayMonthYear: 'ccc d LLL yyyy', // Tue 12 Oct 2027
  month: 'LLLL', // October
  monthYear: 'LLLL yyyy', // October 2027
  full: 'cccc d LLLL yyyy', // Tuesday 12 October 2027
} as const;

export function formatDate(isoDate: IsoDate, style: keyof typeof DATE_PATTERNS): string {
  return DateTime.fromISO(isoDate, { zone: 'utc', locale: FORMAT_LOCALE }).toFormat(DATE_PATTERNS[style]);
}
