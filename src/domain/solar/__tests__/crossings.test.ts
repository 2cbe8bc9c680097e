import * as fc from 'fast-check';

import { NORTH_POLE, QUITO } from '../../../../dev/sample-data/locations';
import {
  coordinatesArbitrary,
  PROPERTY_SEED,
  timestampArbitrary,
} from '../../../../test/support/arbitraries';
import { findReferenceCrossings, getCrossingToleranceMs } from '../../../../test/support/referenceSun';
import { DAY_MS } from '../../time/units';
import { ALL_THRESHOLDS_DEG, findAltitudeCrossings, THRESHOLDS_DEG } from '..';

const EQUINOX_DAY = { startMs: Date.UTC(2027, 2, 20, 5), endMs: Date.UTC(2027, 2, 21, 5) };

function expectReferenceCrossings(coordinates, interval) {
  const expectedCrossings = findReferenceCrossings(coordinates, interval, ALL_THRESHOLDS_DEG);

  const crossings = findAltitudeCrossings(coordinates, interval, ALL_THRESHOLDS_DEG);

  expect(crossings).toMatchObject(
    expectedCrossings.map(({ thresholdDeg, direction }) => ({ thresholdDeg, direction })),
  );
  expectedCrossings.forEach(({ timestampMs }, index) => {
    expect(Math.abs(crossings[index].timestampMs - timestampMs)).toBeLessThanOrEqual(
      getCrossingToleranceMs(coordinates, timestampMs),
    );
  });
}

describe('findAltitudeCrossings', () => {
  it('finds the same crossings as astronomy-engine at any latitude', () => {
    const property = fc.property(coordinatesArbitrary, timestampArbitrary, (coordinates, startMs) =>
      expectReferenceCrossings(coordinates, { startMs, endMs: startMs + DAY_MS }),
    );

    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 150 });
  });

  it.each([89.5, 89.9, 89.94, -89.9])(
    'follows the equinox at latitude %d, where the daily and annual motions compete',
    (latitude) => {
      expectReferenceCrossings(
        { latitude, longitude: 40 },
        { startMs: Date.UTC(2027, 2, 16), endMs: Date.UTC(2027, 2, 25) },
      );
    },
  );

  it('gives the same crossings however the interval is split', () => {
    const property = fc.property(coordinatesArbitrary, timestampArbitrary, (coordinates, splitMs) => {
      const findBetween = (startMs, endMs) =>
        findAltitudeCrossings(coordinates, { startMs, endMs }, ALL_THRESHOLDS_DEG);

      expect([...findBetween(splitMs - DAY_MS, splitMs), ...findBetween(splitMs, splitMs + DAY_MS)]).toEqual(
        findBetween(splitMs - DAY_MS, splitMs + DAY_MS),
      );
    });

    fc.assert(property, { seed: PROPERTY_SEED });
  });

  it('finds crossings before 1970, where timestamps are negative', () => {
    expectReferenceCrossings(
      { latitude: 51.5, longitude: -0.12 },
      { startMs: Date.UTC(1965, 5, 1), endMs: Date.UTC(1965, 5, 2) },
    );
  });

  it('reports unsorted and repeated thresholds once each, in time order', () => {
    const crossings = findAltitudeCrossings(QUITO, EQUINOX_DAY, [6, -18, 6, 0]);

    expect(crossings.map((crossing) => crossing.thresholdDeg)).toEqual([-18, 0, 6, 6, 0, -18]);
  });

  it('finds no crossing of a threshold beyond the zenith or nadir', () => {
    expect(findAltitudeCrossings(QUITO, EQUINOX_DAY, [100, -100])).toEqual([]);
  });

  it('finds a sunrise and a sunset on every day of 50 years at the equator', () => {
    const dayCount = 50 * 365;
    const { startMs } = EQUINOX_DAY;

    const crossings = findAltitudeCrossings(QUITO, { startMs, endMs: startMs + dayCount * DAY_MS }, [
      THRESHOLDS_DEG.horizon,
    ]);

    expect(crossings).toHaveLength(2 * dayCount);
  });

  it('finds one sunrise and one sunset a year at the pole', () => {
    const year = { startMs: Date.UTC(2027, 0, 1), endMs: Date.UTC(2028, 0, 1) };

    const crossings = findAltitudeCrossings(NORTH_POLE, year, [THRESHOLDS_DEG.horizon]);

    expect(crossings.map((crossing) => crossing.direction)).toEqual(['rising', 'setting']);
  });
});
