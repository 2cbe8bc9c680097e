import once from 'lodash/once';
import uniqBy from 'lodash/uniqBy';
import zipObject from 'lodash/zipObject';
import zipWith from 'lodash/zipWith';
import { createStore, type StoreApi } from 'zustand';

import { forecastCache } from '@/data/storage/serviceCaches';
import { type Coordinates, getLocationKey } from '@/domain/location/coordinates';
import { SECOND_MS } from '@/domain/time/units';
import { type Forecast, getForecastFreshness } from '@/domain/weather/forecast';
import { createBackoff } from '@/services/http/createBackoff';
import { HttpStatusError } from '@/services/http/fetchJson';

import type { AppDependencies } from '../AppDependencies';
import { createTaskQueue } from '../createTaskQueue';
import type { Unsubscribe } from '../subscriptions/unsubscribe';

/** How often the age of a watched forecast is checked, and so how often a request is repeated while offline. */
export const FORECAST_CHECK_INTERVAL_MS = 30 * SECOND_MS;

/** Both records are keyed by `getLocationKey`, so a late response cannot appear under another location. */
export interface ForecastsState {
  forecastsByKey: Readonly<Record<string, Forecast>>;
  /** Whether the latest request failed. It stays true during a retry, so that an offline screen does not flicker. */
  hasFailedByKey: Readonly<Record<string, boolean>>;
  /** The contents of the latest successful response. */
  latestResults: readonly { location: Coordinates; forecast: Forecast }[];
  /** Fetches `locations` in one request, and resolves to whether it succeeded. A failure keeps the cache. */
  fetchForecasts(locations: readonly Coordinates[]): Promise<boolean>;
  /** Like `fetchForecasts`, for the `locations` that have no fresh forecast. */
  fetchOutdatedForecasts(locations: readonly Coordinates[]): Promise<boolean>;
  /** Keeps the forecast of `location` fresh until unsubscribed. Subscribers of one location share their requests. */
  watchForecast(location: Coordinates): Unsubscribe;
}

export function createForecastStore({
  weatherService,
  keyValueStore,
  clock,
}: AppDependencies): StoreApi<ForecastsState> {
  const watchersByKey = new Map<string, { subscriberCount: number; stopPolling: Unsubscribe }>();
  const backoff = createBackoff(clock);
  const enqueueTask = createTaskQueue();

  return createStore<ForecastsState>((set, get) => {
    const loadCache = once(async () =>
      set({ forecastsByKey: await forecastCache.readEntries(keyValueStore) }),
    );

    function setHasFailed(keys: string[], hasFailed: boolean): void {
      set({
        hasFailedByKey: {
          ...get().hasFailedByKey,
          ...Object.fromEntries(keys.map((key) => [key, hasFailed])),
        },
      });
    }

    async function sendRequest(locations: Coordinates[]): Promise<boolean> {
      const keys = locations.map(getLocationKey);
      const forecasts = await weatherService.getForecast(locations).catch((error: unknown) => {
        if (error instanceof HttpStatusError) backoff.recordError(keys, error);
        return null;
      });
      if (forecasts) {
        backoff.recordSuccess(keys);
        set({
          forecastsByKey: forecastCache.addEntries(
            keyValueStore,
            get().forecastsByKey,
            zipObject(keys, forecasts),
          ),
          latestResults: zipWith(locations, forecasts, (location, forecast) => ({ location, forecast })),
        });
      }
      setHasFailed(keys, forecasts === null);
      return forecasts !== null;
    }

    /**
     * Open-Meteo runs one request at a time for each address and refuses a backlog, so requests are serialised.
     * `selectLocations` runs when the previous request has settled, and can drop what is no longer needed.
     */
    function enqueueRequest(selectLocations: () => readonly Coordinates[]): Promise<boolean> {
      return enqueueTask(async () => {
        await loadCache();
        const locations = uniqBy(selectLocations(), getLocationKey);
        return locations.length === 0 || sendRequest(locations);
      });
    }

    function isOutdated(location: Coordinates): boolean {
      const forecast = get().forecastsByKey[getLocationKey(location)];
      return !forecast || getForecastFreshness(forecast, clock.getNowMs()) !== 'fresh';
    }

    function startPolling(location: Coordinates): Unsubscribe {
      const key = getLocationKey(location);
      let isPolling = true;
      const refreshIfOutdated = (): void =>
        void enqueueRequest(() =>
          isPolling && isOutdated(location) && !backoff.isPaused(key) ? [location] : [],
        );

      // A failure from an earlier visit says nothing about the connection now, but its backoff still applies.
      setHasFailed([key], backoff.isPaused(key) && isOutdated(location));
      refreshIfOutdated();
      const intervalId = setInterval(refreshIfOutdated, FORECAST_CHECK_INTERVAL_MS);
      return () => {
        isPolling = false;
        clearInterval(intervalId);
      };
    }

    return {
      forecastsByKey: {},
      hasFailedByKey: {},
      latestResults: [],

      fetchForecasts: (locations) => enqueueRequest(() => locations),
      fetchOutdatedForecasts: (locations) => enqueueRequest(() => locations.filter(isOutdated)),

      watchForecast(location) {
        const key = getLocationKey(location);
        const watcher = watchersByKey.get(key) ?? { subscriberCount: 0, stopPolling: startPolling(location) };
        watchersByKey.set(key, watcher);
        watcher.subscriberCount++;
        return () => {
          watcher.subscriberCount--;
          if (watcher.subscriberCount > 0) return;
          watcher.stopPolling();
          watchersByKey.delete(key);
        };
      },
    };
  });
}
