import { interpolateNumber } from '../math/interpolation';
import type { Forecast, WeatherSample } from './forecast';

/**
 * Returns the weather at `timestampMs`, or null outside the range of `forecast`. Instantaneous values are
 * interpolated, and are null if either neighbouring hour is. Values that cover an hour are taken from that hour.
 */
export function interpolateWeather(forecast: Forecast, timestampMs: number): WeatherSample | null {
  const nextIndex = forecast.hourly.findIndex((sample) => sample.timestampMs >= timestampMs);
  const previous = forecast.hourly[nextIndex - 1];
  const next = forecast.hourly[nextIndex];
  if (next?.timestampMs === timestampMs) return next;
  if (!previous || !next) return null;

  const fraction = (timestampMs - previous.timestampMs) / (next.timestampMs - previous.timestampMs);
  const interpolateField = (field: keyof WeatherSample): number | null => {
    const start = previous[field];
    const end = next[field];
    return start === null || end === null ? null : interpolateNumber(start, end, fraction);
  };

  return {
    timestampMs,
    cloudTotalPercent: interpolateField('cloudTotalPercent'),
    cloudLowPercent: interpolateField('cloudLowPercent'),
    cloudMidPercent: interpolateField('cloudMidPercent'),
    cloudHighPercent: interpolateField('cloudHighPercent'),
    humidityPercent: interpolateField('humidityPercent'),
    visibilityMeters: interpolateField('visibilityMeters'),
    temperatureCelsius: interpolateField('temperatureCelsius'),
    windSpeedKmh: interpolateField('windSpeedKmh'),
    uvIndex: next.uvIndex,
    precipitationProbabilityPercent: next.precipitationProbabilityPercent,
  };
}
