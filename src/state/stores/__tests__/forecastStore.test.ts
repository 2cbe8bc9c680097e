import range from 'lodash/range';

import { getLocationKey } from '@/domain/location/coordinates';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/units';
import { REQUEST_TIMEOUT_MS } from '@/services/http/fetchJson';
import { createOpenMeteoWeatherService } from '@/services/weather/openMeteoWeatherService';

import { LISBON, LISBON_EVENING, LONDON, NEW_YORK, OIA } from '../../../../dev/sample-data/locations';
import { createClockStandIn } from '../../../../dev/stand-ins/clockStandIn';
import {
  createNetworkStandIn,
  FAILURE_BEHAVIORS,
  FAILURE_RESPONSES,
} from '../../../../dev/stand-ins/network/networkStandIn';
import { createMemoryKeyValueStore } from '../../../../dev/stand-ins/storageStandIn';
import { createForecastStore, FORECAST_CHECK_INTERVAL_MS } from '../forecastStore';

const LISBON_KEY = '38.72,-9.13';

function createFixture(keyValueStore = createMemoryKeyValueStore()) {
  const clock = createClockStandIn();
  const network = createNetworkStandIn(clock);
  const fetch = jest.fn(network.fetch);
  const weatherService = createOpenMeteoWeatherService(fetch, clock);
  const { getState } = createForecastStore({ clock, keyValueStore, weatherService });
  const listRequestedLatitudes = () => network.requests.map(({ url }) => url.searchParams.get('latitude'));
  return { network, fetch, keyValueStore, getState, listRequestedLatitudes };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse(LISBON_EVENING) }));
afterEach(() => jest.useRealTimers());

describe('fetchForecasts', () => {
  it.each(Object.entries(FAILURE_BEHAVIORS))(
    'keeps the cached forecast after "%s"',
    async (_name, behavior) => {
      const { network, keyValueStore, getState } = createFixture();
      await getState().fetchForecasts([LISBON]);
      const forecast = getState().forecastsByKey[LISBON_KEY];
      network.behaviors.weather = behavior;

      const request = getState().fetchForecasts([LISBON]);
      await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

      expect(await request).toBe(false);
      expect(getState().forecastsByKey[LISBON_KEY]).toBe(forecast);
      expect(await keyValueStore.getItem(`forecast/v1/${LISBON_KEY}`)).toBe(JSON.stringify(forecast));
    },
  );

  it('requests two locations with the same key once', async () => {
    const { getState, listRequestedLatitudes } = createFixture();

    await getState().fetchForecasts([LISBON, { latitude: 38.718, longitude: -9.133 }, LONDON]);

    expect(listRequestedLatitudes()).toEqual(['38.72,51.50']);
  });

  it('sends one request at a time', async () => {
    const { network, getState, listRequestedLatitudes } = createFixture();
    network.latencyMs = 1000;

    getState().fetchForecasts([LISBON]);
    getState().fetchForecasts([LONDON]);
    await jest.advanceTimersByTimeAsync(999);

    expect(listRequestedLatitudes()).toEqual(['38.72']);
  });

  it('evicts the oldest of 21 locations', async () => {
    const { keyValueStore, getState } = createFixture();
    await getState().fetchForecasts([LISBON]);

    await getState().fetchForecasts(range(20).map((latitude) => ({ latitude, longitude: 0 })));

    expect(getState().forecastsByKey[LISBON_KEY]).toBeUndefined();
    expect(await keyValueStore.getAllKeys()).toHaveLength(20);
  });
});

describe('fetchOutdatedForecasts', () => {
  it('omits a location whose forecast is fresh, after a restart too', async () => {
    const firstRun = createFixture();
    await firstRun.getState().fetchForecasts([LISBON]);
    const { getState, listRequestedLatitudes } = createFixture(firstRun.keyValueStore);

    await getState().fetchOutdatedForecasts([LISBON, LONDON]);

    expect(listRequestedLatitudes()).toEqual(['51.50']);
  });
});

