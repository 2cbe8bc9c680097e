import { useMemo } from 'react';

import type { ChartTimeline } from '@/domain/charts/chartTimeline';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { addDays } from '@/domain/time/isoDate';
import { useDefaultInstantMs } from '@/state/hooks/useDisplayedInstantMs';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';
import { useSunDay, useSunDays } from '@/state/hooks/useSunDays';

/** A `SunDay` is offset from its calendar date, so now can be in yesterday's and 24 h ahead in the day after tomorrow's. */
const SUN_DAY_COUNT = 4;

/** Re-renders the caller once a minute while the selected date is today, and never for a cursor movement. */
export function useChartTimeline(location: ZonedCoordinates): ChartTimeline {
  const { isoDate, isToday } = useSelectedDate(location.timeZone);
  const clockFormat = useClockFormat(location.timeZone);
  const defaultInstantMs = useDefaultInstantMs(location);
  const sunDay = useSunDay(location, isoDate);
  const sunDays = useSunDays(location, addDays(isoDate, -1), SUN_DAY_COUNT);
  return useMemo(
    () => ({ location, clockFormat, isToday, defaultInstantMs, sunDay, sunDays }),
    [location, clockFormat, isToday, defaultInstantMs, sunDay, sunDays],
  );
}
