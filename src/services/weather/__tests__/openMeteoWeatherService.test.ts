import merge from 'lodash/merge';

import { LISBON, LISBON_EVENING, NEW_YORK } from '../../../../dev/sample-data/locations';
import { createNetworkStandIn } from '../../../../dev/stand-ins/network/networkStandIn';
import { createOpenMeteoWeatherService } from '../openMeteoWeatherService';

const ONE_HOUR_BODY = {
  timezone: 'Asia/Kolkata',
  utc_offset_seconds: 19_800,
  hourly_units: { visibility: 'm' },
  hourly: {
    time: [Date.parse('2027-10-12T18:00:00+05:30') / 1000],
    cloud_cover: [55],
    cloud_cover_low: [10],
    cloud_cover_mid: [35],
    cloud_cover_high: [20],
    relative_humidity_2m: [62],
    visibility: [24_000],
    uv_index: [1.2],
    precipitation_probability: [5],
    temperature_2m: [21.5],
    wind_speed_10m: [11],
  },
  daily: { time: [Date.parse('2027-10-12T00:00:00+05:30') / 1000], uv_index_max: [7.4] },
};

function createService(bodyOverrides) {
  const clock = { getNowMs: () => Date.parse(LISBON_EVENING) };
  const network = createNetworkStandIn(clock);
  if (bodyOverrides)
    network.behaviors.weather = {
      status: 200,
      body: JSON.stringify(merge({}, ONE_HOUR_BODY, bodyOverrides)),
    };
  return { network, ...createOpenMeteoWeatherService(network.fetch, clock) };
}

describe('Open-Meteo request', () => {
  it('has the documented parameters, 2-decimal coordinates and no unit parameter', async () => {
    const { network, getForecast } = createService();

    await getForecast([LISBON]);

    const [{ url }] = network.requests;
    expect(url.origin + url.pathname).toBe('https://api.open-meteo.com/v1/forecast');
    expect(Object.fromEntries(url.searchParams)).toEqual({
      latitude: '38.72',
      longitude: '-9.13',
      hourly:
        'cloud_cover,cloud_cover_low,cloud_cover_mid,cloud_cover_high,relative_humidity_2m,visibility,uv_index,precipitation_probability,temperature_2m,wind_speed_10m',
      daily: 'sunset,uv_index_max',
      timezone: 'auto',
      timeformat: 'unixtime',
      forecast_days: '10',
    });
  });

  it('joins several locations in one request', async () => {
    const { network, getForecast } = createService();

    await getForecast([LISBON, { latitude: 51.4779, longitude: -0.0015 }]);

    expect(network.requests.map(({ url }) => Object.fromEntries(url.searchParams))).toMatchObject([
      { latitude: '38.72,51.48', longitude: '-9.13,0.00' },
    ]);
  });
});

describe('Open-Meteo response', () => {
  it('maps every variable', async () => {
    expect(await createService({}).getForecast([LISBON])).toEqual([
      {
        timeZone: 'Asia/Kolkata',
        fetchedAtMs: Date.parse(LISBON_EVENING),
        hourly: [
          {
            timestampMs: Date.parse('2027-10-12T12:30:00Z'),
            cloudTotalPercent: 55,
            cloudLowPercent: 10,
            cloudMidPercent: 35,
            cloudHighPercent: 20,
            humidityPercent: 62,
            visibilityMeters: 24_000,
            uvIndex: 1.2,
            precipitationProbabilityPercent: 5,
            temperatureCelsius: 21.5,
            windSpeedKmh: 11,
          },
        ],
        daily: [{ isoDate: '2027-10-12', uvIndexMax: 7.4 }],
      },
    ]);
  });

  it('keeps the order of several locations', async () => {
    expect(await createService().getForecast([NEW_YORK, LISBON])).toMatchObject([
      { timeZone: 'America/New_York' },
      { timeZone: 'Europe/Lisbon' },
    ]);
  });

  it('keeps a null value as null', async () => {
    const { getForecast } = createService({ hourly: { visibility: [null], cloud_cover_mid: [null] } });

    const [{ hourly }] = await getForecast([LISBON]);

    expect(hourly).toMatchObject([{ visibilityMeters: null, cloudMidPercent: null }]);
  });

  it('clamps percentages to 0–100', async () => {
    const { getForecast } = createService({ hourly: { cloud_cover_low: [101], cloud_cover_mid: [-1] } });

    const [{ hourly }] = await getForecast([LISBON]);

    expect(hourly).toMatchObject([{ cloudLowPercent: 100, cloudMidPercent: 0 }]);
  });

  it.each([
    ['visibility in feet', { hourly_units: { visibility: 'ft' } }],
    ['local time strings', { hourly: { time: ['2027-10-12T18:00'] } }],
    ['no cloud value', { hourly: { cloud_cover_low: [null] } }],
  ])('is rejected with %s', async (_title, bodyOverrides) => {
    await expect(createService(bodyOverrides).getForecast([LISBON])).rejects.toThrow();
  });

  it('is rejected with fewer locations than requested', async () => {
    await expect(createService({}).getForecast([LISBON, NEW_YORK])).rejects.toThrow();
  });
});
