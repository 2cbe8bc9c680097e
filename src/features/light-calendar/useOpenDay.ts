import { router } from 'expo-router';
import { useCallback } from 'react';

import type { ZonedCoordinates } from '@/domain/location/coordinates';
import type { IsoDate } from '@/domain/time/isoDate';
import { useAppStore } from '@/state/AppContext';
import { useSelectedDayHalf } from '@/state/hooks/useLightDay';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';

/** Returns a function that opens `isoDate` on Golden Hour, at the half of the day that the calendar lists. */
export function useOpenDay(location: ZonedCoordinates): (isoDate: IsoDate) => void {
  const { selectDate } = useSelectedDate(location.timeZone);
  const half = useSelectedDayHalf(location);
  const selectDayHalf = useAppStore('selection', (state) => state.selectDayHalf);
  return useCallback(
    (isoDate) => {
      selectDate(isoDate);
      selectDayHalf(half);
      router.dismissTo('/golden-hour');
    },
    [half, selectDate, selectDayHalf],
  );
}
