import { computeExposure, computeExposureValue, formatExposure, formatExposureValue } from '../exposure';

function computeExposureAt(exposureValue: number, aperture: number, iso: number | null) {
  return computeExposure(2.5 * 2 ** exposureValue, { aperture, iso });
}

describe('exposure value', () => {
  it.each([
    [81_920, 'EV 15.0'],
    [17_400, 'EV 12.8'],
    [2.49, 'EV 0.0'],
    [0.3125, 'EV −3.0'],
  ])('of %d lux is "%s"', (lux, expectedText) => {
    expect(formatExposureValue(computeExposureValue(lux))).toBe(expectedText);
  });
});

describe('computeExposure', () => {
  it('follows the sunny 16 rule', () => {
    expect(formatExposure(computeExposureAt(15, 16, null))).toBe('f/16 · 1/125 · ISO 100');
  });

  it('rounds to the nearest full stop', () => {
    expect(computeExposureAt(12.8, 8, null).shutterSpeed).toBe('1/125');
  });

  it('halves the exposure time for each wider aperture stop', () => {
    const shutterSpeeds = [22, 16, 11, 8, 5.6].map(
      (aperture) => computeExposureAt(14.45, aperture, 100).shutterSpeed,
    );

    expect(shutterSpeeds).toEqual(['1/30', '1/60', '1/125', '1/250', '1/500']);
  });

  it('halves the exposure time for each doubling of the ISO', () => {
    expect(computeExposureAt(15, 16, 400).shutterSpeed).toBe('1/500');
  });

  it.each([
    [1, 'f/8 · 30 s · ISO 100'],
    [0, 'f/8 · 30 s · ISO 200'],
    [-5, 'f/8 · 30 s · ISO 6400'],
    [-6, 'Longer than 30 s'],
  ])(
    'raises an automatic ISO only beyond 30 s, up to 6400: EV %d gives "%s"',
    (exposureValue, expectedText) => {
      expect(formatExposure(computeExposureAt(exposureValue, 8, null))).toBe(expectedText);
    },
  );

  it('keeps a chosen ISO beyond 30 s', () => {
    expect(computeExposureAt(0, 8, 100)).toMatchObject({ iso: 100, status: 'too-dark' });
  });

  it('reports a shutter speed faster than 1/8000', () => {
    expect(formatExposure(computeExposureAt(15, 1.4, 100))).toBe('Faster than 1/8000');
  });

  it('needs no tripod at 1/30 s', () => {
    expect(computeExposureAt(11, 8, 100)).toMatchObject({ shutterSpeed: '1/30', status: 'handheld' });
  });

  it('needs a tripod at 1/15 s', () => {
    expect(computeExposureAt(10, 8, 100)).toMatchObject({ shutterSpeed: '1/15', status: 'tripod' });
  });
});
