import sortBy from 'lodash/sortBy';

import { computeSunPosition, type Coordinates, THRESHOLDS_DEG } from '../solar';
import { getOverlapMs, type TimeInterval } from '../time/interval';
import { HOUR_MS } from '../time/units';
import type { Forecast } from './forecast';

export type UvCategory = 'Low' | 'Moderate' | 'High' | 'Very high' | 'Extreme';

export interface UvHour extends TimeInterval {
  /** The mean of the hour, unrounded; null where the forecast has no value. */
  uvIndex: number | null;
  isSunUp: boolean;
}

/** Returns the WHO exposure category, which is defined on the rounded index. */
export function getUvCategory(uvIndex: number): UvCategory {
  const roundedIndex = Math.round(uvIndex);
  if (roundedIndex >= 11) return 'Extreme';
  if (roundedIndex >= 8) return 'Very high';
  if (roundedIndex >= 6) return 'High';
  return roundedIndex >= 3 ? 'Moderate' : 'Low';
}

/** Returns the hours of `forecast` that overlap `interval`. A sample holds the UV of the hour that it ends. */
export function listUvHours(forecast: Forecast, coordinates: Coordinates, interval: TimeInterval): UvHour[] {
  return forecast.hourly
    .map(({ timestampMs, uvIndex }) => ({ startMs: timestampMs - HOUR_MS, endMs: timestampMs, uvIndex }))
    .filter((hour) => getOverlapMs(hour, interval) > 0)
    .map((hour) => ({
      ...hour,
      isSunUp:
        computeSunPosition(coordinates, hour.startMs + HOUR_MS / 2).altitudeDeg > THRESHOLDS_DEG.horizon,
    }));
}

/** Returns the first of `hours` and those that follow, with each night reduced to one hour that stands for it. */
export function selectComingUvHours(hours: readonly UvHour[], maxCount: number): UvHour[] {
  return hours
    .filter((hour, index) => index <= 1 || hour.isSunUp || hours[index - 1]?.isSunUp)
    .slice(0, maxCount);
}

/** Returns the daylight `hours` that are nearest to `solarNoonMs`, in time order. */
export function selectMiddayUvHours(
  hours: readonly UvHour[],
  solarNoonMs: number,
  maxCount: number,
): UvHour[] {
  const nearestFirst = sortBy(
    hours.filter((hour) => hour.isSunUp),
    (hour) => Math.abs(hour.startMs + HOUR_MS / 2 - solarNoonMs),
  );
  return sortBy(nearestFirst.slice(0, maxCount), 'startMs');
}
