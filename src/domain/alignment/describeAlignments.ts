import upperFirst from 'lodash/upperFirst';

import type { CrossingDirection } from '../solar';
import { formatDate } from '../time/formatDate';
import { countDaysBetween, type IsoDate } from '../time/isoDate';
import { formatCount } from '../units/formatMeasurement';
import type { AlignmentQuery } from './alignmentQuery';
import {
  type AlignmentResult,
  type AlignmentRun,
  type BearingRange,
  MATCH_TOLERANCE_DEG,
} from './findAlignments';
import { formatPreciseBearing } from './formatPreciseBearing';

export interface AlignmentHeadline {
  overline: string;
  title: string;
  detail: string;
}

/** The sun's largest declination. */
const AXIAL_TILT_DEG = 23.44;

/** Returns "Sunset", or "Setting through 5°" for a search with a sun height. */
export function describePassage(direction: CrossingDirection, sunAltitudeDeg: number | null): string {
  if (sunAltitudeDeg !== null) return `${upperFirst(direction)} through ${sunAltitudeDeg}°`;
  return direction === 'rising' ? 'Sunrise' : 'Sunset';
}

export function formatBearingRange({ minimumDeg, maximumDeg }: BearingRange): string {
  return `${formatPreciseBearing(minimumDeg)} to ${formatPreciseBearing(maximumDeg)}`;
}

/** Returns "24 May 2027", "23–26 May 2027" or "30 May – 2 Jun 2027". */
export function formatRunDates({ matches, closest }: AlignmentRun): string {
  const firstIsoDate = (matches[0] ?? closest).isoDate;
  const lastIsoDate = (matches.at(-1) ?? closest).isoDate;
  const lastDate = formatDate(lastIsoDate, 'dayMonthYear');
  if (firstIsoDate === lastIsoDate) return lastDate;

  const firstDate = formatDate(firstIsoDate, 'dayMonth');
  const isSameMonth = formatDate(firstIsoDate, 'month') === formatDate(lastIsoDate, 'month');
  return isSameMonth ? `${Number.parseInt(firstDate, 10)}–${lastDate}` : `${firstDate} – ${lastDate}`;
}

function describeDaysAhead(dayCount: number): string {
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${formatCount(dayCount, 'day')}`;
}

export function describeAlignments(
  result: AlignmentResult,
  query: AlignmentQuery,
  todayIsoDate: IsoDate,
): AlignmentHeadline {
  const bearing = formatPreciseBearing(query.bearingDeg);

  switch (result.status) {
    case 'aligned': {
      const { isoDate, direction } = result.runs[0].closest;
      const daysAhead = describeDaysAhead(countDaysBetween(todayIsoDate, isoDate));
      return {
        overline: `Next at ${bearing}`,
        title: formatDate(isoDate, 'weekdayDayMonthYear'),
        detail: `${describePassage(direction, query.sunAltitudeDeg)}, ${daysAhead}`,
      };
    }
    case 'no-match': {
      // At high latitudes the bearing moves by over 1° a day, and can step over the target.
      const isInRange = result.ranges.some(
        ({ minimumDeg, maximumDeg }) => query.bearingDeg >= minimumDeg && query.bearingDeg <= maximumDeg,
      );
      return {
        overline: `No match at ${bearing}`,
        title: isInRange ? 'The sun steps past\u00A0it' : 'The sun never gets\u00A0there',
        detail: isInRange
          ? `No day comes within ${MATCH_TOLERANCE_DEG}°. Try moving a little.`
          : 'Try another viewpoint or sun\u00A0height.',
      };
    }
    case 'altitude-not-reached': {
      const highestDeg = Math.min(90, 90 + AXIAL_TILT_DEG - Math.abs(query.viewpoint.latitude));
      return {
        overline: `No match at ${bearing}`,
        title: `The sun never climbs\u00A0to\u00A0${query.sunAltitudeDeg}°`,
        detail: `It peaks at about ${Math.floor(highestDeg)}° here. Try\u00A0lower.`,
      };
    }
  }
}
