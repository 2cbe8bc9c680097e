import { computeSunlightLux, computeTwilightLux } from '@/domain/light-intensity/illuminance';

import { describeReference, readReferenceCsv } from './referenceFiles';

const FILE_PATH = 'sun/illuminance.csv';

function readRows(minimumDeg: number, maximumDeg: number) {
  return readReferenceCsv(FILE_PATH).filter(
    ({ altitudeDeg }) => altitudeDeg >= minimumDeg && altitudeDeg <= maximumDeg,
  );
}

describeReference('clear-sky illuminance', FILE_PATH, () => {
  beforeEach(() => expect.hasAssertions());

  it('sunlight equals the tabulated formula to the nearest lux', () => {
    for (const { altitudeDeg, specLux } of readRows(-90, 90)) {
      expect(Math.round(computeSunlightLux(altitudeDeg))).toBe(specLux);
    }
  });

  it('twilight equals the Explanatory Supplement from −18° to +1°', () => {
    for (const { altitudeDeg, explanatorySupplementLux } of readRows(-18, 1)) {
      expect(computeTwilightLux(altitudeDeg) / explanatorySupplementLux).toBeCloseTo(1, 6);
    }
  });

  it('twilight is within one stop of USNO Circular 171 from −12° to +1°', () => {
    for (const { altitudeDeg, circular171Lux } of readRows(-12, 1)) {
      expect(Math.abs(Math.log2(computeTwilightLux(altitudeDeg) / circular171Lux))).toBeLessThan(1);
    }
  });
});
