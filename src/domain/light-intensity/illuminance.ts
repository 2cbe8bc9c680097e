import { RADIANS_PER_DEGREE } from '../math/angles';
import { interpolateNumber } from '../math/interpolation';

const ZENITH_SUNLIGHT_LUX = 128_000;
const MAX_CLOUD_LOSS = 0.75;

const NIGHT_LUX = 0.000645;
const BRIGHTEST_TWILIGHT_LUX = 1270;

/**
 * Clear-sky illuminance of a horizontal surface by the sun's geometric altitude, from the model in the
 * Explanatory Supplement to the Astronomical Almanac (Seidelmann, 1992).
 */
const TWILIGHT_TABLE = [
  { altitudeDeg: -18, lux: NIGHT_LUX },
  { altitudeDeg: -17, lux: 0.001 },
  { altitudeDeg: -16, lux: 0.00144 },
  { altitudeDeg: -15, lux: 0.00202 },
  { altitudeDeg: -14, lux: 0.00292 },
  { altitudeDeg: -13, lux: 0.00456 },
  { altitudeDeg: -12, lux: 0.00806 },
  { altitudeDeg: -11, lux: 0.0171 },
  { altitudeDeg: -10, lux: 0.0421 },
  { altitudeDeg: -9, lux: 0.116 },
  { altitudeDeg: -8, lux: 0.348 },
  { altitudeDeg: -7, lux: 1.09 },
  { altitudeDeg: -6, lux: 3.41 },
  { altitudeDeg: -5, lux: 10.4 },
  { altitudeDeg: -4, lux: 29.9 },
  { altitudeDeg: -3, lux: 79.1 },
  { altitudeDeg: -2, lux: 189 },
  { altitudeDeg: -1, lux: 405 },
  { altitudeDeg: -0.833, lux: 454 },
  { altitudeDeg: 0, lux: 759 },
  { altitudeDeg: 1, lux: BRIGHTEST_TWILIGHT_LUX },
];

/** Returns the clear-sky illuminance from the sun, which is 0 below the horizon. */
export function computeSunlightLux(altitudeDeg: number): number {
  return ZENITH_SUNLIGHT_LUX * Math.max(0, Math.sin(altitudeDeg * RADIANS_PER_DEGREE));
}

/** Interpolates the logarithm of `TWILIGHT_TABLE`. The result is constant outside the table. */
export function computeTwilightLux(altitudeDeg: number): number {
  const upperIndex = TWILIGHT_TABLE.findIndex((row) => row.altitudeDeg > altitudeDeg);
  const upper = TWILIGHT_TABLE[upperIndex];
  const lower = TWILIGHT_TABLE[upperIndex - 1];
  if (!upper) return BRIGHTEST_TWILIGHT_LUX;
  if (!lower) return NIGHT_LUX;

  const fraction = (altitudeDeg - lower.altitudeDeg) / (upper.altitudeDeg - lower.altitudeDeg);
  return Math.exp(interpolateNumber(Math.log(lower.lux), Math.log(upper.lux), fraction));
}

/** Returns the fraction of the clear-sky illuminance that a total cloud cover of `cloudPercent` removes. */
export function computeCloudLoss(cloudPercent: number): number {
  return MAX_CLOUD_LOSS * (cloudPercent / 100) ** 3;
}
