import type { ReactElement } from 'react';

import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { useLightDay } from '@/state/hooks/useLightDay';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';

import { LiveHero } from './LiveHero';
import { PlannedHero } from './PlannedHero';

export function GoldenHourHero({ location }: { location: ZonedCoordinates }): ReactElement {
  const { isoDate, isToday } = useSelectedDate(location.timeZone);
  const day = useLightDay(location, isoDate);
  return isToday ? (
    <LiveHero location={location} today={day} />
  ) : (
    <PlannedHero location={location} day={day} />
  );
}
