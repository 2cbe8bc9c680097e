import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';

import { countDaysInMonth, getMonthStart } from '@/domain/light-calendar/calendarDates';
import type { LightMonth } from '@/domain/light-calendar/monthTable';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { useLightTimeline } from '@/state/hooks/useLightDay';
import { useClockFormat } from '@/state/hooks/usePreferences';

import type { CalendarStore } from './calendarStore';

/** Returns the month under the cursor. It is deferred, so that a fast drag skips the months that it passes. */
export function useLightMonth(location: ZonedCoordinates, store: CalendarStore): LightMonth {
  const firstIsoDate = useDeferredValue(useStore(store, (state) => getMonthStart(state.isoDate)));
  const timeline = useLightTimeline(location, firstIsoDate, countDaysInMonth(firstIsoDate));
  const clockFormat = useClockFormat(location.timeZone);
  return useMemo(() => ({ firstIsoDate, timeline, clockFormat }), [firstIsoDate, timeline, clockFormat]);
}
