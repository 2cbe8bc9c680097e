import type { TimeInterval } from '../solar';
import { getRoundedDurationMs } from '../time/formatDuration';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units';
import { formatCount } from '../units/formatMeasurement';
import { MIN_DURATION_IN_DAYS_MS, type TimeText } from './timeText';

export type RingAccent = 'gold' | 'orange' | 'blue';

/** The texts below a ring. */
export interface RingCaption {
  label: string;
  time: TimeText;
  accent: RingAccent;
}

/** The arc of a ring and the two lines of text inside it. */
export interface RingReading {
  fraction: number;
  primaryText: string;
  secondaryText: string | null;
  spokenText: string;
}

export const IN_PROGRESS_READING: RingReading = {
  fraction: 1,
  primaryText: 'Now',
  secondaryText: null,
  spokenText: 'now',
};
export const ABSENT_READING: RingReading = {
  fraction: 0,
  primaryText: 'None',
  secondaryText: null,
  spokenText: 'does not occur',
};

/** Two digits of minutes fit in a ring. */
const MIN_DURATION_IN_HOURS_MS = 100 * MINUTE_MS;
/** A ring is half full this long before its event. It fills faster as the event nears, and is never empty. */
const HALF_FULL_REMAINING_MS = 2 * HOUR_MS;

function describeRingDuration(durationMs: number): Omit<RingReading, 'fraction'> {
  const describeInUnit = (
    unitMs: number,
    unitLabel: string,
    unitName: string,
  ): Omit<RingReading, 'fraction'> => {
    const count = Math.floor(durationMs / unitMs);
    return { primaryText: String(count), secondaryText: unitLabel, spokenText: formatCount(count, unitName) };
  };
  if (durationMs < MINUTE_MS) return describeInUnit(SECOND_MS, 'sec', 'second');
  if (durationMs < MIN_DURATION_IN_HOURS_MS) return describeInUnit(MINUTE_MS, 'min', 'minute');
  if (durationMs >= MIN_DURATION_IN_DAYS_MS) return describeInUnit(DAY_MS, 'days', 'day');

  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  return {
    primaryText: `${hours} h`,
    secondaryText: `${minutes} min`,
    spokenText: `${formatCount(hours, 'hour')} ${formatCount(minutes, 'minute')}`,
  };
}

/** Returns the remaining time at the precision of a ring: whole minutes, and whole seconds in the last minute. */
export function getRingRemainingMs(targetMs: number, nowMs: number): number {
  const remainingMs = Math.max(0, Math.ceil((targetMs - nowMs) / SECOND_MS) * SECOND_MS);
  return remainingMs < MINUTE_MS ? remainingMs : remainingMs - (remainingMs % MINUTE_MS);
}

export function getCountdownReading(remainingMs: number): RingReading {
  const texts = describeRingDuration(remainingMs);
  const fraction = HALF_FULL_REMAINING_MS / (HALF_FULL_REMAINING_MS + remainingMs);
  return { ...texts, fraction, spokenText: `in ${texts.spokenText}` };
}

/** The arc is the sweep of a minute hand, so it is full from one hour. */
export function getDurationReading(period: TimeInterval): RingReading {
  const durationMs = getRoundedDurationMs(period);
  const texts = describeRingDuration(durationMs);
  return { ...texts, fraction: Math.min(1, durationMs / HOUR_MS), spokenText: `lasts ${texts.spokenText}` };
}
