import { createStore, type StoreApi } from 'zustand';

import type { IsoDate } from '@/domain/time/isoDate';

/**
 * The date under the calendar's cursor. Other screens do not follow it until the user opens the day.
 * Each part subscribes to the year, month or day that it shows, so a drag does not re-render the screen.
 */
export type CalendarStore = StoreApi<{ isoDate: IsoDate }>;

export function createCalendarStore(isoDate: IsoDate): CalendarStore {
  return createStore(() => ({ isoDate }));
}
