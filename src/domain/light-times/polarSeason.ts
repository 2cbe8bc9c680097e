import { type PolarState, type SunDay, THRESHOLDS_DEG } from '../solar';

type SeasonDay = Pick<SunDay, 'sunriseMs' | 'sunsetMs' | 'noonAltitudeDeg'>;

/** Returns the polar season of a `day` that has no sunset. */
export function getSeasonWithoutSunset(day: SeasonDay): Exclude<PolarState, 'none'> {
  const hasDaylight = day.sunriseMs !== null || day.noonAltitudeDeg >= THRESHOLDS_DEG.horizon;
  return hasDaylight ? 'polar-day' : 'polar-night';
}

/**
 * A polar season is the dates without a sunset. Unlike `SunDay.polarState`, it includes the date of the last
 * sunrise before a polar day, whose night is the first of the midnight sun.
 */
export function getPolarSeason(day: SeasonDay): PolarState {
  return day.sunsetMs === null ? getSeasonWithoutSunset(day) : 'none';
}
