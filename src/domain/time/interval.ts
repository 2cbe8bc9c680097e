import { roundToMinute } from './units';

/** The half-open range [startMs, endMs) of Unix timestamps. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export function containsTimestamp(interval: TimeInterval, timestampMs: number): boolean {
  return timestampMs >= interval.startMs && timestampMs < interval.endMs;
}

export function getOverlapMs(first: TimeInterval, second: TimeInterval): number {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

export function roundIntervalToMinutes({ startMs, endMs }: TimeInterval): TimeInterval {
  return { startMs: roundToMinute(startMs), endMs: roundToMinute(endMs) };
}
