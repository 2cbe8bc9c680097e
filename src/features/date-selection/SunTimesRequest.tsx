import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';
import { useSunTimesRequest } from '@/state/hooks/useSunDays';

/** Requests the selected date's remote times. As a leaf, it keeps a date change from re-rendering its screen. */
export function SunTimesRequest({ location }: { location: ZonedCoordinates }): null {
  const { isoDate } = useSelectedDate(location.timeZone);
  useSunTimesRequest(location, isoDate);
  return null;
}
