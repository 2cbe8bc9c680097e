import * as fc from 'fast-check';

import { LISBON, NORTH_POLE, QUITO, REYKJAVIK, TROMSO } from '../../../../dev/sample-data/locations';
import { coordinatesArbitrary, PROPERTY_SEED } from '../../../../test/support/arbitraries';
import { getPolarSeason } from '../../light-times/polarSeason';
import { addTimeZone } from '../../location/location';
import { computeSunDay, THRESHOLDS_DEG } from '../../solar';
import { listIsoDates } from '../../time/isoDate';
import { getDateAtDayIndex, getDayIndex, getYear } from '../calendarDates';
import { describeYearLight } from '../describeYearLight';
import { computeYearLight } from '../yearLight';
import { buildYearLightPath } from '../yearLightPath';

// Expected times and dates are from astronomy-engine.

const CHATHAM_ISLANDS = { latitude: -44, longitude: -176.58, timeZone: 'Pacific/Chatham' };

function describeYear(location) {
  return describeYearLight(computeYearLight(location, 2027), 2027);
}

describe('computeYearLight', () => {
  it.each([
    [1950, 365],
    [2028, 366],
    [2100, 365],
  ])('gives the year %d its %d days', (year, expectedDayCount) => {
    expect(computeYearLight(LISBON, year)).toHaveLength(expectedDayCount);
  });

  it.each([
    ['before a clock change', LISBON, '2027-10-30', [8 * 60 + 1, 18 * 60 + 39]],
    ['after a clock change', LISBON, '2027-10-31', [7 * 60 + 2, 17 * 60 + 38]],
    ['with a sunset after midnight', REYKJAVIK, '2027-06-21', [2 * 60 + 55, 24 * 60 + 4]],
    ['across the date line', CHATHAM_ISLANDS, '2024-06-12', [8 * 60 + 3, 16 * 60 + 59]],
  ])('gives daylight in clock time %s', (_description, location, isoDate, expectedMinutes) => {
    const day = computeYearLight(location, getYear(isoDate))[getDayIndex(isoDate)];
    const { startHour, endHour } = day.getSpanAbove(THRESHOLDS_DEG.horizon);

    expect([Math.round(startHour * 60), Math.round(endHour * 60)]).toEqual(expectedMinutes);
  });

  it('agrees with the SunDay of the same date on whether the sun crosses the horizon', () => {
    const extentsByPolarState = { none: 'partial', 'polar-day': 'always', 'polar-night': 'never' };
    const property = fc.property(coordinatesArbitrary.map(addTimeZone), fc.nat(364), (location, dayIndex) => {
      const { extent } = computeYearLight(location, 2027)[dayIndex].getSpanAbove(THRESHOLDS_DEG.horizon);

      expect(extent).toBe(
        extentsByPolarState[computeSunDay(location, getDateAtDayIndex(2027, dayIndex)).polarState],
      );
    });
    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 40 });
  });

  it.each([TROMSO, NORTH_POLE])(
    'gives each date the polar season of its SunDay at $latitude°',
    (location) => {
      const expectedSeasons = listIsoDates('2027-01-01', 365).map((isoDate) =>
        getPolarSeason(computeSunDay(location, isoDate)),
      );

      expect(computeYearLight(location, 2027).map((day) => day.polarSeason)).toEqual(expectedSeasons);
    },
  );
});

describe('describeYearLight', () => {
  it('gives the dates of the polar seasons', () => {
    expect(describeYear(TROMSO).polarSeasons.map((season) => season.label)).toEqual([
      'Polar day 18 May – 25 Jul',
      'Polar night 28 Nov – 14 Jan',
    ]);
  });

  it('splits a season across New Year into two segments', () => {
    expect(describeYear(TROMSO).polarSeasons[1].segments).toEqual([
      { startFraction: 0, endFraction: 14 / 365 },
      { startFraction: 331 / 365, endFraction: 1 },
    ]);
  });

  it('gives the dates of the clock changes', () => {
    expect(describeYear(LISBON).clockChanges).toBe('Clocks change on 28 Mar and 31 Oct');
  });

  it('has no season or clock change on the equator', () => {
    expect(describeYear(QUITO)).toMatchObject({ polarSeasons: [], clockChanges: null });
  });
});

describe('buildYearLightPath', () => {
  const createSpan = (startHour, endHour) => ({ extent: 'partial', startHour, endHour });

  it('follows the start hours forward and the end hours backward', () => {
    expect(buildYearLightPath([createSpan(7, 18), createSpan(6.5, 19)])).toBe(
      'M0 7.00L1 6.50L1 19.00L0 18.00Z',
    );
  });

  it('repeats a span that ends after midnight at the top', () => {
    expect(buildYearLightPath([createSpan(3, 25)])).toContain('M0 -21.00L0 1.00Z');
  });

  it('repeats a span that starts before midnight at the bottom', () => {
    expect(buildYearLightPath([createSpan(-1, 22)])).toContain('M0 23.00L0 46.00Z');
  });
});