describe('watchForecast', () => {
  it.each([
    [60, 1],
    [61, 2],
  ])('has, after %d minutes, a request count of %d', async (elapsedMinutes, expectedCount) => {
    const { network, getState } = createFixture();

    getState().watchForecast(LISBON);
    await jest.advanceTimersByTimeAsync(elapsedMinutes * MINUTE_MS);

    expect(network.requests).toHaveLength(expectedCount);
  });

  it('shares each retry among the subscribers of a location', async () => {
    const { network, getState } = createFixture();
    network.isOnline = false;

    range(3).forEach(() => getState().watchForecast(LISBON));
    await jest.advanceTimersByTimeAsync(FORECAST_CHECK_INTERVAL_MS);

    expect(network.requests).toHaveLength(2);
  });

  it('continues while one of two subscribers remains', async () => {
    const { network, getState } = createFixture();
    const unsubscribe = getState().watchForecast(LISBON);
    getState().watchForecast(LISBON);

    unsubscribe();
    await jest.advanceTimersByTimeAsync(61 * MINUTE_MS);

    expect(network.requests).toHaveLength(2);
  });

  it('leaves no timer after the last subscriber', () => {
    const unsubscribe = createFixture().getState().watchForecast(LISBON);

    unsubscribe();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('keeps reporting a failure while the retry is pending', async () => {
    const { network, getState } = createFixture();
    network.behaviors.weather = 'no-response';

    getState().watchForecast(LISBON);
    await jest.advanceTimersByTimeAsync(FORECAST_CHECK_INTERVAL_MS + 1000);

    expect(getState().hasFailedByKey[LISBON_KEY]).toBe(true);
  });

  it('skips the locations that were left during rapid changes', async () => {
    const { network, getState } = createFixture();
    network.latencyMs = 1000;

    for (const location of [LISBON, LONDON, NEW_YORK]) {
      const unsubscribe = getState().watchForecast(location);
      await jest.advanceTimersByTimeAsync(100);
      unsubscribe();
    }
    getState().watchForecast(OIA);
    await jest.advanceTimersByTimeAsync(5000);

    expect(Object.keys(getState().forecastsByKey)).toEqual([OIA, LISBON].map(getLocationKey));
  });

  it.each([-72, -2, 2])('refreshes after the clock is changed by %d h', async (changeHours) => {
    const { network, getState } = createFixture();
    getState().watchForecast(LISBON);
    await jest.advanceTimersByTimeAsync(0);

    jest.setSystemTime(Date.now() + changeHours * HOUR_MS);
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(network.requests).toHaveLength(2);
  });
});

describe('watchForecast after a rate limit', () => {
  async function createRateLimitedFixture() {
    const fixture = createFixture();
    fixture.network.behaviors.weather = FAILURE_RESPONSES.rateLimit;
    const unsubscribe = fixture.getState().watchForecast(LISBON);
    await jest.advanceTimersByTimeAsync(0);
    return { ...fixture, unsubscribe };
  }

  it('doubles the pause between requests from 1 to at most 30 minutes', async () => {
    const { network } = await createRateLimitedFixture();
    const retryMinutes = [];

    for (const minute of range(1, 100)) {
      const previousCount = network.requests.length;
      await jest.advanceTimersByTimeAsync(MINUTE_MS);
      if (network.requests.length > previousCount) retryMinutes.push(minute);
    }

    expect(retryMinutes).toEqual([1, 3, 7, 15, 31, 61, 91]);
  });

  it('reports the failure to a new subscriber without a request', async () => {
    const { network, getState, unsubscribe } = await createRateLimitedFixture();
    unsubscribe();

    getState().watchForecast(LISBON);
    await jest.advanceTimersByTimeAsync(0);

    expect(getState().hasFailedByKey[LISBON_KEY]).toBe(true);
    expect(network.requests).toHaveLength(1);
  });

  it('does not delay a refresh that the user requests', async () => {
    const { network, getState } = await createRateLimitedFixture();
    network.behaviors.weather = 'ok';

    expect(await getState().fetchForecasts([LISBON])).toBe(true);
  });

  it('ends the pause when the clock is set back', async () => {
    const { network } = await createRateLimitedFixture();

    jest.setSystemTime(Date.now() - HOUR_MS);
    await jest.advanceTimersByTimeAsync(FORECAST_CHECK_INTERVAL_MS);

    expect(network.requests).toHaveLength(2);
  });
});

describe('watchForecast after a Retry-After of one hour', () => {
  async function exceedQuota({ fetch, getState }) {
    fetch.mockResolvedValueOnce(new Response(null, { status: 429, headers: { 'Retry-After': '3600' } }));
    await getState().fetchForecasts([LISBON]);
  }

  it.each([
    [59, 0],
    [60, 1],
  ])('has, after %d minutes, a retry count of %d', async (elapsedMinutes, expectedCount) => {
    const fixture = createFixture();
    await exceedQuota(fixture);

    fixture.getState().watchForecast(LISBON);
    await jest.advanceTimersByTimeAsync(elapsedMinutes * MINUTE_MS);

    expect(fixture.network.requests).toHaveLength(expectedCount);
  });

  it('does not request another location', async () => {
    const fixture = createFixture();
    await exceedQuota(fixture);

    fixture.getState().watchForecast(LONDON);
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.network.requests).toEqual([]);
  });

  it('reports no failure for another location whose forecast is fresh', async () => {
    const fixture = createFixture();
    await fixture.getState().fetchForecasts([LONDON]);
    await exceedQuota(fixture);

    fixture.getState().watchForecast(LONDON);

    expect(fixture.getState().hasFailedByKey[getLocationKey(LONDON)]).toBe(false);
  });

  it('resumes once a refresh by the user has succeeded', async () => {
    const fixture = createFixture();
    await exceedQuota(fixture);
    await fixture.getState().fetchForecasts([LISBON]);

    fixture.getState().watchForecast(LONDON);
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.listRequestedLatitudes()).toContain('51.50');
  });
});
