import { normalizeDegrees } from '../math/angles';

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

/** Returns the nearest of the 16 compass points, such as "WSW". */
export function getCompassPoint(bearingDeg: number): string {
  const pointIndex = Math.round((normalizeDegrees(bearingDeg) / 360) * COMPASS_POINTS.length);
  // Bearings just below 360° round to one index past the last point.
  return COMPASS_POINTS[pointIndex] ?? 'N';
}

/** Returns "261° W". */
export function formatBearing(bearingDeg: number): string {
  return `${normalizeDegrees(Math.round(bearingDeg))}° ${getCompassPoint(bearingDeg)}`;
}

/** Returns "3.3°" or "−4.0°". */
export function formatAltitude(altitudeDeg: number): string {
  const roundedDeg = Math.round(altitudeDeg * 10) / 10;
  return `${roundedDeg < 0 ? '−' : ''}${Math.abs(roundedDeg).toFixed(1)}°`;
}
