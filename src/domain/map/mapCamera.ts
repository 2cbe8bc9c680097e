import type { Point } from '../charts/geometry';
import type { Coordinates } from '../location/coordinates';
import { getSignedAngleDifference, RADIANS_PER_DEGREE } from '../math/angles';
import { clampNumber } from '../math/interpolation';

/** A north-up Web Mercator view. The world is 256 × 2^`zoom` points wide. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 20;
/** About 3 km across a phone at mid latitudes. */
export const DEFAULT_ZOOM = 14;
/** Web Mercator tiles end here. */
export const MAX_MAP_LATITUDE = 85.05;

const EQUATOR_LENGTH_METERS = 40_075_017;
const TILE_SIZE = 256;

export function createCamera({ latitude, longitude }: Coordinates, zoom: number = DEFAULT_ZOOM): MapCamera {
  return { center: { latitude, longitude }, zoom };
}

export function getWorldWidth(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

function toMapLatitudeRad(latitude: number): number {
  return clampNumber(latitude, -MAX_MAP_LATITUDE, MAX_MAP_LATITUDE) * RADIANS_PER_DEGREE;
}

/** Returns the Mercator ordinate of `latitude`, in degrees of longitude north of the equator. */
export function toMercatorDeg(latitude: number): number {
  return Math.asinh(Math.tan(toMapLatitudeRad(latitude))) / RADIANS_PER_DEGREE;
}

export function getMetersPerPoint(latitude: number, zoom: number): number {
  return (EQUATOR_LENGTH_METERS * Math.cos(toMapLatitudeRad(latitude))) / getWorldWidth(zoom);
}

/** Returns where `coordinates` appear relative to the centre of the view, by the shorter way round the globe. */
export function projectToScreen({ center, zoom }: MapCamera, coordinates: Coordinates): Point {
  const pointsPerDegree = getWorldWidth(zoom) / 360;
  return {
    x: getSignedAngleDifference(center.longitude, coordinates.longitude) * pointsPerDegree,
    y: (toMercatorDeg(center.latitude) - toMercatorDeg(coordinates.latitude)) * pointsPerDegree,
  };
}
