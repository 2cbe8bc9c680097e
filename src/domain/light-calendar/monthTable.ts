import { type BandPeriod, listBandPeriods } from '../light-times/bandPeriods';
import { DAY_HALF_LABELS, HORIZON_EVENTS } from '../light-times/dayHalves';
import type { LightDay } from '../light-times/lightTimeline';
import { getPolarSeason } from '../light-times/polarSeason';
import { composeShareText } from '../light-times/shareText';
import { describeInstant, describePeriod, joinTimeText, type TimeText } from '../light-times/timeText';
import type { NamedLocation } from '../location/location';
import {
  type DayHalf,
  findEventMs,
  getDayHalfInterval,
  LIGHT_PHASE_LABELS,
  type PolarState,
  type SunDay,
} from '../solar';
import { formatDate } from '../time/formatDate';
import { formatDuration } from '../time/formatDuration';
import { getOverlapMs } from '../time/interval';
import type { IsoDate } from '../time/isoDate';
import { getUtcOffsetMinutes } from '../time/timeZone';
import { DAY_MS, MINUTE_MS } from '../time/units';
import { getMonthStart } from './calendarDates';
import type { LightMonth } from './lightMonth';

export type MonthColumn = 'golden' | 'horizon' | 'blue';

export interface MonthCell extends TimeText {
  column: MonthColumn;
  occurs: boolean;
}

export interface MonthRow {
  isoDate: IsoDate;
  /** "Tue 12" */
  dateLabel: string;
  cells: MonthCell[];
  /** "Clocks go back 1 h" on the date of a change. */
  clockChange: string | null;
  /** The cells and clock change as one line, for screen readers and sharing. */
  description: string;
}

/** In the order in which they start. */
export const MONTH_COLUMNS: Record<DayHalf, readonly MonthColumn[]> = {
  morning: ['blue', 'golden', 'horizon'],
  evening: ['golden', 'horizon', 'blue'],
};

const POLAR_NOTES: Record<PolarState, string | null> = {
  none: null,
  'polar-day': 'polar day',
  'polar-night': 'polar night',
};

export function getColumnLabel(column: MonthColumn, half: DayHalf): string {
  return column === 'horizon' ? HORIZON_EVENTS[half].label : LIGHT_PHASE_LABELS[column];
}

function listMonthSunDays({ timeline, firstIsoDate }: LightMonth): SunDay[] {
  return timeline.sunDays.filter((sunDay) => getMonthStart(sunDay.isoDate) === firstIsoDate);
}

function describeClockChange({
  sunDay: { solarNoonMs },
  clockFormat: { timeZone },
}: LightDay): string | null {
  const changeMinutes =
    getUtcOffsetMinutes(solarNoonMs, timeZone) - getUtcOffsetMinutes(solarNoonMs - DAY_MS, timeZone);
  if (changeMinutes === 0) return null;
  const amount = formatDuration(Math.abs(changeMinutes) * MINUTE_MS);
  return `Clocks go ${changeMinutes > 0 ? 'forward' : 'back'} ${amount}`;
}

function buildHorizonCell(day: LightDay, half: DayHalf): MonthCell {
  const eventMs = findEventMs(day.sunDay.crossings, HORIZON_EVENTS[half]);
  return eventMs === null
    ? { column: 'horizon', occurs: false, value: 'None', note: POLAR_NOTES[getPolarSeason(day.sunDay)] }
    : { column: 'horizon', occurs: true, ...describeInstant(eventMs, day) };
}

function buildPeriodCell(
  column: MonthColumn,
  periods: readonly BandPeriod[],
  day: LightDay,
  half: DayHalf,
): MonthCell {
  const halfInterval = getDayHalfInterval(day.sunDay, half);
  const period = periods.find((candidate) => getOverlapMs(candidate, halfInterval) > 0);
  return period
    ? { column, occurs: true, ...describePeriod(period, day) }
    : { column, occurs: false, value: 'None', note: null };
}

export function listMonthRows(month: LightMonth, half: DayHalf): MonthRow[] {
  const { timeline, clockFormat } = month;
  // Listed once: in a polar season, `findHalfDayBandPeriod` would search months ahead for each row.
  const periodsByBand = {
    golden: listBandPeriods(timeline, 'golden'),
    blue: listBandPeriods(timeline, 'blue'),
  };

  return listMonthSunDays(month).map((sunDay) => {
    const day = { sunDay, timeline, clockFormat };
    const cells = MONTH_COLUMNS[half].map((column) =>
      column === 'horizon'
        ? buildHorizonCell(day, half)
        : buildPeriodCell(column, periodsByBand[column], day, half),
    );
    const clockChange = describeClockChange(day);
    const cellTexts = cells.map((cell) => `${getColumnLabel(cell.column, half)} ${joinTimeText(cell)}`);
    return {
      isoDate: sunDay.isoDate,
      dateLabel: formatDate(sunDay.isoDate, 'weekdayDay'),
      cells,
      clockChange,
      description: (clockChange ? [...cellTexts, clockChange] : cellTexts).join(' · '),
    };
  });
}

export function buildMonthShareText(location: NamedLocation, month: LightMonth, half: DayHalf): string {
  const rowLines = listMonthRows(month, half).map((row) => `${row.dateLabel}: ${row.description}`);
  const section = [`${DAY_HALF_LABELS[half]}s`, ...rowLines];
  return composeShareText(location, formatDate(month.firstIsoDate, 'monthYear'), listMonthSunDays(month), [
    section,
  ]);
}
