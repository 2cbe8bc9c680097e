import { useMemo } from 'react';

import {
  findLastEventMs,
  type HorizonSummary,
  summarizeDate,
  summarizeToday,
  SUMMARY_DAY_COUNT,
} from '@/domain/horizon/horizonSummary';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { addDays } from '@/domain/time/isoDate';
import { SECOND_MS } from '@/domain/time/units';
import { useClockSelector } from '@/state/hooks/useClock';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';
import { useSelection } from '@/state/hooks/useSelection';
import { useSunDay, useSunDays } from '@/state/hooks/useSunDays';

/** Re-renders when an event passes, not on each second of the countdown. */
export function useHorizonSummary(location: ZonedCoordinates): HorizonSummary {
  const { isoDate, todayIsoDate, isToday } = useSelectedDate(location.timeZone);
  const selectedDay = useSunDay(location, isoDate);
  const sunDays = useSunDays(location, addDays(todayIsoDate, -1), SUMMARY_DAY_COUNT);
  const lastEventMs = useClockSelector(SECOND_MS, (nowMs) => findLastEventMs(sunDays, nowMs));
  const isPlanningMorning = useSelection(
    ({ cursorMs, dayHalf }) =>
      !isToday && (cursorMs === null ? dayHalf === 'morning' : cursorMs < selectedDay.solarNoonMs),
  );

  return useMemo(() => {
    if (isToday) return summarizeToday(location, sunDays, lastEventMs);
    return summarizeDate(location, selectedDay, isPlanningMorning ? 'sunrise' : 'sunset');
  }, [isPlanningMorning, isToday, lastEventMs, location, selectedDay, sunDays]);
}
