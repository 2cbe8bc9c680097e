import { useMemo } from 'react';

import { getRelevantDayHalf } from '@/domain/light-times/dayHalves';
import {
  createLightTimeline,
  findLastTransitionMs,
  type LightDay,
  type LightTimeline,
} from '@/domain/light-times/lightTimeline';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import type { DayHalf } from '@/domain/solar';
import { addDays, type IsoDate } from '@/domain/time/isoDate';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/units';

import { useClockSelector } from './useClock';
import { useClockFormat } from './usePreferences';
import { useSelectedDate } from './useSelectedDate';
import { useSelection } from './useSelection';
import { useSunDay, useSunDays } from './useSunDays';

/** Returns the timeline of `dayCount` days from `firstIsoDate`, with one more day at each end. */
export function useLightTimeline(
  location: ZonedCoordinates,
  firstIsoDate: IsoDate,
  dayCount: number,
): LightTimeline {
  const sunDays = useSunDays(location, addDays(firstIsoDate, -1), dayCount + 2);
  return useMemo(() => createLightTimeline(location, sunDays), [location, sunDays]);
}

export function useLightDay(location: ZonedCoordinates, isoDate: IsoDate): LightDay {
  const sunDay = useSunDay(location, isoDate);
  const timeline = useLightTimeline(location, isoDate, 1);
  const clockFormat = useClockFormat(location.timeZone);
  return useMemo(() => ({ sunDay, timeline, clockFormat }), [sunDay, timeline, clockFormat]);
}

/** Stands in for the current time, but re-renders only in the second in which the light changes. */
export function useLastTransitionMs(timeline: LightTimeline): number {
  return useClockSelector(SECOND_MS, (nowMs) => findLastTransitionMs(timeline, nowMs));
}

/** Returns the half that the user chose. Until then it is today's relevant half, or the evening of another date. */
export function useSelectedDayHalf(location: ZonedCoordinates): DayHalf {
  const { todayIsoDate, isToday } = useSelectedDate(location.timeZone);
  const today = useSunDay(location, todayIsoDate);
  const defaultHalf = useClockSelector(MINUTE_MS, (nowMs) =>
    isToday ? getRelevantDayHalf(today, nowMs) : 'evening',
  );
  return useSelection((state) => state.dayHalf) ?? defaultHalf;
}
