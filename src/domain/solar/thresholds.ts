/** Geometric altitudes of the sun's centre at which the light changes. */
export const THRESHOLDS_DEG = {
  /** Upper limit of golden hour. */
  goldenUpper: 6,
  /** Sunrise and sunset: 34′ of refraction plus the sun's 16′ radius. */
  horizon: -0.833,
  /** Lower limit of golden hour and upper limit of blue hour. */
  goldenLower: -4,
  /** Lower limit of both blue hour and civil twilight. */
  civil: -6,
  nautical: -12,
  astronomical: -18,
} as const;

export const ALL_THRESHOLDS_DEG: readonly number[] = Object.values(THRESHOLDS_DEG);
