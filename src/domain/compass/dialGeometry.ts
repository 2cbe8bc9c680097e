import type { Point } from '../charts/geometry';
import { CONE_HALF_ANGLE_DEG } from '../horizon/horizonEvents';
import { RADIANS_PER_DEGREE } from '../math/angles';

/** Returns the point at `radius` from the centre of a north-up dial, which is the origin. */
export function getDialPoint(bearingDeg: number, radius: number): Point {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return { x: radius * Math.sin(bearingRad), y: -radius * Math.cos(bearingRad) };
}

function formatDialPoint(bearingDeg: number, radius: number): string {
  const { x, y } = getDialPoint(bearingDeg, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns one SVG path with a radial line at each of `bearingsDeg`. */
export function buildRadialLinesPath(
  bearingsDeg: readonly number[],
  innerRadius: number,
  outerRadius: number,
): string {
  return bearingsDeg
    .map(
      (bearingDeg) =>
        `M${formatDialPoint(bearingDeg, innerRadius)}L${formatDialPoint(bearingDeg, outerRadius)}`,
    )
    .join('');
}

export function buildConePath(bearingDeg: number, radius: number): string {
  const start = formatDialPoint(bearingDeg - CONE_HALF_ANGLE_DEG, radius);
  const end = formatDialPoint(bearingDeg + CONE_HALF_ANGLE_DEG, radius);
  return `M0 0L${start}A${radius} ${radius} 0 0 1 ${end}Z`;
}
