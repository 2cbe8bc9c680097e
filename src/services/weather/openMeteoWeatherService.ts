import { z } from 'zod';

import { roundCoordinates } from '@/domain/location/coordinates';
import { clampNumber } from '@/domain/math/interpolation';
import { getIsoDateAtOffset } from '@/domain/time/isoDate';
import { SECOND_MS } from '@/domain/time/units';
import { type Forecast, FORECAST_DAY_COUNT } from '@/domain/weather/forecast';

import type { Clock } from '../clock/Clock';
import { type Fetch, fetchJson } from '../http/fetchJson';
import type { WeatherService } from './WeatherService';

const FORECAST_URL = 'https://api.open-meteo.com/v1/forecast';

/** A series that the response omits has no data in any hour. */
const seriesSchema = z.array(z.number().nullable()).default([]);
/** The score and lux formulas are defined for 0–100% only. */
const percentSeriesSchema = seriesSchema.transform((series) =>
  series.map((percent) => (percent === null ? null : clampNumber(percent, 0, 100))),
);

const hourlySeriesSchema = z.object({
  cloud_cover: percentSeriesSchema,
  cloud_cover_low: percentSeriesSchema,
  cloud_cover_mid: percentSeriesSchema,
  cloud_cover_high: percentSeriesSchema,
  relative_humidity_2m: percentSeriesSchema,
  visibility: seriesSchema,
  uv_index: seriesSchema,
  precipitation_probability: percentSeriesSchema,
  temperature_2m: seriesSchema,
  wind_speed_10m: seriesSchema,
});

const locationResponseSchema = z.object({
  timezone: z.string(),
  utc_offset_seconds: z.number(),
  hourly_units: z.object({ visibility: z.literal('m') }),
  // A response without any cloud value gives no score, and must not replace a cached one that does.
  hourly: hourlySeriesSchema
    .extend({ time: z.array(z.number()) })
    .refine(
      (hourly) => hourly.time.some((_, index) => typeof hourly.cloud_cover_low[index] === 'number'),
      'hourly.cloud_cover_low has no value',
    ),
  daily: z
    .object({ time: z.array(z.number()), uv_index_max: seriesSchema })
    .default({ time: [], uv_index_max: [] }),
});

function toForecast(response: z.infer<typeof locationResponseSchema>, fetchedAtMs: number): Forecast {
  const { hourly, daily } = response;
  return {
    timeZone: response.timezone,
    fetchedAtMs,
    hourly: hourly.time.map((unixSeconds, index) => ({
      timestampMs: unixSeconds * SECOND_MS,
      cloudTotalPercent: hourly.cloud_cover[index] ?? null,
      cloudLowPercent: hourly.cloud_cover_low[index] ?? null,
      cloudMidPercent: hourly.cloud_cover_mid[index] ?? null,
      cloudHighPercent: hourly.cloud_cover_high[index] ?? null,
      humidityPercent: hourly.relative_humidity_2m[index] ?? null,
      visibilityMeters: hourly.visibility[index] ?? null,
      temperatureCelsius: hourly.temperature_2m[index] ?? null,
      windSpeedKmh: hourly.wind_speed_10m[index] ?? null,
      uvIndex: hourly.uv_index[index] ?? null,
      precipitationProbabilityPercent: hourly.precipitation_probability[index] ?? null,
    })),
    // The daily `sunset` is not mapped: it holds a placeholder in polar day and night, and `SunDay` is the one source.
    daily: daily.time.map((unixSeconds, index) => ({
      isoDate: getIsoDateAtOffset(unixSeconds * SECOND_MS, response.utc_offset_seconds / 60),
      uvIndexMax: daily.uv_index_max[index] ?? null,
    })),
  };
}

export function createOpenMeteoWeatherService(fetch: Fetch, clock: Clock): WeatherService {
  return {
    async getForecast(locations) {
      const roundedLocations = locations.map(roundCoordinates);
      const query = {
        latitude: roundedLocations.map(({ latitude }) => latitude.toFixed(2)).join(','),
        longitude: roundedLocations.map(({ longitude }) => longitude.toFixed(2)).join(','),
        hourly: Object.keys(hourlySeriesSchema.shape).join(','),
        daily: 'sunset,uv_index_max',
        timezone: 'auto',
        timeformat: 'unixtime',
        forecast_days: String(FORECAST_DAY_COUNT),
      };
      // The body is an object for one location and an array for several.
      const bodySchema = z.preprocess(
        (body) => [body].flat(),
        z.array(locationResponseSchema).length(locations.length),
      );
      const responses = await fetchJson(fetch, FORECAST_URL, query, bodySchema);
      return responses.map((response) => toForecast(response, clock.getNowMs()));
    },
  };
}
