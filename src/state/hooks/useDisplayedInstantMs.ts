import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { type DayHalf, findEventMs, SUN_EVENTS, type SunDay } from '@/domain/solar';
import { MINUTE_MS, roundToMinute } from '@/domain/time/units';

import { useClockSelector } from './useClock';
import { useSelectedDate } from './useSelectedDate';
import { useSelection } from './useSelection';
import { useSunDay } from './useSunDays';

function getPlanningInstantMs(sunDay: SunDay, half: DayHalf | null): number {
  const event = half === 'morning' ? SUN_EVENTS.morningGoldenStart : SUN_EVENTS.eveningGoldenStart;
  return roundToMinute(findEventMs(sunDay.crossings, event) ?? sunDay.solarNoonMs);
}

/**
 * Returns the minute that is displayed while there is no cursor. Today that is the current minute. On another
 * date it is the start of golden hour in the selected half, or solar noon where that event does not occur.
 */
export function useDefaultInstantMs(location: ZonedCoordinates): number {
  const { isoDate, isToday } = useSelectedDate(location.timeZone);
  const sunDay = useSunDay(location, isoDate);
  const half = useSelection((state) => (isToday ? null : state.dayHalf));
  return useClockSelector(MINUTE_MS, (nowMs) => (isToday ? nowMs : getPlanningInstantMs(sunDay, half)));
}

/** Returns the cursor's instant, else `defaultInstantMs`. The caller re-renders on each cursor movement. */
export function useCursorInstantMs(defaultInstantMs: number): number {
  return useSelection((state) => state.cursorMs) ?? defaultInstantMs;
}

/** Returns the minute that the charts, the sky and the time slider show for `location`. */
export function useDisplayedInstantMs(location: ZonedCoordinates): number {
  return useCursorInstantMs(useDefaultInstantMs(location));
}
