import { useMemo } from 'react';

import type { ChartTimeline } from '@/domain/charts/chartTimeline';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { useDefaultInstantMs } from '@/state/hooks/useDisplayedInstantMs';
import { useLightTimeline } from '@/state/hooks/useLightDay';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';
import { useSunDay } from '@/state/hooks/useSunDays';

/** A 24-hour chart from now reaches into the next date. */
const CHARTED_DAY_COUNT = 2;

/** Re-renders the caller once a minute while the selected date is today, and never for a cursor movement. */
export function useChartTimeline(location: ZonedCoordinates): ChartTimeline {
  const { isoDate, isToday } = useSelectedDate(location.timeZone);
  const clockFormat = useClockFormat(location.timeZone);
  const defaultInstantMs = useDefaultInstantMs(location);
  const sunDay = useSunDay(location, isoDate);
  const timeline = useLightTimeline(location, isoDate, CHARTED_DAY_COUNT);
  return useMemo(
    () => ({ ...timeline, location, clockFormat, isToday, defaultInstantMs, sunDay }),
    [timeline, location, clockFormat, isToday, defaultInstantMs, sunDay],
  );
}
