import mapValues from 'lodash/mapValues';
import range from 'lodash/range';

import type { Coordinates, ZonedCoordinates } from '@/domain/location/coordinates';
import { addTimeZone } from '@/domain/location/location';
import { computeSunDay } from '@/domain/solar';
import { getLocalIsoDate, type IsoDate, listIsoDates } from '@/domain/time/isoDate';
import { getUtcOffsetMinutes } from '@/domain/time/timeZone';
import { DAY_MS, HOUR_MS, MINUTE_MS, roundToMinute, SECOND_MS } from '@/domain/time/units';

import { CLEAR_WEATHER, type WeatherPattern } from '../../sample-data/weatherPatterns';

/** As in Open-Meteo, a day without a sunset has a placeholder: its start in polar night, else its end. */
function getDailySunsetMs(location: ZonedCoordinates, isoDate: IsoDate, dayStartMs: number): number {
  const { sunsetMs, polarState } = computeSunDay(location, isoDate);
  if (sunsetMs !== null) return roundToMinute(sunsetMs);
  return polarState === 'polar-night' ? dayStartMs : dayStartMs + DAY_MS;
}

function buildLocationBody(
  coordinates: Coordinates,
  dayCount: number,
  nowMs: number,
  getWeather: WeatherPattern,
): unknown {
  const { timeZone } = addTimeZone(coordinates);
  // As in Open-Meteo, the offset at request time covers the whole response, even across a DST change.
  const utcOffsetMs = getUtcOffsetMinutes(nowMs, timeZone) * MINUTE_MS;
  const todayIsoDate = getLocalIsoDate(nowMs, timeZone);
  const startMs = Date.parse(todayIsoDate) - utcOffsetMs;
  const timestampsMs = range(startMs, startMs + dayCount * DAY_MS, HOUR_MS);
  const hours = timestampsMs.map((timestampMs, hourIndex) => ({
    ...CLEAR_WEATHER,
    ...getWeather({
      coordinates,
      timestampMs,
      dayIndex: Math.floor(hourIndex / 24),
      localHour: hourIndex % 24,
    }),
  }));

  return {
    ...coordinates,
    timezone: timeZone,
    utc_offset_seconds: utcOffsetMs / SECOND_MS,
    hourly_units: { time: 'unixtime', visibility: 'm' },
    hourly: {
      time: timestampsMs.map((timestampMs) => timestampMs / SECOND_MS),
      ...mapValues(CLEAR_WEATHER, (_, variable: keyof typeof CLEAR_WEATHER) =>
        hours.map((hour) => hour[variable]),
      ),
    },
    daily: {
      time: range(dayCount).map((dayIndex) => (startMs + dayIndex * DAY_MS) / SECOND_MS),
      sunset: listIsoDates(todayIsoDate, dayCount).map(
        (isoDate, dayIndex) =>
          getDailySunsetMs({ ...coordinates, timeZone }, isoDate, startMs + dayIndex * DAY_MS) / SECOND_MS,
      ),
      uv_index_max: range(dayCount).map((dayIndex) =>
        Math.max(...hours.slice(dayIndex * 24, (dayIndex + 1) * 24).map((hour) => hour.uv_index ?? 0)),
      ),
    },
  };
}

/** Returns the body of Open-Meteo's `/v1/forecast`: an object for one location and an array for several. */
export function buildForecastBody(
  query: URLSearchParams,
  nowMs: number,
  getWeather: WeatherPattern,
): unknown {
  const latitudes = query.get('latitude')?.split(',') ?? [];
  const longitudes = query.get('longitude')?.split(',') ?? [];
  const bodies = latitudes.map((latitude, index) => {
    const coordinates = { latitude: Number(latitude), longitude: Number(longitudes[index]) };
    return buildLocationBody(coordinates, Number(query.get('forecast_days')), nowMs, getWeather);
  });
  return bodies.length === 1 ? bodies[0] : bodies;
}
