import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { ActiveLocation } from '@/domain/location/location';
import { getEveningWindowsStartMs, listShootWindows } from '@/domain/scoring/shootWindows';
import { joinSunDayPeriods } from '@/domain/solar';
import { addDays } from '@/domain/time/isoDate';
import { MINUTE_MS } from '@/domain/time/units';
import { useNowMs } from '@/state/hooks/useClock';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';
import { useSunDay, useSunDays } from '@/state/hooks/useSunDays';

import { SelectedDateForecast } from '../forecast/SelectedDateForecast';
import { ShootWindowTiles } from './ShootWindowTiles';

/** Scores the next three hours, or on another date the three around its evening golden hour. */
export function ShootWindowCard({ location }: { location: ActiveLocation }): ReactElement {
  const { isoDate, isToday } = useSelectedDate(location.timeZone);
  const nowMs = useNowMs(MINUTE_MS);
  const sunDay = useSunDay(location, isoDate);
  // Near midnight the windows reach into the previous or the next solar day.
  const periods = joinSunDayPeriods(useSunDays(location, addDays(isoDate, -1), 3));
  const startMs = isToday ? nowMs : getEveningWindowsStartMs(sunDay);

  return (
    <Card
      title="Shoot window"
      accessory={
        <Text variant="caption" color="textSecondary">
          {isToday ? 'Next 3 hours' : 'Around golden hour'}
        </Text>
      }
    >
      <SelectedDateForecast location={location} subject="Shoot scores">
        {(forecast) =>
          startMs === null ? (
            <Notice
              icon="sunny-outline"
              title="No window to score"
              message="This date has no evening golden hour here."
            />
          ) : (
            <ShootWindowTiles
              shootWindows={listShootWindows(startMs, periods, forecast)}
              timeZone={location.timeZone}
              nowMs={nowMs}
            />
          )
        }
      </SelectedDateForecast>
    </Card>
  );
}
