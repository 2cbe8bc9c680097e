import { addTimeZone } from '@/domain/location/location';
import { computeSunDay, findEventMs, SUN_EVENTS } from '@/domain/solar';
import { toZonedDateTime } from '@/domain/time/timeZone';

const SUN_STATUSES = { none: 'normal', 'polar-day': 'midnight_sun', 'polar-night': 'polar_night' };

/** Returns the body of sunrise-sunset.org's `/v2`. Its times come from the app's own engine, so it proves no accuracy. */
export function buildSunTimesBody(query: URLSearchParams): unknown {
  const location = addTimeZone({ latitude: Number(query.get('lat')), longitude: Number(query.get('lng')) });
  const sunDay = computeSunDay(location, query.get('date') ?? '');
  const formatInstant = (timestampMs: number | null): string | null =>
    timestampMs === null
      ? null
      : toZonedDateTime(timestampMs, location.timeZone).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ");
  const formatEvent = (eventName: keyof typeof SUN_EVENTS): string | null =>
    formatInstant(findEventMs(sunDay.crossings, SUN_EVENTS[eventName]));

  return {
    date: sunDay.isoDate,
    tzid: location.timeZone,
    sun_status: SUN_STATUSES[sunDay.polarState],
    sunrise: formatEvent('sunrise'),
    sunset: formatEvent('sunset'),
    solar_noon: formatInstant(sunDay.solarNoonMs),
    civil_twilight_begin: formatEvent('civilDawn'),
    civil_twilight_end: formatEvent('civilDusk'),
    nautical_twilight_begin: formatEvent('nauticalDawn'),
    nautical_twilight_end: formatEvent('nauticalDusk'),
    astronomical_twilight_begin: formatEvent('astronomicalDawn'),
    astronomical_twilight_end: formatEvent('astronomicalDusk'),
    golden_hour: {
      morning: { begin: formatEvent('morningGoldenStart'), end: formatEvent('morningGoldenEnd') },
      evening: { begin: formatEvent('eveningGoldenStart'), end: formatEvent('eveningGoldenEnd') },
    },
  };
}
