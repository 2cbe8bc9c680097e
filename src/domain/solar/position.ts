import type { Coordinates } from '../location/coordinates';
import { FULL_TURN_RAD, normalizeDegrees, RADIANS_PER_DEGREE } from '../math/angles';
import { DAY_MS } from '../time/units';
import { computeSolarEphemeris, SOLAR_PARALLAX_DEG } from './ephemeris';

export interface SunPosition {
  /** Geometric altitude of the sun's centre: with parallax, without refraction. */
  altitudeDeg: number;
  /** Clockwise from true north, in [0, 360). */
  azimuthDeg: number;
}

const MEAN_HOUR_ANGLE_RAD_PER_MS = FULL_TURN_RAD / DAY_MS;

/** Returns mean solar noon at `longitude` on 1970-01-01. It recurs every `DAY_MS`. */
export function getEpochMeanNoonMs(longitude: number): number {
  return (0.5 - longitude / 360) * DAY_MS;
}

/** Converts the sine of the geocentric altitude to the altitude that an observer on the surface sees. */
export function toObservedAltitudeDeg(sinAltitude: number): number {
  const cosAltitude = Math.sqrt(Math.abs(1 - sinAltitude * sinAltitude));
  return Math.atan2(sinAltitude, cosAltitude) / RADIANS_PER_DEGREE - SOLAR_PARALLAX_DEG * cosAltitude;
}

/** The inverse of `toObservedAltitudeDeg`. */
export function toSinAltitude(observedAltitudeDeg: number): number {
  const parallaxDeg = SOLAR_PARALLAX_DEG * Math.cos(observedAltitudeDeg * RADIANS_PER_DEGREE);
  return Math.sin((observedAltitudeDeg + parallaxDeg) * RADIANS_PER_DEGREE);
}

/** Source of the transformation to horizontal coordinates: Meeus, Astronomical Algorithms, chapter 13. */
export function computeSunPosition(coordinates: Coordinates, timestampMs: number): SunPosition {
  const { sinDeclination, cosDeclination, hourAngleOffsetRad } = computeSolarEphemeris(timestampMs);
  const sinLatitude = Math.sin(coordinates.latitude * RADIANS_PER_DEGREE);
  const cosLatitude = Math.cos(coordinates.latitude * RADIANS_PER_DEGREE);
  const sinceMeanNoonMs = (timestampMs - getEpochMeanNoonMs(coordinates.longitude)) % DAY_MS;
  const hourAngleRad = sinceMeanNoonMs * MEAN_HOUR_ANGLE_RAD_PER_MS + hourAngleOffsetRad;

  const meridianComponent = cosDeclination * Math.cos(hourAngleRad);
  const eastComponent = -cosDeclination * Math.sin(hourAngleRad);
  const northComponent = cosLatitude * sinDeclination - sinLatitude * meridianComponent;
  const upComponent = sinLatitude * sinDeclination + cosLatitude * meridianComponent;

  return {
    altitudeDeg: toObservedAltitudeDeg(upComponent),
    azimuthDeg: normalizeDegrees(Math.atan2(eastComponent, northComponent) / RADIANS_PER_DEGREE),
  };
}

/** Returns when the true sun crosses the meridian, given the mean solar noon or midnight `meanTransitMs`. */
export function computeTransitMs(meanTransitMs: number): number {
  const { hourAngleOffsetRad } = computeSolarEphemeris(meanTransitMs);
  return Math.round(meanTransitMs - hourAngleOffsetRad / MEAN_HOUR_ANGLE_RAD_PER_MS);
}
