import { describeLight, formatLux } from '../describeLight';
import { estimateLight } from '../lightEstimate';

describe('formatLux', () => {
  it.each([
    [128_000, '130,000 lux'],
    [17_420, '17,000 lux'],
    [29.9, '30 lux'],
    [9.96, '10 lux'],
    [3.41, '3.4 lux'],
    [0.1, '0.10 lux'],
    [0.000161, '0.00016 lux'],
    [0, '0 lux'],
  ])('rounds %d to two significant digits as "%s"', (lux, expectedText) => {
    expect(formatLux(lux)).toBe(expectedText);
  });
});

describe('describeLight', () => {
  it.each([
    [60, 0, /^High sun/],
    [8, 40, /^Low sun/],
    [60, 75, /^Mostly cloudy/],
    [60, 100, /^Overcast/],
    [-2, 0, /living room/],
    [-9, 0, /full moon/],
    [-30, 0, /moon and stars/],
  ])(
    'describes an altitude of %d° under %d percent cloud as %s',
    (altitudeDeg, cloudPercent, expectedText) => {
      expect(describeLight(estimateLight(altitudeDeg, cloudPercent), false)).toMatch(expectedText);
    },
  );

  it('says that the shade of a ridge has less light than the estimate', () => {
    expect(describeLight(estimateLight(8, 0), true)).toMatch(/less in the ridge’s shade/);
  });
});
