import { type CrossingDirection, type SunPosition, THRESHOLDS_DEG } from '../solar';
import type { RidgeAngles } from './directSun';

/** Returns the angle of the ridge that hides a risen sun at `altitudeDeg`, or null if no ridge does. */
export function findHidingRidgeDeg(
  ridgeAngles: RidgeAngles | null,
  altitudeDeg: number,
  direction: CrossingDirection,
): number | null {
  const ridgeDeg = direction === 'rising' ? ridgeAngles?.eastRidgeDeg : ridgeAngles?.westRidgeDeg;
  return ridgeDeg && altitudeDeg >= THRESHOLDS_DEG.horizon && altitudeDeg < ridgeDeg ? ridgeDeg : null;
}

export function isBehindRidge(
  ridgeAngles: RidgeAngles | null,
  { altitudeDeg, azimuthDeg }: SunPosition,
): boolean {
  const isInEast = azimuthDeg < 180;
  return findHidingRidgeDeg(ridgeAngles, altitudeDeg, isInEast ? 'rising' : 'setting') !== null;
}
