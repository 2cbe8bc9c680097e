import { createAltitudeReadout, formatShadowLength } from '../altitudeReadout';

describe('formatShadowLength', () => {
  it.each([
    [90, '0.0× height'],
    [45, '1.0× height'],
    [30, '1.7× height'],
    [3.3, '17× height'],
    [0.1, 'Over 99×'],
    [0, 'None'],
    [-5, 'None'],
  ])('formats the shadow at an altitude of %d° as "%s"', (altitudeDeg, expectedText) => {
    expect(formatShadowLength(altitudeDeg)).toBe(expectedText);
  });
});

describe('createAltitudeReadout with a 10° western ridge', () => {
  const spot = { latitude: 46.59, longitude: 7.91, eastRidgeDeg: null, westRidgeDeg: 10 };
  const getShadow = (isoTime: string) =>
    createAltitudeReadout(spot, Date.parse(`2027-10-15T${isoTime}+02:00`), spot).shadow;

  it('gives a shadow length until the sun meets the ridge', () => {
    expect(getShadow('17:34')).toMatch(/× height/);
  });

  it('reports shade once the sun is behind the ridge', () => {
    expect(getShadow('17:38')).toBe('In shade');
  });

  it('ignores the ridge in the morning', () => {
    expect(getShadow('08:15')).toMatch(/× height/);
  });
});
