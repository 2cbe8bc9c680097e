import * as fc from 'fast-check';

export const PROPERTY_SEED = 20270108;

function createDegreesArbitrary(minimumDeg: number, maximumDeg: number) {
  return fc.integer({ min: minimumDeg * 1e4, max: maximumDeg * 1e4 }).map((scaledDeg) => scaledDeg / 1e4);
}

/** Any point on Earth, with extra weight on the polar regions. */
export const coordinatesArbitrary = fc.record({
  latitude: fc.oneof(
    createDegreesArbitrary(-90, 90),
    createDegreesArbitrary(60, 90),
    createDegreesArbitrary(-90, -60),
  ),
  longitude: createDegreesArbitrary(-180, 180),
});

/** Any instant of 2000–2050. */
export const timestampArbitrary = fc.noBias(
  fc.integer({ min: Date.UTC(2000, 0, 1), max: Date.UTC(2051, 0, 1) }),
);
