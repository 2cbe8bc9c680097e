import { type SunPosition, THRESHOLDS_DEG } from '../solar';

/** The largest change of altitude in 30 s. The sun counts as up at the rounded minute of sunrise and sunset. */
const ROUNDING_MARGIN_DEG = 0.125;

export function isSunUp({ altitudeDeg }: SunPosition): boolean {
  return altitudeDeg >= THRESHOLDS_DEG.horizon - ROUNDING_MARGIN_DEG;
}
