import type { SunDay, TimeInterval } from '../solar';
import { getLocalDayInterval } from '../time/isoDate';
import { HOUR_MS, MINUTE_MS, roundToMinute } from '../time/units';

const DAYLIGHT_MARGIN_MS = HOUR_MS / 2;

/** Returns the first and last minute of the time slider: 00:00 to 23:59, extended where daylight passes midnight. */
export function getSliderInterval({ isoDate, daylight }: SunDay, timeZone: string): TimeInterval {
  const { startMs, endMs } = getLocalDayInterval(isoDate, timeZone);
  const lastMinuteMs = endMs - MINUTE_MS;
  if (!daylight) return { startMs, endMs: lastMinuteMs };
  return {
    startMs: Math.min(startMs, roundToMinute(daylight.startMs - DAYLIGHT_MARGIN_MS)),
    endMs: Math.max(lastMinuteMs, roundToMinute(daylight.endMs + DAYLIGHT_MARGIN_MS)),
  };
}
