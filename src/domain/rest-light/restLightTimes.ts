import { MINUTE_MS, roundToMinute } from '../time/units';

const WARMER_DELAY_MS = 60 * MINUTE_MS;

/** Rounded to the minute, so that a stage starts when the clock reads the time shown. */
export interface RestLightTimes {
  nightShiftMs: number;
  warmerMs: number;
}

/** Returns the suggested times for the evening of `sunsetMs`. */
export function getRestLightTimes(sunsetMs: number): RestLightTimes {
  const nightShiftMs = roundToMinute(sunsetMs);
  return { nightShiftMs, warmerMs: nightShiftMs + WARMER_DELAY_MS };
}
