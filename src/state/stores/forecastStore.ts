import once from 'lodash/once';
import uniqBy from 'lodash/uniqBy';
import zipObject from 'lodash/zipObject';
import { createStore, type StoreApi } from 'zustand';

import { forecastCache } from '@/data/storage/serviceCaches';
import { type Coordinates, getLocationKey } from '@/domain/location/coordinates';
import { type Forecast, getForecastFreshness } from '@/domain/weather/forecast';

import type { AppDependencies } from '../AppDependencies';

type RequestStatus = 'pending' | 'succeeded' | 'failed';

/** Both records are keyed by `getLocationKey`, so a late response cannot appear under another location. */
export interface ForecastsState {
  forecastsByKey: Readonly<Record<string, Forecast>>;
  requestStatusByKey: Readonly<Record<string, RequestStatus>>;
  /** Fetches `locations` in one request, and resolves to whether all succeeded. A failure keeps the cache. */
  fetchForecasts(locations: readonly Coordinates[]): Promise<boolean>;
  /** Like `fetchForecasts`, for the `locations` that have no fresh forecast. */
  fetchOutdatedForecasts(locations: readonly Coordinates[]): Promise<boolean>;
}

export function createForecastStore({
  weatherService,
  keyValueStore,
  clock,
}: AppDependencies): StoreApi<ForecastsState> {
  const pendingRequestsByKey = new Map<string, Promise<boolean>>();

  return createStore<ForecastsState>((set, get) => {
    const loadCache = once(async () =>
      set({ forecastsByKey: await forecastCache.readEntries(keyValueStore) }),
    );

    function setRequestStatus(keys: string[], status: RequestStatus): void {
      set({
        requestStatusByKey: {
          ...get().requestStatusByKey,
          ...Object.fromEntries(keys.map((key) => [key, status])),
        },
      });
    }

    async function sendRequest(locations: Coordinates[]): Promise<boolean> {
      const keys = locations.map(getLocationKey);
      setRequestStatus(keys, 'pending');
      const forecasts = await weatherService.getForecast(locations).catch(() => null);
      keys.forEach((key) => pendingRequestsByKey.delete(key));

      if (forecasts) {
        set({
          forecastsByKey: forecastCache.addEntries(
            keyValueStore,
            get().forecastsByKey,
            zipObject(keys, forecasts),
          ),
        });
      }
      setRequestStatus(keys, forecasts ? 'succeeded' : 'failed');
      return forecasts !== null;
    }

    function isOutdated(location: Coordinates): boolean {
      const forecast = get().forecastsByKey[getLocationKey(location)];
      return !forecast || getForecastFreshness(forecast, clock.getNowMs()) !== 'fresh';
    }

    return {
      forecastsByKey: {},
      requestStatusByKey: {},

      async fetchForecasts(locations) {
        await loadCache();
        const idleLocations = uniqBy(locations, getLocationKey).filter(
          (location) => !pendingRequestsByKey.has(getLocationKey(location)),
        );
        if (idleLocations.length > 0) {
          const request = sendRequest(idleLocations);
          idleLocations.forEach((location) => pendingRequestsByKey.set(getLocationKey(location), request));
        }
        const results = await Promise.all(
          locations.map((location) => pendingRequestsByKey.get(getLocationKey(location))),
        );
        return results.every(Boolean);
      },

      async fetchOutdatedForecasts(locations) {
        await loadCache();
        return get().fetchForecasts(locations.filter(isOutdated));
      },
    };
  });
}
