import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { Coordinates } from '@/domain/location/coordinates';

import { useForecastRefresh } from './useForecastRefresh';

export function ForecastUnavailable({ location }: { location: Coordinates }): ReactElement {
  const { isRefreshing, refreshForecast } = useForecastRefresh(location);
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Forecast unavailable offline"
      message="Scores need a forecast from the last 48 hours, and come back by themselves once you’re connected. Horizon and Golden Hour work without a signal."
    >
      <Button label="Try again" icon="refresh" isBusy={isRefreshing} onPress={refreshForecast} />
    </EmptyState>
  );
}
