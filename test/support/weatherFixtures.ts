import range from 'lodash/range';

import { HOUR_MS } from '@/domain/time/units';
import type { Forecast, WeatherSample } from '@/domain/weather/forecast';

/** Without `overrides` the sample scores 76: 50, plus 30 for 40% of mid and high cloud, minus 4 for low cloud. */
export function createWeatherSample(overrides: Partial<WeatherSample> = {}): WeatherSample {
  return {
    timestampMs: 0,
    cloudTotalPercent: 43,
    cloudLowPercent: 10,
    cloudMidPercent: 15,
    cloudHighPercent: 25,
    humidityPercent: 62,
    visibilityMeters: 24_000,
    temperatureCelsius: 20,
    windSpeedKmh: 10,
    uvIndex: 0,
    precipitationProbabilityPercent: 0,
    ...overrides,
  };
}

/** Returns a forecast that was fetched at `isoInstant` and has `hourCount` samples from then on. */
export function createForecast(
  isoInstant: string,
  hourCount: number,
  getOverrides: (hourIndex: number) => Partial<WeatherSample> = () => ({}),
): Forecast {
  const startMs = Date.parse(isoInstant);
  return {
    timeZone: 'UTC',
    fetchedAtMs: startMs,
    hourly: range(hourCount).map((hourIndex) =>
      createWeatherSample({ timestampMs: startMs + hourIndex * HOUR_MS, ...getOverrides(hourIndex) }),
    ),
    daily: [],
  };
}
