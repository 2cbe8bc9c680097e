import { useCallback } from 'react';

import type { IsoDate } from '@/domain/time/isoDate';

import { useTodayIsoDate } from './useClock';
import { useSelection } from './useSelection';

interface SelectedDate {
  isoDate: IsoDate;
  todayIsoDate: IsoDate;
  isToday: boolean;
  /** Selecting today's date follows today from then on, across midnight. */
  selectDate(isoDate: IsoDate, cursorMs?: number): void;
}

export function useSelectedDate(timeZone: string): SelectedDate {
  const todayIsoDate = useTodayIsoDate(timeZone);
  const isoDate = useSelection((state) => state.isoDate) ?? todayIsoDate;
  const storeDate = useSelection((state) => state.selectDate);
  const selectDate = useCallback(
    (nextIsoDate: IsoDate, cursorMs?: number) =>
      storeDate(nextIsoDate === todayIsoDate ? null : nextIsoDate, cursorMs),
    [storeDate, todayIsoDate],
  );
  return { isoDate, todayIsoDate, isToday: isoDate === todayIsoDate, selectDate };
}
