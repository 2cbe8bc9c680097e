import { useState } from 'react';

import type { Coordinates } from '@/domain/location/coordinates';
import { useAppStore } from '@/state/AppContext';

interface ForecastRefresh {
  isRefreshing: boolean;
  refreshForecast(): Promise<void>;
}

/** A refresh that the user asks for: it ignores the age of the cache and reports a failure. */
export function useForecastRefresh(location: Coordinates): ForecastRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const fetchForecasts = useAppStore('forecasts', (state) => state.fetchForecasts);
  const showSnackbar = useAppStore('snackbar', (state) => state.showSnackbar);

  return {
    isRefreshing,
    async refreshForecast() {
      if (isRefreshing) return;
      setIsRefreshing(true);
      const hasSucceeded = await fetchForecasts([location]);
      setIsRefreshing(false);
      if (!hasSucceeded) showSnackbar({ text: 'Couldn’t reach the weather service' });
    },
  };
}
