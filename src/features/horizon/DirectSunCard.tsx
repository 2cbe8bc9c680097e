import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { describeRidgeCrossing, type RidgeSide } from '@/domain/ridge/describeRidgeCrossing';
import { computeDirectSun } from '@/domain/ridge/directSun';
import { useActiveSpot } from '@/state/hooks/useActiveSpot';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';
import { useSunDay } from '@/state/hooks/useSunDays';

import { DirectSunRow } from './DirectSunRow';

const RIDGE_SIDES: readonly RidgeSide[] = ['first', 'last'];

/** Appears only for a spot with a ridge. */
export function DirectSunCard({ location }: { location: ZonedCoordinates }): ReactElement | null {
  const clockFormat = useClockFormat(location.timeZone);
  const { isoDate } = useSelectedDate(location.timeZone);
  const sunDay = useSunDay(location, isoDate);
  const directSun = computeDirectSun(useActiveSpot(), sunDay);
  if (!directSun.first && !directSun.last) return null;

  return (
    <Card title="Over the ridge">
      {RIDGE_SIDES.map((side) => {
        const crossing = directSun[side];
        if (!crossing) return null;
        return (
          <DirectSunRow
            key={side}
            crossingText={describeRidgeCrossing(side, crossing, sunDay, clockFormat)}
          />
        );
      })}
    </Card>
  );
}
