import { z } from 'zod';

import { roundCoordinates } from '@/domain/location/coordinates';
import { type RemoteSunEvent, SUN_EVENTS, type SunEvent } from '@/domain/solar';

import type { Clock } from '../clock/Clock';
import { type Fetch, fetchJson } from '../http/fetchJson';
import type { SunTimesService } from './SunTimesService';

const SUN_TIMES_URL = 'https://api.sunrise-sunset.org/v2';

/** Null when the event does not occur; undefined when the response omits the field. */
const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => Date.parse(text))
  .nullable();
const optionalInstantSchema = instantSchema.optional();
const periodSchema = z.object({ begin: optionalInstantSchema, end: optionalInstantSchema }).nullish();

const responseSchema = z.object({
  tzid: z.string(),
  sunrise: instantSchema,
  sunset: instantSchema,
  solar_noon: optionalInstantSchema,
  civil_twilight_begin: optionalInstantSchema,
  civil_twilight_end: optionalInstantSchema,
  nautical_twilight_begin: optionalInstantSchema,
  nautical_twilight_end: optionalInstantSchema,
  astronomical_twilight_begin: optionalInstantSchema,
  astronomical_twilight_end: optionalInstantSchema,
  golden_hour: z.object({ morning: periodSchema, evening: periodSchema }).nullish(),
});

type SunTimesResponse = z.infer<typeof responseSchema>;

/**
 * Returns whether the day has a separate morning and evening golden hour. Where golden hour spans noon or
 * midnight, the provider does not document `golden_hour`, so its values may not be threshold crossings.
 */
function hasTwoGoldenHours(response: SunTimesResponse): boolean {
  const { morning, evening } = response.golden_hour ?? {};
  if (!morning?.begin || !morning.end || !evening?.begin || !evening.end) return false;
  const maySpanNoon = response.sunrise === null || morning.end >= evening.begin;
  const maySpanMidnight = response.civil_twilight_begin === null || response.civil_twilight_end === null;
  return !maySpanNoon && !maySpanMidnight;
}

function listEvents(response: SunTimesResponse): RemoteSunEvent[] {
  const goldenHour = hasTwoGoldenHours(response) ? response.golden_hour : undefined;
  const timestampsByEvent: [SunEvent, number | null | undefined][] = [
    [SUN_EVENTS.astronomicalDawn, response.astronomical_twilight_begin],
    [SUN_EVENTS.nauticalDawn, response.nautical_twilight_begin],
    [SUN_EVENTS.civilDawn, response.civil_twilight_begin],
    [SUN_EVENTS.morningGoldenStart, goldenHour?.morning?.begin],
    [SUN_EVENTS.sunrise, response.sunrise],
    [SUN_EVENTS.morningGoldenEnd, goldenHour?.morning?.end],
    [SUN_EVENTS.eveningGoldenStart, goldenHour?.evening?.begin],
    [SUN_EVENTS.sunset, response.sunset],
    [SUN_EVENTS.eveningGoldenEnd, goldenHour?.evening?.end],
    [SUN_EVENTS.civilDusk, response.civil_twilight_end],
    [SUN_EVENTS.nauticalDusk, response.nautical_twilight_end],
    [SUN_EVENTS.astronomicalDusk, response.astronomical_twilight_end],
  ];
  return timestampsByEvent.flatMap(([event, timestampMs]) =>
    timestampMs === undefined ? [] : [{ ...event, timestampMs }],
  );
}

export function createSunriseSunsetOrgService(fetch: Fetch, clock: Clock): SunTimesService {
  return {
    async getSunTimes(coordinates, isoDate) {
      const { latitude, longitude } = roundCoordinates(coordinates);
      const query = { lat: latitude.toFixed(2), lng: longitude.toFixed(2), date: isoDate };
      const response = await fetchJson(fetch, SUN_TIMES_URL, query, responseSchema);
      return {
        timeZone: response.tzid,
        solarNoonMs: response.solar_noon ?? null,
        events: listEvents(response),
        fetchedAtMs: clock.getNowMs(),
      };
    },
  };
}
