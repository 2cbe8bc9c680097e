import type { ZonedCoordinates } from '@/domain/location/coordinates';
import type { SunDay } from '@/domain/solar';
import { describeSpotSunset, type SunsetText } from '@/domain/spots/describeSpot';
import { useAppStore } from '@/state/AppContext';
import { useTodayIsoDate } from '@/state/hooks/useClock';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { useSunDay } from '@/state/hooks/useSunDays';

/** Returns today at `location`, in that location's zone, with the text for its sunset. */
export function useTodaySunset(location: ZonedCoordinates): { sunDay: SunDay; sunsetText: SunsetText } {
  const sunDay = useSunDay(location, useTodayIsoDate(location.timeZone));
  const clockFormat = useClockFormat(location.timeZone);
  const phoneTimeZone = useAppStore('device', (state) => state.timeZone);
  return { sunDay, sunsetText: describeSpotSunset(sunDay, clockFormat, phoneTimeZone) };
}
