import { containsTimestamp, type TimeInterval } from '@/domain/time/interval';
import { MINUTE_MS } from '@/domain/time/units';

import type { Clock } from '../clock/Clock';
import type { HttpStatusError } from './fetchJson';

/** Tracks when automatic requests to one service must pause. A key identifies a requested resource. */
interface Backoff {
  /** Pauses every key for the error's `Retry-After`. Without one, pauses `keys` for twice their previous pause. */
  recordError(keys: readonly string[], error: HttpStatusError): void;
  recordSuccess(keys: readonly string[]): void;
  isPaused(key: string): boolean;
}

const INITIAL_PAUSE_MS = MINUTE_MS;
const MAX_PAUSE_MS = 30 * MINUTE_MS;

export function createBackoff(clock: Clock): Backoff {
  const pausesByKey = new Map<string, TimeInterval>();
  let servicePause: TimeInterval | undefined;

  function createPause(durationMs: number): TimeInterval {
    const startMs = clock.getNowMs();
    return { startMs, endMs: startMs + durationMs };
  }

  function extendPause(key: string): void {
    const previous = pausesByKey.get(key);
    const durationMs = previous ? 2 * (previous.endMs - previous.startMs) : INITIAL_PAUSE_MS;
    pausesByKey.set(key, createPause(Math.min(durationMs, MAX_PAUSE_MS)));
  }

  return {
    recordError(keys, { retryAfterMs }) {
      if (retryAfterMs === null) keys.forEach(extendPause);
      else servicePause = createPause(retryAfterMs);
    },
    recordSuccess(keys) {
      keys.forEach((key) => pausesByKey.delete(key));
      servicePause = undefined;
    },
    isPaused: (key) =>
      [servicePause, pausesByKey.get(key)].some(
        (pause) => pause && containsTimestamp(pause, clock.getNowMs()),
      ),
  };
}
