import { THRESHOLDS_DEG } from '../solar';
import { formatDate } from '../time/formatDate';
import { formatDuration } from '../time/formatDuration';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { getDateAtDayIndex } from './calendarDates';
import type { HourSpan, YearLightDay } from './yearLight';

export interface YearLightText {
  /** The polar seasons and clock changes: "Polar day 19 May – 24 Jul", "Clocks go back 1 h on 31 Oct". */
  notes: string[];
  spokenSummary: string;
}

/** Returns "Clocks go forward 1 h" or "Clocks go back 30 min", or null if the two offsets are equal. */
export function describeClockChange(previousOffsetMinutes: number, offsetMinutes: number): string | null {
  const changeMinutes = offsetMinutes - previousOffsetMinutes;
  if (changeMinutes === 0) return null;
  return `Clocks go ${changeMinutes > 0 ? 'forward' : 'back'} ${formatDuration(Math.abs(changeMinutes) * MINUTE_MS)}`;
}

function formatDayIndex(year: number, dayIndex: number): string {
  return formatDate(getDateAtDayIndex(year, dayIndex), 'dayMonth');
}

/** The year is treated as a cycle, so that a season across New Year is one range. */
function describeSeason(name: string, isInSeasonByDay: readonly boolean[], year: number): string | null {
  const isInSeason = (dayIndex: number): boolean | undefined =>
    isInSeasonByDay.at(dayIndex % isInSeasonByDay.length);
  const firstIndex = isInSeasonByDay.findIndex((_, index) => isInSeason(index) && !isInSeason(index - 1));
  const lastIndex = isInSeasonByDay.findIndex((_, index) => isInSeason(index) && !isInSeason(index + 1));
  return firstIndex < 0
    ? null
    : `${name} ${formatDayIndex(year, firstIndex)} – ${formatDayIndex(year, lastIndex)}`;
}

function getSpanDurationMs({ extent, startHour, endHour }: HourSpan): number {
  return (extent === 'always' ? 24 : endHour - startHour) * HOUR_MS;
}

export function describeYearLight(days: readonly YearLightDay[], year: number): YearLightText {
  const daylightSpans = days.map((day) => day.getSpanAbove(THRESHOLDS_DEG.horizon));
  const clockChanges = days.map((day, dayIndex) => {
    const change = describeClockChange((days[dayIndex - 1] ?? day).utcOffsetMinutes, day.utcOffsetMinutes);
    return change && `${change} on ${formatDayIndex(year, dayIndex)}`;
  });
  const isPolarDay = daylightSpans.map((span) => span.extent === 'always');
  const isPolarNight = daylightSpans.map((span) => span.extent === 'never');
  const notes = [
    describeSeason('Polar day', isPolarDay, year),
    describeSeason('Polar night', isPolarNight, year),
    ...clockChanges,
  ].filter((note) => note !== null);

  const dayLengthsMs = daylightSpans.map(getSpanDurationMs);
  const shortest = formatDuration(Math.min(...dayLengthsMs));
  const longest = formatDuration(Math.max(...dayLengthsMs));
  const overview = `Light through ${year}. Days last from ${shortest} to ${longest}`;
  return { notes, spokenSummary: [overview, ...notes].join('. ') };
}
