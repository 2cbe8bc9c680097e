import { getTrueHeadingDeg, unwrapHeading } from '../headingSample';

describe('getTrueHeadingDeg', () => {
  it.each([
    [-3, 357],
    [-0.5, 359.5],
    [-1.5, 358.5],
    [362, 2],
  ])('normalises %d° to %d°', (trueHeadingDeg, expectedDeg) => {
    expect(getTrueHeadingDeg({ trueHeadingDeg, accuracyLevel: 3 })).toBe(expectedDeg);
  });

  it('treats exactly −1 as unknown', () => {
    expect(getTrueHeadingDeg({ trueHeadingDeg: -1, accuracyLevel: 3 })).toBeNull();
  });
});

describe('unwrapHeading', () => {
  it.each([
    [17.4, 358.7, -1.3],
    [-1.3, 17.4, 17.4],
    [710, 10, 730],
  ])('continues from %d° to the heading %d° as %d°', (previousDeg, headingDeg, expectedDeg) => {
    expect(unwrapHeading(previousDeg, headingDeg)).toBeCloseTo(expectedDeg);
  });
});
