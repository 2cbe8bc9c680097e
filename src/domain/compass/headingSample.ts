import { getSignedAngleDifference, normalizeDegrees } from '../math/angles';

/** One reading, as the platform reports it. */
export interface HeadingSample {
  /** Exactly −1 while true north is unknown. On Android a valid value can also be negative. */
  trueHeadingDeg: number;
  /** From 0 (unusable) to 3 (within 20°). */
  accuracyLevel: number;
}

const UNKNOWN_HEADING_DEG = -1;
const MIN_CALIBRATED_ACCURACY_LEVEL = 2;

/** Returns the heading in [0, 360), or null while true north is unknown. */
export function getTrueHeadingDeg({ trueHeadingDeg }: HeadingSample): number | null {
  return trueHeadingDeg === UNKNOWN_HEADING_DEG ? null : normalizeDegrees(trueHeadingDeg);
}

export function isCalibrated({ accuracyLevel }: HeadingSample): boolean {
  return accuracyLevel >= MIN_CALIBRATED_ACCURACY_LEVEL;
}

/** Returns the equivalent of `headingDeg` that is nearest to `previousDeg`, so that an animation takes the shorter arc. */
export function unwrapHeading(previousDeg: number, headingDeg: number): number {
  return previousDeg + getSignedAngleDifference(previousDeg, headingDeg);
}
