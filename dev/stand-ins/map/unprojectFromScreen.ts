import type { Point } from '@/domain/charts/geometry';
import type { Coordinates } from '@/domain/location/coordinates';
import { getWorldWidth, type MapCamera, toMercatorDeg } from '@/domain/map/mapCamera';
import { getSignedAngleDifference, RADIANS_PER_DEGREE } from '@/domain/math/angles';

/** The inverse of `projectToScreen`. */
export function unprojectFromScreen({ center, zoom }: MapCamera, { x, y }: Point): Coordinates {
  const degreesPerPoint = 360 / getWorldWidth(zoom);
  const mercatorDeg = toMercatorDeg(center.latitude) - y * degreesPerPoint;
  return {
    latitude: Math.atan(Math.sinh(mercatorDeg * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE,
    longitude: getSignedAngleDifference(0, center.longitude + x * degreesPerPoint),
  };
}
