import { type ClockFormat, formatClockTime } from '../time/formatClockTime';
import { formatDuration } from '../time/formatDuration';
import { formatTimeZoneName, getUtcOffsetMinutes, isSupportedTimeZone } from '../time/timeZone';
import { MINUTE_MS } from '../time/units';
import type { ActiveLocation, PositionStatus } from './location';

const SOURCE_LABELS = { spot: 'Saved spot', place: 'Chosen place', pin: 'Dropped pin' };

const POSITION_LABELS: Record<PositionStatus, string> = {
  idle: 'Your position',
  locating: 'Locating you',
  failed: 'Can’t locate you',
  'no-permission': 'Location is off',
};

/** Returns the header caption, which says whose clock the times follow. `phoneClock` has the phone's zone. */
export function describeLocationTime(
  { source, timeZone }: ActiveLocation,
  positionStatus: PositionStatus,
  phoneClock: ClockFormat,
  nowMs: number,
): string {
  if (!isSupportedTimeZone(timeZone)) return 'Zone unknown · times follow your phone';

  const zoneName = formatTimeZoneName(nowMs, timeZone);
  const differenceMinutes =
    getUtcOffsetMinutes(nowMs, timeZone) - getUtcOffsetMinutes(nowMs, phoneClock.timeZone);
  if (differenceMinutes === 0) {
    const sourceLabel = source === 'position' ? POSITION_LABELS[positionStatus] : SOURCE_LABELS[source];
    return `${sourceLabel} · ${zoneName} time`;
  }

  const localTime = formatClockTime(nowMs, { ...phoneClock, timeZone });
  const difference = formatDuration(Math.abs(differenceMinutes) * MINUTE_MS);
  return `${localTime} ${zoneName} time · ${difference} ${differenceMinutes > 0 ? 'ahead' : 'behind'}`;
}
