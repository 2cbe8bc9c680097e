import { getOutlookDay, listOutlookDays } from '@/domain/scoring/outlook';
import { computeSkyScore } from '@/domain/scoring/skyScore';
import { computeSunDay, findEventMs, mergeSunDay } from '@/domain/solar';
import { formatClockTime } from '@/domain/time/formatClockTime';
import { listIsoDates } from '@/domain/time/isoDate';
import { createSunriseSunsetOrgService } from '@/services/sun-times/sunriseSunsetOrgService';
import { createOpenMeteoWeatherService } from '@/services/weather/openMeteoWeatherService';

import { describeReference, listReferenceFiles, readReferenceJson } from './referenceFiles';

const CLOCK = { getNowMs: () => 0 };

const FIELDS_BY_VARIABLE = {
  cloud_cover: 'cloudTotalPercent',
  cloud_cover_low: 'cloudLowPercent',
  cloud_cover_mid: 'cloudMidPercent',
  cloud_cover_high: 'cloudHighPercent',
  relative_humidity_2m: 'humidityPercent',
  visibility: 'visibilityMeters',
  uv_index: 'uvIndex',
  precipitation_probability: 'precipitationProbabilityPercent',
  temperature_2m: 'temperatureCelsius',
  wind_speed_10m: 'windSpeedKmh',
};

function createFetch(body) {
  return async () => ({ status: 200, text: async () => JSON.stringify(body) });
}

/** Reads a recording and converts its local time strings to the form that `timeformat=unixtime` gives. */
function readForecastBody(fileName) {
  const body = readReferenceJson(`responses/open-meteo/${fileName}`);
  if (body.hourly_units.time === 'unixtime') return body;

  const toUnixSeconds = (localDateTime) => Date.parse(`${localDateTime}Z`) / 1000 - body.utc_offset_seconds;
  body.hourly.time = body.hourly.time.map(toUnixSeconds);
  body.daily.time = body.daily.time.map((isoDate) => toUnixSeconds(`${isoDate}T00:00`));
  return body;
}

/** Adds the two variables that the adapter requires to a recording that did not request them. */
function addRequiredVariables(body) {
  return {
    ...body,
    hourly_units: { visibility: 'm', ...body.hourly_units },
    hourly: { cloud_cover_low: body.hourly.time.map(() => 0), ...body.hourly },
  };
}

async function mapForecastBody(body) {
  const location = { latitude: body.latitude, longitude: body.longitude, timeZone: body.timezone };
  const [forecast] = await createOpenMeteoWeatherService(createFetch(body), CLOCK).getForecast([location]);
  return { location, forecast, event: 'sunset', remoteByKey: {} };
}

describeReference('recorded Open-Meteo responses', 'responses/open-meteo', () => {
  it.each(listReferenceFiles('responses/open-meteo'))(
    'maps each value of %s, and each null or omitted one to null',
    async (fileName) => {
      const body = addRequiredVariables(readForecastBody(fileName));

      const { forecast } = await mapForecastBody(body);

      const expectedSamples = body.hourly.time.map((unixSeconds, index) => ({
        timestampMs: unixSeconds * 1000,
        ...Object.fromEntries(
          Object.entries(FIELDS_BY_VARIABLE).map(([variable, field]) => [
            field,
            body.hourly[variable]?.[index] ?? null,
          ]),
        ),
      }));
      expect(forecast.hourly).toEqual(expectedSamples);
    },
  );

  it.each(['forecast-null-tail.json', 'forecast-toronto-dst-change.json'])(
    'rejects %s as recorded, since it has no cloud variables',
    async (fileName) => {
      await expect(mapForecastBody(readForecastBody(fileName))).rejects.toThrow(
        'cloud_cover_low has no value',
      );
    },
  );

  it('scores the three Enschede hours by the formula', async () => {
    const { forecast } = await mapForecastBody(readForecastBody('forecast-enschede-app-variables.json'));

    // High cloud of 1, 48 and 47% adds 2, 30 and 30 points to 50; the humidity takes 15.
    expect(forecast.hourly.map((sample) => computeSkyScore(sample).score)).toEqual([37, 65, 65]);
  });

  it('dates the daily rows of Enschede, which is ahead of UTC', async () => {
    const { forecast } = await mapForecastBody(readForecastBody('forecast-enschede-app-variables.json'));

    expect(forecast.daily).toEqual([
      { isoDate: '2026-10-03', uvIndexMax: 3.3 },
      { isoDate: '2026-10-04', uvIndexMax: 3.2 },
      { isoDate: '2026-10-05', uvIndexMax: 3.35 },
    ]);
  });

  it('scores seven sunsets from the unedited Paris recording', async () => {
    const source = await mapForecastBody(readForecastBody('forecast-paris-unixtime-17-days.json'));

    expect(listOutlookDays(source, '2026-10-13').map(({ status }) => status)).toEqual(
      Array(7).fill('scored'),
    );
  });

  describe('across the Toronto DST change', () => {
    const mapTorontoBody = () =>
      mapForecastBody(addRequiredVariables(readForecastBody('forecast-toronto-dst-change.json')));

    it('has each date once', async () => {
      const { forecast } = await mapTorontoBody();

      expect(forecast.daily.map(({ isoDate }) => isoDate)).toEqual(listIsoDates('2026-03-04', 8));
    });

    it('shows the sunset that the response gives as 18:14 at about 19:14', async () => {
      const { eventMs } = getOutlookDay(await mapTorontoBody(), '2026-03-08');

      expect(formatClockTime(eventMs, { timeZone: 'America/Toronto', uses24HourClock: true })).toMatch(
        /^19:1[3-5]$/,
      );
    });
  });
});

describeReference('recorded sunrise-sunset.org responses', 'responses/sunrise-sunset', () => {
  const COORDINATES_BY_FILE_NAME = {
    'v2-denver-abridged.json': { latitude: 39.74, longitude: -104.99 },
    'v2-polar-night-abridged.json': { latitude: 71.29, longitude: -156.79 },
  };

  async function mapSunTimesFile(fileName) {
    const body = readReferenceJson(`responses/sunrise-sunset/${fileName}`);
    const location = { ...COORDINATES_BY_FILE_NAME[fileName], timeZone: body.tzid };
    const remote = await createSunriseSunsetOrgService(createFetch(body), CLOCK).getSunTimes(
      location,
      body.date,
    );
    return { location, remote, computed: computeSunDay(location, body.date) };
  }

  it.each(listReferenceFiles('responses/sunrise-sunset'))(
    'accepts %s as agreeing with the calculation',
    async (fileName) => {
      const { location, remote, computed } = await mapSunTimesFile(fileName);

      expect(mergeSunDay(location, computed, remote).source).toBe('remote');
    },
  );

  it('maps the six Denver events to within 5 s of the calculation', async () => {
    const { remote, computed } = await mapSunTimesFile('v2-denver-abridged.json');

    const deviationsMs = remote.events.map((event) =>
      Math.abs(event.timestampMs - findEventMs(computed.crossings, event)),
    );

    expect(deviationsMs).toHaveLength(6);
    expect(Math.max(...deviationsMs)).toBeLessThan(5000);
  });
});
