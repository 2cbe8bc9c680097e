import { useCallback } from 'react';

import type { IsoDate } from '@/domain/time/isoDate';

import { useAppStore } from '../AppContext';
import { useTodayIsoDate } from './useClock';

interface SelectedDate {
  isoDate: IsoDate;
  todayIsoDate: IsoDate;
  isToday: boolean;
  /** Selecting today's date follows today from then on, across midnight. */
  selectDate(isoDate: IsoDate, cursorMs?: number): void;
}

export function useSelectedDate(timeZone: string): SelectedDate {
  const todayIsoDate = useTodayIsoDate(timeZone);
  const isoDate = useAppStore('selection', (state) => state.isoDate) ?? todayIsoDate;
  const storeDate = useAppStore('selection', (state) => state.selectDate);
  const selectDate = useCallback(
    (nextIsoDate: IsoDate, cursorMs?: number) =>
      storeDate(nextIsoDate === todayIsoDate ? null : nextIsoDate, cursorMs),
    [storeDate, todayIsoDate],
  );
  return { isoDate, todayIsoDate, isToday: isoDate === todayIsoDate, selectDate };
}
