import { sunTimesCache } from '@/data/storage/serviceCaches';
import { resolveSunDay } from '@/domain/solar';
import { listIsoDates } from '@/domain/time/isoDate';
import { REQUEST_TIMEOUT_MS } from '@/services/http/fetchJson';
import { createSunriseSunsetOrgService } from '@/services/sun-times/sunriseSunsetOrgService';

import { LISBON, LONDON, REINE, REYKJAVIK, SVALBARD } from '../../../../dev/sample-data/locations';
import { createClockStandIn } from '../../../../dev/stand-ins/clockStandIn';
import { createNetworkStandIn, FAILURE_BEHAVIORS } from '../../../../dev/stand-ins/network/networkStandIn';
import { createMemoryKeyValueStore } from '../../../../dev/stand-ins/storageStandIn';
import { createSunTimesStore } from '../sunTimesStore';

const ISO_DATE = '2027-10-12';

async function createFixture(keyValueStore = createMemoryKeyValueStore()) {
  const clock = createClockStandIn();
  const network = createNetworkStandIn(clock);
  const sunTimesService = createSunriseSunsetOrgService(network.fetch, clock);
  const { getState } = createSunTimesStore(
    { keyValueStore, sunTimesService },
    await sunTimesCache.readEntries(keyValueStore),
  );
  const getSunDay = (location, isoDate) => resolveSunDay(location, isoDate, getState().remoteByKey);
  return { network, keyValueStore, getSunDay, requestSunTimes: getState().requestSunTimes };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('requestSunTimes', () => {
  it.each([
    ['an ordinary day', LISBON, ISO_DATE],
    ['a white night', REYKJAVIK, '2027-06-21'],
    ['a golden hour that spans noon', REINE, '2027-12-21'],
    ['polar day', SVALBARD, '2027-06-21'],
  ])('accepts the record of %s', async (_title, location, isoDate) => {
    const { requestSunTimes, getSunDay } = await createFixture();

    await requestSunTimes(location, isoDate);

    expect(getSunDay(location, isoDate).source).toBe('remote');
  });

  it.each(Object.entries(FAILURE_BEHAVIORS))(
    'keeps the computed times after "%s"',
    async (_name, behavior) => {
      const { network, requestSunTimes, getSunDay } = await createFixture();
      network.behaviors.sunTimes = behavior;

      await Promise.all([
        requestSunTimes(LISBON, ISO_DATE),
        jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS),
      ]);

      expect(getSunDay(LISBON, ISO_DATE).source).toBe('computed');
    },
  );

  it.each(['1970-01-01T00:00:01+00:00', '2024-06-12T00:00:00-05:00'])(
    'discards the placeholder sunset %s in polar day',
    async (sunset) => {
      const resolute = { latitude: 74.7, longitude: -94.83, timeZone: 'America/Resolute' };
      const { network, keyValueStore, requestSunTimes, getSunDay } = await createFixture();
      network.behaviors.sunTimes = {
        status: 200,
        body: JSON.stringify({ tzid: resolute.timeZone, sunrise: null, sunset }),
      };

      await requestSunTimes(resolute, '2024-06-11');

      expect(getSunDay(resolute, '2024-06-11')).toMatchObject({
        polarState: 'polar-day',
        sunsetMs: null,
        source: 'computed',
      });
      expect(await keyValueStore.getAllKeys()).toEqual([]);
    },
  );

  it('repeats a request that failed', async () => {
    const { network, requestSunTimes, getSunDay } = await createFixture();
    network.isOnline = false;
    await requestSunTimes(LISBON, ISO_DATE);
    network.isOnline = true;

    await requestSunTimes(LISBON, ISO_DATE);

    expect(getSunDay(LISBON, ISO_DATE).source).toBe('remote');
  });

  it('does not repeat a pending request', async () => {
    const { network, requestSunTimes } = await createFixture();

    await Promise.all([requestSunTimes(LISBON, ISO_DATE), requestSunTimes(LISBON, ISO_DATE)]);

    expect(network.requests).toHaveLength(1);
  });

  it('does not request a record that was cached before a restart', async () => {
    const firstRun = await createFixture();
    await firstRun.requestSunTimes(LISBON, ISO_DATE);
    const { network, requestSunTimes } = await createFixture(firstRun.keyValueStore);

    await requestSunTimes(LISBON, ISO_DATE);

    expect(network.requests).toEqual([]);
  });

  it('stores a late response under its own location', async () => {
    const { network, keyValueStore, requestSunTimes } = await createFixture();
    network.latencyMs = 5000;
    requestSunTimes(LISBON, ISO_DATE);
    network.latencyMs = 0;

    await requestSunTimes(LONDON, ISO_DATE);
    await jest.advanceTimersByTimeAsync(5000);

    expect(await sunTimesCache.readEntries(keyValueStore)).toMatchObject({
      '38.72,-9.13,2027-10-12': { timeZone: 'Europe/Lisbon' },
      '51.50,-0.12,2027-10-12': { timeZone: 'Europe/London' },
    });
  });

  it('stores at most 60 records', async () => {
    const { keyValueStore, requestSunTimes } = await createFixture();

    for (const isoDate of listIsoDates(ISO_DATE, 61)) await requestSunTimes(LISBON, isoDate);

    expect(await keyValueStore.getAllKeys()).toHaveLength(60);
  });
});
