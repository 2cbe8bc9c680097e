import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { ActiveLocation } from '@/domain/location/location';
import { getPlannedWindowsStartMs, listShootWindows } from '@/domain/scoring/shootWindows';
import { MINUTE_MS } from '@/domain/time/units';
import { useNowMs } from '@/state/hooks/useClock';
import { useLightDay, useSelectedDayHalf } from '@/state/hooks/useLightDay';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';

import { SelectedDateForecast } from '../forecast/SelectedDateForecast';
import { ShootWindowTiles } from './ShootWindowTiles';

/** Scores the next three hours, or on another date the three around the selected half's golden hour. */
export function ShootWindowCard({ location }: { location: ActiveLocation }): ReactElement {
  const { isoDate, isToday } = useSelectedDate(location.timeZone);
  const nowMs = useNowMs(MINUTE_MS);
  const day = useLightDay(location, isoDate);
  const half = useSelectedDayHalf(location);
  const startMs = isToday ? nowMs : getPlannedWindowsStartMs(day, half);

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
              message={`This date has no ${half} golden hour here.`}
            />
          ) : (
            <ShootWindowTiles
              shootWindows={listShootWindows(startMs, day.timeline, forecast)}
              timeZone={location.timeZone}
              nowMs={nowMs}
            />
          )
        }
      </SelectedDateForecast>
    </Card>
  );
}
