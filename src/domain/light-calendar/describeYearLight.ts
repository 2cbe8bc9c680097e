import compact from 'lodash/compact';
import range from 'lodash/range';

import { type PolarState, THRESHOLDS_DEG } from '../solar';
import { formatDate } from '../time/formatDate';
import { formatDuration } from '../time/formatDuration';
import { HOUR_MS } from '../time/units';
import { getDateAtDayIndex } from './calendarDates';
import { HOURS_PER_DAY, type HourSpan, type YearLightDay } from './yearLight';

export interface PolarSeason {
  polarState: Exclude<PolarState, 'none'>;
  /** "Polar day 18 May – 25 Jul" */
  label: string;
  /** The parts of the year that it covers, 0–1. A season across New Year has two. */
  segments: { startFraction: number; endFraction: number }[];
}

export interface YearLightDescription {
  polarSeasons: PolarSeason[];
  /** "Clocks change on 28 Mar and 31 Oct" */
  clockChanges: string | null;
  spokenSummary: string;
}

const POLAR_SEASON_NAMES = { 'polar-day': 'Polar day', 'polar-night': 'Polar night' };

function formatDayIndex(year: number, dayIndex: number): string {
  return formatDate(getDateAtDayIndex(year, dayIndex), 'dayMonth');
}

/** The year is treated as a cycle, so that a season across New Year has one start and one end. */
function findPolarSeason(
  polarState: PolarSeason['polarState'],
  days: readonly YearLightDay[],
  year: number,
): PolarSeason | null {
  const dayCount = days.length;
  const isInSeason = (dayIndex: number): boolean => days.at(dayIndex % dayCount)?.polarSeason === polarState;
  const seasonIndexes = range(dayCount).filter(isInSeason);
  const firstIndex = seasonIndexes.find((dayIndex) => !isInSeason(dayIndex - 1));
  const lastIndex = seasonIndexes.find((dayIndex) => !isInSeason(dayIndex + 1));
  if (firstIndex === undefined || lastIndex === undefined) return null;

  const startFraction = firstIndex / dayCount;
  const endFraction = (lastIndex + 1) / dayCount;
  return {
    polarState,
    label: `${POLAR_SEASON_NAMES[polarState]} ${formatDayIndex(year, firstIndex)} – ${formatDayIndex(year, lastIndex)}`,
    segments:
      firstIndex <= lastIndex
        ? [{ startFraction, endFraction }]
        : [
            { startFraction: 0, endFraction },
            { startFraction, endFraction: 1 },
          ],
  };
}

function describeClockChanges(days: readonly YearLightDay[], year: number): string | null {
  const dates = range(1, days.length)
    .filter((dayIndex) => days[dayIndex]?.utcOffsetMinutes !== days[dayIndex - 1]?.utcOffsetMinutes)
    .map((dayIndex) => formatDayIndex(year, dayIndex));
  return dates.length === 0 ? null : `Clocks change on ${dates.join(' and ')}`;
}

function getSpanDurationMs({ extent, startHour, endHour }: HourSpan): number {
  return (extent === 'always' ? HOURS_PER_DAY : endHour - startHour) * HOUR_MS;
}

export function describeYearLight(days: readonly YearLightDay[], year: number): YearLightDescription {
  const polarSeasons = compact([
    findPolarSeason('polar-day', days, year),
    findPolarSeason('polar-night', days, year),
  ]);
  const clockChanges = describeClockChanges(days, year);

  const dayLengthsMs = days.map((day) => getSpanDurationMs(day.getSpanAbove(THRESHOLDS_DEG.horizon)));
  const sentences = [
    `Light through ${year}`,
    `Days last from ${formatDuration(Math.min(...dayLengthsMs))} to ${formatDuration(Math.max(...dayLengthsMs))}`,
    ...polarSeasons.map((season) => season.label),
    clockChanges,
  ];
  return { polarSeasons, clockChanges, spokenSummary: compact(sentences).join('. ') };
}
