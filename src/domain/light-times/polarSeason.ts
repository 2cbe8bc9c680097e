import { type PolarState, type SunDay, THRESHOLDS_DEG } from '../solar';

/**
 * A polar season is the dates without a sunset. Unlike `SunDay.polarState`, it includes the date of the last
 * sunrise before a polar day, whose night is the first of the midnight sun.
 */
export function getPolarSeason(day: Pick<SunDay, 'sunriseMs' | 'sunsetMs' | 'noonAltitudeDeg'>): PolarState {
  if (day.sunsetMs !== null) return 'none';
  const hasDaylight = day.sunriseMs !== null || day.noonAltitudeDeg >= THRESHOLDS_DEG.horizon;
  return hasDaylight ? 'polar-day' : 'polar-night';
}
