import { DateTime } from 'luxon';

import {
  addDays,
  countDaysBetween,
  type IsoDate,
  MAX_SELECTABLE_DATE,
  MIN_SELECTABLE_DATE,
} from '../time/isoDate';

export function getYear(isoDate: IsoDate): number {
  return Number(isoDate.slice(0, 4));
}

export function getMonthStart(isoDate: IsoDate): IsoDate {
  return `${isoDate.slice(0, 7)}-01`;
}

export function countDaysInYear(year: number): number {
  return countDaysBetween(`${year}-01-01`, `${year + 1}-01-01`);
}

export function countDaysInMonth(isoDate: IsoDate): number {
  return DateTime.fromISO(isoDate, { zone: 'utc' }).endOf('month').day;
}

/** Returns 0 for 1 January. */
export function getDayIndex(isoDate: IsoDate): number {
  return countDaysBetween(`${getYear(isoDate)}-01-01`, isoDate);
}

/** The inverse of `getDayIndex`. */
export function getDateAtDayIndex(year: number, dayIndex: number): IsoDate {
  return addDays(`${year}-01-01`, dayIndex);
}

/** Keeps the day of the month where the target month has it. Returns null outside the selectable range. */
export function addSelectableMonths(isoDate: IsoDate, monthCount: number): IsoDate | null {
  const shiftedIsoDate = DateTime.fromISO(isoDate, { zone: 'utc' }).plus({ months: monthCount }).toISODate();
  const isSelectable =
    shiftedIsoDate !== null && shiftedIsoDate >= MIN_SELECTABLE_DATE && shiftedIsoDate <= MAX_SELECTABLE_DATE;
  return isSelectable ? shiftedIsoDate : null;
}
