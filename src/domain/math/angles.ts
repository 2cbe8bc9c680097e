export const RADIANS_PER_DEGREE = Math.PI / 180;
export const FULL_TURN_RAD = 2 * Math.PI;

/** Returns the angle in [0, 360) that is equivalent to `angleDeg`. */
export function normalizeDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shorter rotation from `fromDeg` to `toDeg`, in [-180, 180). Positive is clockwise. */
export function getSignedAngleDifference(fromDeg: number, toDeg: number): number {
  return normalizeDegrees(toDeg - fromDeg + 180) - 180;
}
