import { type ClockFormat, formatClockTime } from '../time/formatClockTime';
import { formatDuration } from '../time/formatDuration';
import { formatTimeZoneName, getUtcOffsetMinutes, isSupportedTimeZone } from '../time/timeZone';
import { MINUTE_MS } from '../time/units';
import type { ActiveLocation } from './location';

const SOURCE_LABELS: Record<ActiveLocation['source'], string> = {
  position: 'Your position',
  spot: 'Saved spot',
  place: 'Chosen place',
  pin: 'Dropped pin',
};

/** Returns the header caption, which says whose clock the times follow. `phoneClock` has the phone's zone. */
export function describeLocationTime(
  { source, timeZone }: ActiveLocation,
  phoneClock: ClockFormat,
  nowMs: number,
): string {
  if (!isSupportedTimeZone(timeZone)) return 'Zone unknown · times follow your phone';

  const zoneName = formatTimeZoneName(nowMs, timeZone);
  const differenceMinutes =
    getUtcOffsetMinutes(nowMs, timeZone) - getUtcOffsetMinutes(nowMs, phoneClock.timeZone);
  if (differenceMinutes === 0) return `${SOURCE_LABELS[source]} · ${zoneName} time`;

  const localTime = formatClockTime(nowMs, { ...phoneClock, timeZone });
  const difference = formatDuration(Math.abs(differenceMinutes) * MINUTE_MS);
  return `${localTime} ${zoneName} time · ${difference} ${differenceMinutes > 0 ? 'ahead' : 'behind'}`;
}
