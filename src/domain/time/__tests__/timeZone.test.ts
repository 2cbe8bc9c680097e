import * as fc from 'fast-check';
import { IANAZone } from 'luxon';

import { PROPERTY_SEED } from '../../../../test/support/arbitraries';
import { getUtcOffsetMinutes } from '../timeZone';

afterEach(() => jest.restoreAllMocks());

describe('getUtcOffsetMinutes', () => {
  it('agrees with luxon in every zone from 1950 to 2100', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
        fc.integer({ min: Date.parse('1950-01-01'), max: Date.parse('2101-01-01') }),
        (timeZone, timestampMs) =>
          getUtcOffsetMinutes(timestampMs, timeZone) === IANAZone.create(timeZone).offset(timestampMs),
      ),
      { seed: PROPERTY_SEED, numRuns: 1000 },
    );
  });

  it.each([
    ['2027-03-28T00:59:59.999Z', 0],
    ['2027-03-28T01:00:00.000Z', 60],
  ])('changes at the instant of a DST change: %s', (isoInstant, expectedOffsetMinutes) => {
    expect(getUtcOffsetMinutes(Date.parse(isoInstant), 'Europe/London')).toBe(expectedOffsetMinutes);
  });

  it.each([
    ['h12', 'Atlantic/Reykjavik', 0],
    ['h12', 'Pacific/Honolulu', -600],
    ['h12', 'Pacific/Tarawa', 720],
    ['h24', 'Atlantic/Reykjavik', 0],
  ])(
    'reads a platform that imposes the hour cycle %s in %s',
    (hourCycle, timeZone, expectedOffsetMinutes) => {
      const { DateTimeFormat } = Intl;
      jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => ({
        format: new DateTimeFormat(locale, { ...options, hour12: undefined, hourCycle }).format,
      }));

      // The module caches each zone's formatter.
      jest.isolateModules(() => {
        const timeZoneModule = jest.requireActual('../timeZone');

        expect(timeZoneModule.getUtcOffsetMinutes(Date.parse('2027-10-12'), timeZone)).toBe(
          expectedOffsetMinutes,
        );
      });
    },
  );
});
