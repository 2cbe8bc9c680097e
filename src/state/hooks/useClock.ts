import { useCallback, useSyncExternalStore } from 'react';

import { getLocalIsoDate, type IsoDate } from '@/domain/time/isoDate';
import { MINUTE_MS } from '@/domain/time/units';

import { useDependencies } from '../AppContext';
import { useIsScreenActive } from './useIsScreenActive';

/**
 * Evaluates `selectValue` on each multiple of `periodMs` while the screen is active, and re-renders only when
 * the result changes. `selectValue` receives the time rounded down to `periodMs`.
 */
export function useClockSelector<Value extends string | number | boolean | null>(
  periodMs: number,
  selectValue: (nowMs: number) => Value,
): Value {
  const { clock } = useDependencies();
  const isScreenActive = useIsScreenActive();

  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      const scheduleTick = (): void => {
        timeoutId = setTimeout(
          () => {
            scheduleTick();
            onTick();
          },
          periodMs - (clock.getNowMs() % periodMs),
        );
      };
      if (isScreenActive) scheduleTick();
      return () => clearTimeout(timeoutId);
    },
    [clock, isScreenActive, periodMs],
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
