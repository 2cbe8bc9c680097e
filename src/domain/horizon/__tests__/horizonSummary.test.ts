import * as fc from 'fast-check';

import { REYKJAVIK, TROMSO } from '../../../../dev/sample-data/locations';
import {
  coordinatesArbitrary,
  PROPERTY_SEED,
  timestampArbitrary,
} from '../../../../test/support/arbitraries';
import { addTimeZone } from '../../location/location';
import { computeSunDay, resolveSunDays } from '../../solar';
import { addDays, getLocalIsoDate } from '../../time/isoDate';
import { findLastEventMs, summarizeDate, summarizeToday, SUMMARY_DAY_COUNT } from '../horizonSummary';

function summarizeAt(location, nowMs) {
  const yesterday = addDays(getLocalIsoDate(nowMs, location.timeZone), -1);
  const sunDays = resolveSunDays(location, yesterday, SUMMARY_DAY_COUNT, {});
  return summarizeToday(location, sunDays, findLastEventMs(sunDays, nowMs));
}

describe('summarizeToday', () => {
  it('names an event in the future at any location and time', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, timestampArbitrary, (coordinates, nowMs) => {
        const summary = summarizeAt(addTimeZone(coordinates), nowMs);

        expect(summary.event?.timestampMs ?? summary.nextEventMs).toBeGreaterThan(nowMs);
      }),
      { seed: PROPERTY_SEED, numRuns: 500 },
    );
  });

  it('reports polar night from the last sunset before it', () => {
    const lastSunsetMs = Math.max(...resolveSunDays(TROMSO, '2027-11-20', 15, {}).map((day) => day.sunsetMs));

    expect(summarizeAt(TROMSO, lastSunsetMs + 1)).toMatchObject({
      polarState: 'polar-night',
      nextEventKind: 'sunrise',
    });
  });
});

describe('summarizeDate', () => {
  it('returns the preferred event', () => {
    const summary = summarizeDate(REYKJAVIK, computeSunDay(REYKJAVIK, '2027-06-21'), 'sunrise');

    expect(summary.event.kind).toBe('sunrise');
  });

  it('returns the sunrise on the day that the midnight sun begins', () => {
    const sunDay = resolveSunDays(TROMSO, '2027-05-10', 15, {}).find((day) => day.sunsetMs === null);

    expect(summarizeDate(TROMSO, sunDay, 'sunset').event.kind).toBe('sunrise');
  });
});
