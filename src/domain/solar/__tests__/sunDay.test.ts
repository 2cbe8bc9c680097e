import * as fc from 'fast-check';

import { LISBON, REYKJAVIK, SVALBARD } from '../../../../dev/sample-data/locations';
import {
  coordinatesArbitrary,
  PROPERTY_SEED,
  timestampArbitrary,
} from '../../../../test/support/arbitraries';
import { addTimeZone } from '../../location/location';
import { formatClockRange } from '../../time/formatClockTime';
import { addDays, getLocalIsoDate } from '../../time/isoDate';
import { computeSunDay, findNextEventMs, listLightPeriods, SUN_EVENTS } from '..';

const KUUSAMO = { latitude: 65.96, longitude: 29.19, timeZone: 'Europe/Helsinki' };
const KIRUNA = { latitude: 67.86, longitude: 20.23, timeZone: 'Europe/Stockholm' };

function formatLocalRange(interval, { timeZone }) {
  return formatClockRange(interval, { timeZone, uses24HourClock: true });
}

// Expected clock times are from astronomy-engine.
describe('computeSunDay', () => {
  it.each([
    ['Europe/Moscow', 56, 35, '2020-10-09', '07:00–17:54'],
    ['Pacific/Chatham', -44, -176.58, '2024-06-12', '08:03–16:59'],
    ['America/New_York', 40.71, -74.01, '2024-12-27', '07:19–16:36'],
    ['Atlantic/Reykjavik', 64.15, -21.94, '2014-06-21', '02:55–00:04'],
  ])('finds sunrise and sunset in %s', (timeZone, latitude, longitude, isoDate, expectedRange) => {
    const { sunriseMs, sunsetMs } = computeSunDay({ latitude, longitude, timeZone }, isoDate);

    expect(formatLocalRange({ startMs: sunriseMs, endMs: sunsetMs }, { timeZone })).toBe(expectedRange);
  });

  it.each([
    ['Pacific/Chatham', -44, -176.58],
    ['Pacific/Kiritimati', 1.87, -157.43],
    ['America/Adak', 52.9, 172.9],
  ])('keeps solar noon on the requested date across the date line in %s', (timeZone, latitude, longitude) => {
    const { solarNoonMs } = computeSunDay({ latitude, longitude, timeZone }, '2024-06-12');

    expect(getLocalIsoDate(solarNoonMs, timeZone)).toBe('2024-06-12');
  });

  it('assigns a sunset after midnight to the evening before', () => {
    const { sunsetMs } = computeSunDay(REYKJAVIK, '2014-06-21');

    expect(getLocalIsoDate(sunsetMs, REYKJAVIK.timeZone)).toBe('2014-06-22');
  });

  it('reports polar day south of the Arctic Circle, where refraction keeps the sun up', () => {
    expect(computeSunDay(KUUSAMO, '2015-06-16')).toMatchObject({
      polarState: 'polar-day',
      sunriseMs: null,
      sunsetMs: null,
    });
  });

  it('has no daylight in polar night', () => {
    expect(computeSunDay(SVALBARD, '2027-12-21')).toMatchObject({
      polarState: 'polar-night',
      daylight: null,
    });
  });

  it('has one golden hour across noon in polar night', () => {
    const periods = listLightPeriods(KIRUNA, computeSunDay(KIRUNA, '2018-12-18')).filter(
      ({ phase }) => phase === 'golden' || phase === 'blue',
    );

    expect(periods.map((period) => `${period.phase} ${formatLocalRange(period, KIRUNA)}`)).toEqual([
      'blue 08:54–09:33',
      'golden 09:33–13:38',
      'blue 13:38–14:17',
    ]);
  });

  it('starts each day where the previous day ends', () => {
    // Antarctic stations can keep a zone 12 hours from their solar time, where a DST change repeats a day.
    const inhabitedCoordinates = coordinatesArbitrary.filter(({ latitude }) => latitude > -60);
    const property = fc.property(inhabitedCoordinates, timestampArbitrary, (coordinates, timestampMs) => {
      const location = addTimeZone(coordinates);
      const isoDate = getLocalIsoDate(timestampMs, location.timeZone);

      expect(computeSunDay(location, addDays(isoDate, 1)).startMs).toBe(
        computeSunDay(location, isoDate).endMs,
      );
    });

    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 300 });
  });

  it('rejects a date that does not exist', () => {
    expect(() => computeSunDay(LISBON, '2027-02-30')).toThrow(
      'isoDate must be a YYYY-MM-DD date, received 2027-02-30',
    );
  });
});

describe('findNextEventMs', () => {
  it('finds the sunset that ends a polar day', () => {
    const sunsetMs = findNextEventMs(KUUSAMO, SUN_EVENTS.sunset, Date.UTC(2015, 5, 16));

    expect(getLocalIsoDate(sunsetMs, KUUSAMO.timeZone)).toBe('2015-06-30');
  });
});
