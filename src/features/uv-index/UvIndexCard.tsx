import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { ActiveLocation } from '@/domain/location/location';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';

import { SelectedDateForecast } from '../forecast/SelectedDateForecast';
import { UvForecast } from './UvForecast';

export function UvIndexCard({ location }: { location: ActiveLocation }): ReactElement {
  const { isToday } = useSelectedDate(location.timeZone);
  return (
    <Card
      title="UV index"
      accessory={
        <Text variant="caption" color="textSecondary">
          {isToday ? 'Coming hours' : 'Peak of the day'}
        </Text>
      }
    >
      <SelectedDateForecast location={location} subject="The UV index">
        {(forecast) => <UvForecast location={location} forecast={forecast} />}
      </SelectedDateForecast>
    </Card>
  );
}
