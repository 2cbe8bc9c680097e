import * as fc from 'fast-check';

import { LONDON } from '../../../../dev/sample-data/locations';
import {
  coordinatesArbitrary,
  PROPERTY_SEED,
  timestampArbitrary,
} from '../../../../test/support/arbitraries';
import { computeReferencePosition, POSITION_TOLERANCE_DEG } from '../../../../test/support/referenceSun';
import { DAY_MS } from '../../time/units';
import { LIGHT_PHASE_BANDS, listLightPeriods } from '..';

function assertForAnyInterval(checkPeriods) {
  const durationArbitrary = fc.integer({ min: 1, max: 3 * DAY_MS });
  const property = fc.property(
    coordinatesArbitrary,
    timestampArbitrary,
    durationArbitrary,
    (coordinates, startMs, durationMs) => {
      const interval = { startMs, endMs: startMs + durationMs };
      checkPeriods(listLightPeriods(coordinates, interval), interval, coordinates);
    },
  );
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 300 });
}

describe('listLightPeriods', () => {
  it('tiles its interval without a gap or an overlap', () => {
    assertForAnyInterval((periods, interval) => {
      expect([...periods.map((period) => period.startMs), interval.endMs]).toEqual([
        interval.startMs,
        ...periods.map((period) => period.endMs),
      ]);
    });
  });

  it('changes phase from each period to the next', () => {
    assertForAnyInterval((periods) => {
      expect(periods.filter((period, index) => period.phase === periods[index - 1]?.phase)).toEqual([]);
    });
  });

  it('names each period for the altitude that astronomy-engine gives at its midpoint', () => {
    assertForAnyInterval((periods, _interval, coordinates) => {
      for (const { phase, startMs, endMs } of periods) {
        const { altitudeDeg } = computeReferencePosition(coordinates, (startMs + endMs) / 2);
        expect(altitudeDeg).toBeGreaterThan(LIGHT_PHASE_BANDS[phase].lowerDeg - POSITION_TOLERANCE_DEG);
        expect(altitudeDeg).toBeLessThan(LIGHT_PHASE_BANDS[phase].upperDeg + POSITION_TOLERANCE_DEG);
      }
    });
  });

  it('is empty for an empty interval', () => {
    expect(listLightPeriods(LONDON, { startMs: 0, endMs: 0 })).toEqual([]);
  });

  it('has no night in London at the June solstice', () => {
    const periods = listLightPeriods(LONDON, {
      startMs: Date.UTC(2027, 5, 21),
      endMs: Date.UTC(2027, 5, 22),
    });

    expect(periods.map((period) => period.phase)).toEqual([
      'astronomical',
      'nautical',
      'blue',
      'golden',
      'day',
      'golden',
      'blue',
      'nautical',
      'astronomical',
    ]);
  });
});
