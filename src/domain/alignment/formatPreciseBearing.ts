import round from 'lodash/round';

import { getCompassPoint } from '../location/bearing';

/** Returns "299" or "299.4" for `bearingDeg` in [0, 360]. */
export function formatBearingDigits(bearingDeg: number): string {
  return String(round(bearingDeg, 1) % 360);
}

/** Returns "299.4° WNW". Whole degrees are too coarse for a match within 0.5°. */
export function formatPreciseBearing(bearingDeg: number): string {
  return `${formatBearingDigits(bearingDeg)}° ${getCompassPoint(bearingDeg)}`;
}
