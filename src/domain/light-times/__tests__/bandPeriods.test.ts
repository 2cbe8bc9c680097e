import * as fc from 'fast-check';

import { LISBON, NORTH_POLE, REINE } from '../../../../dev/sample-data/locations';
import {
  coordinatesArbitrary,
  PROPERTY_SEED,
  timestampArbitrary,
} from '../../../../test/support/arbitraries';
import { createLightDay } from '../../../../test/support/createLightDay';
import { computeReferencePosition } from '../../../../test/support/referenceSun';
import { addTimeZone } from '../../location/location';
import { getSunTimesKey, LIGHT_PHASE_BANDS, SUN_EVENTS } from '../../solar';
import { getLocalIsoDate } from '../../time/isoDate';
import { findBandPeriod, findHalfDayBandPeriod, getPeriodKind } from '../bandPeriods';

const TOLERANCE_DEG = 0.01;

const searchArbitrary = fc
  .record({
    location: coordinatesArbitrary.map(addTimeZone),
    nowMs: timestampArbitrary,
    band: fc.constantFrom('golden', 'blue', 'nautical', 'astronomical', 'night'),
  })
  .map(({ location, nowMs, band }) => {
    const { timeline } = createLightDay(location, getLocalIsoDate(nowMs, location.timeZone));
    const { lowerDeg, upperDeg } = LIGHT_PHASE_BANDS[band];
    /** Returns the reference altitude's distance from the nearer edge of the band: positive inside, negative outside. */
    const getDepthDeg = (timestampMs) => {
      const { altitudeDeg } = computeReferencePosition(location, timestampMs);
      return Math.min(altitudeDeg - lowerDeg, upperDeg - altitudeDeg);
    };
    return { location, nowMs, period: findBandPeriod(timeline, band, nowMs), getDepthDeg };
  });

function assertForAnySearch(checkSearch) {
  fc.assert(fc.property(searchArbitrary, checkSearch), { seed: PROPERTY_SEED, numRuns: 200 });
}

describe('findBandPeriod', () => {
  it('starts and ends on an edge of the band at any latitude', () => {
    assertForAnySearch(({ period, getDepthDeg }) => {
      expect(Math.abs(getDepthDeg(period.startMs))).toBeLessThan(TOLERANCE_DEG);
      expect(Math.abs(getDepthDeg(period.endMs))).toBeLessThan(TOLERANCE_DEG);
    });
  });

  it('has the sun inside the band at its midpoint', () => {
    assertForAnySearch(({ period, getDepthDeg }) => {
      expect(getDepthDeg((period.startMs + period.endMs) / 2)).toBeGreaterThan(-TOLERANCE_DEG);
    });
  });

  it('is in progress exactly when the sun is inside the band', () => {
    assertForAnySearch(({ nowMs, period, getDepthDeg }) => {
      fc.pre(Math.abs(getDepthDeg(nowMs)) > TOLERANCE_DEG);

      expect(period.startMs <= nowMs && nowMs < period.endMs).toBe(getDepthDeg(nowMs) > 0);
    });
  });

  it('returns the next period from the instant at which one ends', () => {
    const { timeline, sunDay } = createLightDay(LISBON, '2027-10-12');
    const morning = findBandPeriod(timeline, 'golden', sunDay.startMs);

    expect(getPeriodKind(findBandPeriod(timeline, 'golden', morning.endMs))).toBe('evening');
  });

  it('ends blue hour and civil twilight at the same remote time', () => {
    const remoteDuskMs = Date.parse('2027-10-12T19:31:00+01:00');
    const events = [{ ...SUN_EVENTS.civilDusk, timestampMs: remoteDuskMs }];
    const remote = { timeZone: LISBON.timeZone, solarNoonMs: null, events, fetchedAtMs: 0 };
    const { timeline, sunDay } = createLightDay(LISBON, '2027-10-12', {
      remoteByKey: { [getSunTimesKey(LISBON, '2027-10-12')]: remote },
    });

    expect(findBandPeriod(timeline, 'blue', sunDay.solarNoonMs).endMs).toBe(remoteDuskMs);
    expect(findBandPeriod(timeline, 'civil', sunDay.solarNoonMs).endMs).toBe(remoteDuskMs);
  });
});

describe('findHalfDayBandPeriod', () => {
  it('gives the evening and the next morning the same golden hour when it spans midnight', () => {
    const day = createLightDay(REINE, '2027-06-21');

    const evening = findHalfDayBandPeriod(day, 'golden', 'evening');

    expect(evening.period.endMs).toBeGreaterThan(day.sunDay.endMs);
    expect(findHalfDayBandPeriod(createLightDay(REINE, '2027-06-22'), 'golden', 'morning')).toEqual(evening);
  });

  it('reports a band that does not occur', () => {
    expect(findHalfDayBandPeriod(createLightDay(REINE, '2027-06-21'), 'blue', 'evening').occurs).toBe(false);
  });
});

describe('getPeriodKind', () => {
  it.each([
    ['morning', LISBON, '2027-10-12', 'morning'],
    ['evening', LISBON, '2027-10-12', 'evening'],
    ['midday', REINE, '2027-12-21', 'evening'],
    ['overnight', REINE, '2027-06-21', 'evening'],
    ['multi-day', NORTH_POLE, '2027-03-25', 'evening'],
  ])('identifies a golden hour of kind %s', (expectedKind, location, isoDate, half) => {
    const { period } = findHalfDayBandPeriod(createLightDay(location, isoDate), 'golden', half);

    expect(getPeriodKind(period)).toBe(expectedKind);
  });
});
