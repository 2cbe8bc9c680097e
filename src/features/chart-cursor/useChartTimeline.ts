import { useMemo } from 'react';

import type { ChartTimeline } from '@/domain/charts/chartTimeline';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { addDays } from '@/domain/time/isoDate';
import { useDefaultInstantMs } from '@/state/hooks/useDisplayedInstantMs';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';
import { useSunDay, useSunDays } from '@/state/hooks/useSunDays';

/** From the day before the selected date to two days after it, since a `SunDay` is offset from its calendar date. */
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
