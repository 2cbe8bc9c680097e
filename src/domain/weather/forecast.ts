import { z } from 'zod';

import { HOUR_MS } from '../time/units';

/** Today included. Seven days must remain in a cache that is 48 hours old. */
export const FORECAST_DAY_COUNT = 10;

/** Null means that the model has no value; it never means zero. */
const measurementSchema = z.number().nullable();

const weatherSampleSchema = z.object({
  timestampMs: z.number(),
  cloudTotalPercent: measurementSchema,
  cloudLowPercent: measurementSchema,
  cloudMidPercent: measurementSchema,
  cloudHighPercent: measurementSchema,
  humidityPercent: measurementSchema,
  visibilityMeters: measurementSchema,
  temperatureCelsius: measurementSchema,
  windSpeedKmh: measurementSchema,
  /** Covers the hour that ends at `timestampMs`. */
  uvIndex: measurementSchema,
  /** Covers the hour that ends at `timestampMs`. */
  precipitationProbabilityPercent: measurementSchema,
});

export const forecastSchema = z.object({
  timeZone: z.string(),
  fetchedAtMs: z.number(),
  /** One sample an hour, in time order. */
  hourly: z.array(weatherSampleSchema),
  daily: z.array(z.object({ isoDate: z.string(), uvIndexMax: measurementSchema })),
});

export type WeatherSample = z.infer<typeof weatherSampleSchema>;
export type Forecast = z.infer<typeof forecastSchema>;

/** A `stale` forecast is refreshed when possible and shown meanwhile; an `expired` one is not shown. */
export type ForecastFreshness = 'fresh' | 'stale' | 'expired';

const STALE_AGE_MS = HOUR_MS;
const EXPIRED_AGE_MS = 48 * HOUR_MS;

export function getForecastFreshness(forecast: Forecast, nowMs: number): ForecastFreshness {
  // The absolute value keeps a forecast from staying fresh after the phone's clock is set back.
  const ageMs = Math.abs(nowMs - forecast.fetchedAtMs);
  if (ageMs >= EXPIRED_AGE_MS) return 'expired';
  return ageMs > STALE_AGE_MS ? 'stale' : 'fresh';
}
