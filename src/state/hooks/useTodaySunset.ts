import type { ZonedCoordinates } from '@/domain/location/coordinates';
import type { SunDay } from '@/domain/solar';
import { describeSpotSunset, type SunsetText } from '@/domain/spots/describeSpot';

import { useAppStore } from '../AppContext';
import { useTodayIsoDate } from './useClock';
import { useClockFormat } from './usePreferences';
import { useSunDay } from './useSunDays';

/** Returns today at `location`, in that location's zone, with the text for its sunset. */
export function useTodaySunset(location: ZonedCoordinates): { sunDay: SunDay; sunsetText: SunsetText } {
  const sunDay = useSunDay(location, useTodayIsoDate(location.timeZone));
  const clockFormat = useClockFormat(location.timeZone);
  const phoneTimeZone = useAppStore('device', (state) => state.timeZone);
  return { sunDay, sunsetText: describeSpotSunset(sunDay, clockFormat, phoneTimeZone) };
}
