import { formatAltitude } from '../location/bearing';
import type { SunPosition } from '../solar';
import { isSunUp } from './isSunUp';

export function describeSunHeight(sunPosition: SunPosition): string {
  if (!isSunUp(sunPosition)) return 'Below the horizon';
  // Refraction keeps the sun visible at a slightly negative geometric altitude.
  return sunPosition.altitudeDeg < 0 ? 'On the horizon' : `Height ${formatAltitude(sunPosition.altitudeDeg)}`;
}
