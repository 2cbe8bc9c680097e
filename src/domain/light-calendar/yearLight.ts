import sortedIndexBy from 'lodash/sortedIndexBy';
import times from 'lodash/times';

import { getPolarSeason } from '../light-times/polarSeason';
import type { ZonedCoordinates } from '../location/coordinates';
import {
  ALL_THRESHOLDS_DEG,
  type AltitudeCrossing,
  computeSunPosition,
  findAltitudeCrossings,
  findEventMs,
  type PolarState,
  SUN_EVENTS,
  type TimeInterval,
} from '../solar';
import { computeTransitMs } from '../solar/position';
import { getMeanNoonMs } from '../solar/sunDay';
import { getUtcOffsetMinutes } from '../time/timeZone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units';
import { countDaysInYear } from './calendarDates';

export const HOURS_PER_DAY = 24;

/** When the sun is above one altitude, in clock hours. An hour outside 0–24 is on the adjacent date. */
export interface HourSpan {
  extent: 'never' | 'partial' | 'always';
  startHour: number;
  endHour: number;
}

export interface YearLightDay {
  /** At solar noon. */
  utcOffsetMinutes: number;
  polarSeason: PolarState;
  /** Returns the span above `thresholdDeg`, which is one of `ALL_THRESHOLDS_DEG`. */
  getSpanAbove(thresholdDeg: number): HourSpan;
}

/** `solarDay` runs from one solar midnight to the next, and `crossings` are those within it. */
function createYearLightDay(
  location: ZonedCoordinates,
  solarDay: TimeInterval,
  crossings: readonly AltitudeCrossing[],
): YearLightDay {
  const noonMs = (solarDay.startMs + solarDay.endMs) / 2;
  const noonAltitudeDeg = computeSunPosition(location, noonMs).altitudeDeg;
  const utcOffsetMinutes = getUtcOffsetMinutes(noonMs, location.timeZone);
  const utcOffsetMs = utcOffsetMinutes * MINUTE_MS;
  const clockMidnightMs = Math.floor((noonMs + utcOffsetMs) / DAY_MS) * DAY_MS - utcOffsetMs;

  const createSpan = (extent: HourSpan['extent'], startMs: number, endMs: number): HourSpan => ({
    extent,
    startHour: (startMs - clockMidnightMs) / HOUR_MS,
    endHour: (endMs - clockMidnightMs) / HOUR_MS,
  });

  function getSpanAbove(thresholdDeg: number): HourSpan {
    const matches = crossings.filter((crossing) => crossing.thresholdDeg === thresholdDeg);
    const first = matches[0];
    const last = matches.at(-1);
    if (first && last) {
      const startMs = first.direction === 'rising' ? first.timestampMs : solarDay.startMs;
      const endMs = last.direction === 'setting' ? last.timestampMs : solarDay.endMs;
      return createSpan('partial', startMs, endMs);
    }
    return noonAltitudeDeg >= thresholdDeg
      ? createSpan('always', solarDay.startMs, solarDay.endMs)
      : createSpan('never', noonMs, noonMs);
  }

  const polarSeason = getPolarSeason({
    sunriseMs: findEventMs(crossings, SUN_EVENTS.sunrise),
    sunsetMs: findEventMs(crossings, SUN_EVENTS.sunset),
    noonAltitudeDeg,
  });
  return { utcOffsetMinutes, polarSeason, getSpanAbove };
}

/** Returns one entry for each date of `year`. It solves the year in one pass, which is faster than a `SunDay` each. */
export function computeYearLight(location: ZonedCoordinates, year: number): YearLightDay[] {
  const dayCount = countDaysInYear(year);
  const firstMeanNoonMs = getMeanNoonMs(location, `${year}-01-01`);
  const getDayStartMs = (dayIndex: number): number =>
    computeTransitMs(firstMeanNoonMs + (dayIndex - 0.5) * DAY_MS);

  const yearInterval = { startMs: getDayStartMs(0), endMs: getDayStartMs(dayCount) };
  const crossings = findAltitudeCrossings(location, yearInterval, ALL_THRESHOLDS_DEG);
  const countCrossingsBefore = (timestampMs: number): number =>
    sortedIndexBy<{ timestampMs: number }>(crossings, { timestampMs }, 'timestampMs');

  return times(dayCount, (dayIndex) => {
    const startMs = getDayStartMs(dayIndex);
    const endMs = getDayStartMs(dayIndex + 1);
    const dayCrossings = crossings.slice(countCrossingsBefore(startMs), countCrossingsBefore(endMs));
    return createYearLightDay(location, { startMs, endMs }, dayCrossings);
  });
}
