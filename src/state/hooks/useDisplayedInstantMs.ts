import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { findEventMs, SUN_EVENTS, type SunDay } from '@/domain/solar';
import { MINUTE_MS, roundToMinute } from '@/domain/time/units';

import { useClockSelector } from './useClock';
import { useSelectedDate } from './useSelectedDate';
import { useSelection } from './useSelection';
import { useSunDay } from './useSunDays';

function getPlanningInstantMs(sunDay: SunDay): number {
  return roundToMinute(findEventMs(sunDay.crossings, SUN_EVENTS.eveningGoldenStart) ?? sunDay.solarNoonMs);
}

/**
 * Returns the minute that is displayed while there is no cursor. Today that is the current minute. On another
 * date it is the start of the evening golden hour, or solar noon where that event does not occur.
 */
export function useDefaultInstantMs(location: ZonedCoordinates): number {
  const { isoDate, isToday } = useSelectedDate(location.timeZone);
  const sunDay = useSunDay(location, isoDate);
  return useClockSelector(MINUTE_MS, (nowMs) => (isToday ? nowMs : getPlanningInstantMs(sunDay)));
}

/** Returns the cursor's instant, else `defaultInstantMs`. The caller re-renders on each cursor movement. */
export function useCursorInstantMs(defaultInstantMs: number): number {
  return useSelection((state) => state.cursorMs) ?? defaultInstantMs;
}

/** Returns the minute that the charts, the sky and the time slider show for `location`. */
export function useDisplayedInstantMs(location: ZonedCoordinates): number {
  return useCursorInstantMs(useDefaultInstantMs(location));
}
