import { computeDestinationPoint, getDistance } from 'geolib';
import range from 'lodash/range';

import type { Size } from '../charts/geometry';
import type { Coordinates } from '../location/coordinates';
import { RADIANS_PER_DEGREE } from '../math/angles';
import type { SunPosition } from '../solar';
import { getMetersPerPoint } from './mapCamera';

/** The ground distances at which the overlays keep their size on screen at one zoom. */
export interface OverlayFrame {
  viewpoint: Coordinates;
  metersPerPoint: number;
  /** Of the circle that represents the horizon. */
  horizonRadiusMeters: number;
  /** Of cones and bearing lines, which run past the edge of the view. */
  rayLengthMeters: number;
}

/** Points between the horizon circle and the edge of the view, for the hour labels. */
const HORIZON_MARGIN = { horizontal: 52, vertical: 26 };
const MAX_RAY_LENGTH_METERS = 3_000_000;
/** A shape that reaches a pole cannot be drawn in the Mercator projection. */
const MAX_POLE_DISTANCE_SHARE = 0.9;
const RAY_SEGMENT_COUNT = 8;

export function createOverlayFrame(
  { latitude, longitude }: Coordinates,
  zoom: number,
  { width, height }: Size,
): OverlayFrame {
  const viewpoint = { latitude, longitude };
  const metersPerPoint = getMetersPerPoint(latitude, zoom);
  const poleDistanceMeters = getDistance(viewpoint, { latitude: latitude < 0 ? -90 : 90, longitude });
  const rayLengthMeters = Math.min(
    Math.hypot(width, height) * metersPerPoint,
    poleDistanceMeters * MAX_POLE_DISTANCE_SHARE,
    MAX_RAY_LENGTH_METERS,
  );
  const horizonRadius = Math.min(width / 2 - HORIZON_MARGIN.horizontal, height / 2 - HORIZON_MARGIN.vertical);
  const horizonRadiusMeters = Math.min(horizonRadius * metersPerPoint, rayLengthMeters);
  return { viewpoint, metersPerPoint, horizonRadiusMeters, rayLengthMeters };
}

/** Returns points of the great circle that leaves `start` at `bearingDeg`, which is the line of sight. */
export function traceRay(start: Coordinates, bearingDeg: number, lengthMeters: number): Coordinates[] {
  return range(RAY_SEGMENT_COUNT + 1).map((index) =>
    computeDestinationPoint(start, (lengthMeters * index) / RAY_SEGMENT_COUNT, bearingDeg),
  );
}

/** Projects the sky as seen from above: the zenith is at the viewpoint, and a sun that has set is on the horizon circle. */
export function projectSunPosition(
  frame: OverlayFrame,
  { altitudeDeg, azimuthDeg }: SunPosition,
): Coordinates {
  const distanceMeters = frame.horizonRadiusMeters * Math.cos(Math.max(0, altitudeDeg) * RADIANS_PER_DEGREE);
  return computeDestinationPoint(frame.viewpoint, distanceMeters, azimuthDeg);
}
