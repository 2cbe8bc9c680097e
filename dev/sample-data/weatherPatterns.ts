import { RADIANS_PER_DEGREE } from '@/domain/math/angles';
import { computeSunPosition, type Coordinates } from '@/domain/solar';
import { HOUR_MS } from '@/domain/time/units';

/** One hour of weather, with Open-Meteo's variable names. */
export const CLEAR_WEATHER = {
  cloud_cover: 0,
  cloud_cover_low: 0,
  cloud_cover_mid: 0,
  cloud_cover_high: 0,
  relative_humidity_2m: 55,
  visibility: 30_000,
  uv_index: 0,
  precipitation_probability: 0,
  temperature_2m: 18,
  wind_speed_10m: 9,
};

type HourlyWeather = Partial<Record<keyof typeof CLEAR_WEATHER, number | null>>;

interface ForecastHour {
  coordinates: Coordinates;
  timestampMs: number;
  /** 0 is the day of the request. */
  dayIndex: number;
  localHour: number;
}

/** Returns the values of one hour that differ from `CLEAR_WEATHER`. */
export type WeatherPattern = (hour: ForecastHour) => HourlyWeather;

const FIRST_SKY = { low: 10, mid: 15, high: 25, humidity: 62, visibility: 24_000 };

/** Successive evenings in Lisbon. Together they reach every score label. */
const DAILY_SKIES = [
  FIRST_SKY,
  { low: 0, mid: 12, high: 30, humidity: 48, visibility: 42_000 },
  { low: 20, mid: 30, high: 34, humidity: 70, visibility: 18_000 },
  { low: 62, mid: 70, high: 30, humidity: 80, visibility: 4200 },
  { low: 35, mid: 8, high: 0, humidity: 78, visibility: 11_000 },
  { low: 32, mid: 20, high: 33, humidity: 58, visibility: 28_000 },
  { low: 30, mid: 22, high: 20, humidity: 89, visibility: 9000 },
];

/** A deterministic forecast that differs by day, between morning and evening, and by location. */
export function getVariedWeather({
  coordinates,
  timestampMs,
  dayIndex,
  localHour,
}: ForecastHour): HourlyWeather {
  const locationShift = Math.round(Math.abs(coordinates.latitude - 38.72) * 100);
  const morningShift = localHour < 12 ? 5 : 0;
  const sky = DAILY_SKIES[(dayIndex + locationShift + morningShift) % DAILY_SKIES.length] ?? FIRST_SKY;
  const clearShare = (1 - sky.low / 100) * (1 - sky.mid / 100) * (1 - sky.high / 100);
  // The UV index is the mean of the preceding hour.
  const { altitudeDeg } = computeSunPosition(coordinates, timestampMs - HOUR_MS / 2);
  const sinAltitude = Math.sin(altitudeDeg * RADIANS_PER_DEGREE);

  return {
    cloud_cover: Math.round(100 * (1 - clearShare)),
    cloud_cover_low: sky.low,
    cloud_cover_mid: sky.mid,
    cloud_cover_high: sky.high,
    relative_humidity_2m: sky.humidity,
    visibility: sky.visibility,
    uv_index: Math.round(120 * Math.max(0, sinAltitude) ** 2.4 * (1 - sky.low / 150)) / 10,
    precipitation_probability: Math.round((sky.low * sky.mid) / 60),
    temperature_2m: Math.round(28 - coordinates.latitude ** 2 / 190 + 6 * sinAltitude),
    wind_speed_10m: 8 + Math.round(sky.low / 3),
  };
}

export function getOvercastWeather(hour: ForecastHour): HourlyWeather {
  return { ...getVariedWeather(hour), cloud_cover: 96, cloud_cover_low: 90, precipitation_probability: 55 };
}

export function getVividWeather(hour: ForecastHour): HourlyWeather {
  return {
    ...getVariedWeather(hour),
    cloud_cover: 37,
    cloud_cover_low: 0,
    cloud_cover_mid: 12,
    cloud_cover_high: 28,
    relative_humidity_2m: 48,
    visibility: 42_000,
    precipitation_probability: 0,
  };
}

/** Has no humidity, UV index or chance of rain, and no cloud from the sixth day on. */
export function getIncompleteWeather(hour: ForecastHour): HourlyWeather {
  return {
    ...getVariedWeather(hour),
    relative_humidity_2m: null,
    uv_index: null,
    precipitation_probability: null,
    ...(hour.dayIndex >= 5 && {
      cloud_cover: null,
      cloud_cover_low: null,
      cloud_cover_mid: null,
      cloud_cover_high: null,
    }),
  };
}
