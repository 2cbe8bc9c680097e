import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';

import { getMonthStart } from '@/domain/light-calendar/calendarDates';
import { createLightMonth, type LightMonth } from '@/domain/light-calendar/lightMonth';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { useAppStore } from '@/state/AppContext';
import { useClockFormat } from '@/state/hooks/usePreferences';

import type { CalendarStore } from './calendarStore';

/** Returns the month under the cursor. It is deferred, so that a fast drag skips the months that it passes. */
export function useLightMonth(location: ZonedCoordinates, store: CalendarStore): LightMonth {
  const firstIsoDate = useDeferredValue(useStore(store, (state) => getMonthStart(state.isoDate)));
  const remoteByKey = useAppStore('sunTimes', (state) => state.remoteByKey);
  const clockFormat = useClockFormat(location.timeZone);
  return useMemo(
    () => createLightMonth(location, firstIsoDate, remoteByKey, clockFormat),
    [location, firstIsoDate, remoteByKey, clockFormat],
  );
}
