import type { TimeInterval } from './interval';
import { DAY_MS, HOUR_MS, MINUTE_MS, roundToMinute, SECOND_MS } from './units';

export interface CountdownPart {
  digits: string;
  unit: 'd' | 'h' | 'm' | 's';
}

/** Returns "52 min", "2 h" or "11 h 21 min", rounded to the nearest minute. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns the difference of the rounded ends of `interval`, so that it agrees with the clock times shown. */
export function getRoundedDurationMs(interval: TimeInterval): number {
  return roundToMinute(interval.endMs) - roundToMinute(interval.startMs);
}

/** Splits `remainingMs` into its two most significant units. A negative value counts as zero. */
export function splitCountdown(remainingMs: number): CountdownPart[] {
  const roundedMs = Math.max(0, Math.ceil(remainingMs / SECOND_MS) * SECOND_MS);
  const counts = {
    d: Math.floor(roundedMs / DAY_MS),
    h: Math.floor((roundedMs % DAY_MS) / HOUR_MS),
    m: Math.floor((roundedMs % HOUR_MS) / MINUTE_MS),
    s: (roundedMs % MINUTE_MS) / SECOND_MS,
  };
  const createParts = (major: CountdownPart['unit'], minor: CountdownPart['unit']): CountdownPart[] => [
    { digits: String(counts[major]), unit: major },
    { digits: String(counts[minor]).padStart(2, '0'), unit: minor },
  ];
  if (counts.d > 0) return createParts('d', 'h');
  if (counts.h > 0) return createParts('h', 'm');
  return createParts('m', 's');
}

/** Returns "12m 16s", "3h 05m" or "2d 04h". */
export function formatCountdown(remainingMs: number): string {
  return splitCountdown(remainingMs)
    .map(({ digits, unit }) => digits + unit)
    .join(' ');
}
