import { createStore, type StoreApi } from 'zustand';

import type { DayHalf } from '@/domain/solar';
import type { IsoDate } from '@/domain/time/isoDate';

/** The date and minute that Golden Hour and Horizon show. It is not stored, so each launch starts on today. */
export interface SelectionState {
  /** Null follows today at the active location. */
  isoDate: IsoDate | null;
  /** The instant under the chart cursor and the time slider. Null until the user moves either. */
  cursorMs: number | null;
  /** The half of the day that Light times and the calendar list. Null follows the time of day. */
  dayHalf: DayHalf | null;
  selectDayHalf(dayHalf: DayHalf | null): void;
  selectDate(isoDate: IsoDate | null, cursorMs?: number): void;
  moveCursor(cursorMs: number | null): void;
}

export function createSelectionStore(): StoreApi<SelectionState> {
  return createStore<SelectionState>((set) => ({
    isoDate: null,
    cursorMs: null,
    dayHalf: null,
    selectDayHalf: (dayHalf) => set({ dayHalf }),
    selectDate: (isoDate, cursorMs) => set({ isoDate, cursorMs: cursorMs ?? null }),
    moveCursor: (cursorMs) => set({ cursorMs }),
  }));
}
