import { useCallback, useSyncExternalStore } from 'react';

import { getLocalIsoDate, type IsoDate } from '@/domain/time/isoDate';
import { MINUTE_MS } from '@/domain/time/units';
import type { Clock } from '@/services/clock/Clock';

import { useDependencies } from '../AppContext';
import type { Unsubscribe } from '../subscriptions/unsubscribe';
import { useRunWhileActive } from './useRunWhileActive';

/** Calls `onTick` now and on each multiple of `periodMs`. */
function startTicks(clock: Clock, periodMs: number, onTick: () => void): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout>;
  function runTick(): void {
    timeoutId = setTimeout(runTick, periodMs - (clock.getNowMs() % periodMs));
    onTick();
  }

  runTick();
  return () => clearTimeout(timeoutId);
}

/**
 * Evaluates `selectValue` on each multiple of `periodMs` while the screen is active, and re-renders only when
 * the result changes. `selectValue` receives the time rounded down to `periodMs`.
 */
export function useClockSelector<Value extends string | number | boolean | null>(
  periodMs: number,
  selectValue: (nowMs: number) => Value,
): Value {
  const { clock } = useDependencies();
  const runWhileActive = useRunWhileActive();

  const subscribeToTicks = useCallback(
    (onTick: () => void) => runWhileActive(() => startTicks(clock, periodMs, onTick)),
    [clock, periodMs, runWhileActive],
  );

  return useSyncExternalStore(subscribeToTicks, () =>
    selectValue(Math.floor(clock.getNowMs() / periodMs) * periodMs),
  );
}

/** Returns the time rounded down to `periodMs`, and re-renders once in each period while the screen is active. */
export function useNowMs(periodMs: number): number {
  return useClockSelector(periodMs, (nowMs) => nowMs);
}

/** Returns today's date in `timeZone`, and re-renders at its midnight. */
export function useTodayIsoDate(timeZone: string): IsoDate {
  return useClockSelector(MINUTE_MS, (nowMs) => getLocalIsoDate(nowMs, timeZone));
}
