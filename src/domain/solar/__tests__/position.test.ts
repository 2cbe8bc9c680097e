import * as fc from 'fast-check';

import {
  coordinatesArbitrary,
  PROPERTY_SEED,
  timestampArbitrary,
} from '../../../../test/support/arbitraries';
import {
  computeReferencePosition,
  getAngularSeparationDeg,
  POSITION_TOLERANCE_DEG,
} from '../../../../test/support/referenceSun';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/units';
import { computeSunPosition, sampleSunAltitudes } from '..';

const ORIGIN = { latitude: 0, longitude: 0 };

describe('computeSunPosition', () => {
  it('is within 0.005° of astronomy-engine from 2000 to 2050', () => {
    const property = fc.property(coordinatesArbitrary, timestampArbitrary, (coordinates, timestampMs) => {
      const expected = computeReferencePosition(coordinates, timestampMs);

      expect(getAngularSeparationDeg(computeSunPosition(coordinates, timestampMs), expected)).toBeLessThan(
        POSITION_TOLERANCE_DEG,
      );
    });

    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 3000 });
  });
});

describe('sampleSunAltitudes', () => {
  it('is within 0.005° of astronomy-engine at every sample', () => {
    const property = fc.property(coordinatesArbitrary, timestampArbitrary, (coordinates, startMs) => {
      const errorsDeg = sampleSunAltitudes(coordinates, { startMs, endMs: startMs + DAY_MS }, HOUR_MS).map(
        ({ timestampMs, altitudeDeg }) =>
          Math.abs(altitudeDeg - computeReferencePosition(coordinates, timestampMs).altitudeDeg),
      );

      expect(Math.max(...errorsDeg)).toBeLessThan(POSITION_TOLERANCE_DEG);
    });

    fc.assert(property, { seed: PROPERTY_SEED });
  });

  it('samples each step once, including both ends', () => {
    const samples = sampleSunAltitudes(ORIGIN, { startMs: 0, endMs: DAY_MS }, 5 * MINUTE_MS);

    expect(samples.map((sample) => sample.timestampMs)).toEqual(
      Array.from({ length: 289 }, (_, index) => index * 5 * MINUTE_MS),
    );
  });

  it.each([0, -1, NaN])('rejects a stepMs of %d', (stepMs) => {
    expect(() => sampleSunAltitudes(ORIGIN, { startMs: 0, endMs: DAY_MS }, stepMs)).toThrow(
      `stepMs must be positive, received ${stepMs}`,
    );
  });
});
