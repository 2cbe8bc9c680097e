import { SUN_EVENTS } from '@/domain/solar';

import { LISBON } from '../../../../dev/sample-data/locations';
import { createNetworkStandIn } from '../../../../dev/stand-ins/network/networkStandIn';
import { createSunriseSunsetOrgService } from '../sunriseSunsetOrgService';

const formatInstant = (isoTime) => isoTime && `2027-10-12T${isoTime}:00+01:00`;
const createPeriod = (beginTime, endTime) => ({
  begin: formatInstant(beginTime),
  end: formatInstant(endTime),
});

const ORDINARY_DAY_BODY = {
  tzid: 'Europe/Lisbon',
  astronomical_twilight_begin: formatInstant('06:14'),
  nautical_twilight_begin: formatInstant('06:45'),
  civil_twilight_begin: formatInstant('07:16'),
  sunrise: formatInstant('07:42'),
  solar_noon: formatInstant('13:23'),
  sunset: formatInstant('19:03'),
  civil_twilight_end: formatInstant('19:30'),
  nautical_twilight_end: formatInstant('20:00'),
  astronomical_twilight_end: formatInstant('20:31'),
  golden_hour: { morning: createPeriod('07:26', '08:18'), evening: createPeriod('18:27', '19:19') },
};

async function requestSunTimes(bodyOverrides = {}) {
  const clock = { getNowMs: () => 0 };
  const network = createNetworkStandIn(clock);
  network.behaviors.sunTimes = {
    status: 200,
    body: JSON.stringify({ ...ORDINARY_DAY_BODY, ...bodyOverrides }),
  };
  const sunTimes = await createSunriseSunsetOrgService(network.fetch, clock).getSunTimes(
    LISBON,
    '2027-10-12',
  );
  return { ...sunTimes, url: network.requests[0].url };
}

describe('sunrise-sunset.org adapter', () => {
  it('requests /v2 with 2-decimal coordinates and an explicit date', async () => {
    const { url } = await requestSunTimes();

    expect(url.href).toBe('https://api.sunrise-sunset.org/v2?lat=38.72&lng=-9.13&date=2027-10-12');
  });

  it('maps the zone and solar noon', async () => {
    expect(await requestSunTimes()).toMatchObject({
      timeZone: 'Europe/Lisbon',
      solarNoonMs: Date.parse('2027-10-12T12:23:00Z'),
    });
  });

  it.each([
    ['astronomicalDawn', '06:14'],
    ['nauticalDawn', '06:45'],
    ['civilDawn', '07:16'],
    ['morningGoldenStart', '07:26'],
    ['sunrise', '07:42'],
    ['morningGoldenEnd', '08:18'],
    ['eveningGoldenStart', '18:27'],
    ['sunset', '19:03'],
    ['eveningGoldenEnd', '19:19'],
    ['civilDusk', '19:30'],
    ['nauticalDusk', '20:00'],
    ['astronomicalDusk', '20:31'],
  ])('maps %s to %s', async (eventName, isoTime) => {
    const { events } = await requestSunTimes();

    expect(events).toContainEqual({
      ...SUN_EVENTS[eventName],
      timestampMs: Date.parse(formatInstant(isoTime)),
    });
  });

  it('lists a null field as an event that does not occur', async () => {
    const { events } = await requestSunTimes({ sunset: null });

    expect(events).toContainEqual({ ...SUN_EVENTS.sunset, timestampMs: null });
  });

  it('does not list an event that the response omits', async () => {
    const { events } = await requestSunTimes({ nautical_twilight_end: undefined });

    expect(events).not.toContainEqual(expect.objectContaining(SUN_EVENTS.nauticalDusk));
  });

  it.each([
    ['is null', { golden_hour: null }],
    [
      'has null ends',
      { golden_hour: { morning: createPeriod('09:33', null), evening: createPeriod(null, '13:38') } },
    ],
    [
      'is split at noon',
      { golden_hour: { morning: createPeriod('09:33', '11:35'), evening: createPeriod('11:35', '13:38') } },
    ],
    ['can span midnight', { civil_twilight_end: null }],
  ])('ignores a golden_hour that %s', async (_title, bodyOverrides) => {
    const { events } = await requestSunTimes(bodyOverrides);

    expect(events.filter(({ thresholdDeg }) => [6, -4].includes(thresholdDeg))).toEqual([]);
  });

  it('rejects a time without an offset', async () => {
    await expect(requestSunTimes({ sunset: '2027-10-12T19:03:00' })).rejects.toThrow();
  });
});
