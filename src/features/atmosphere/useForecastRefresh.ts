import type { Coordinates } from '@/domain/location/coordinates';
import { useAppStore } from '@/state/AppContext';
import { useExclusiveTask } from '@/state/hooks/useExclusiveTask';

interface ForecastRefresh {
  isRefreshing: boolean;
  refreshForecast(): Promise<void>;
}

/** A refresh that the user asks for: it ignores the age of the cache and reports a failure. */
export function useForecastRefresh(location: Coordinates): ForecastRefresh {
  const fetchForecasts = useAppStore('forecasts', (state) => state.fetchForecasts);
  const showSnackbar = useAppStore('snackbar', (state) => state.showSnackbar);
  const { isRunning, runTask } = useExclusiveTask(async () => {
    const hasSucceeded = await fetchForecasts([location]);
    if (!hasSucceeded) showSnackbar({ text: 'Couldn’t reach the weather service' });
  });
  return { isRefreshing: isRunning, refreshForecast: runTask };
}
