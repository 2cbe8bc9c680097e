import { joinTimeText } from '../light-times/timeText';
import { type ClockFormat, formatClockTime, formatDayOffset } from '../time/formatClockTime';
import type { HorizonEvent } from './horizonEvents';

/** Returns "19:03", or "00:04 (+1 day)" when the clock time is not on `isoDate`. */
export function formatEventTime(
  { timestampMs, isoDate }: Pick<HorizonEvent, 'timestampMs' | 'isoDate'>,
  clockFormat: ClockFormat,
): string {
  return joinTimeText({
    value: formatClockTime(timestampMs, clockFormat),
    note: formatDayOffset(timestampMs, isoDate, clockFormat.timeZone),
  });
}
