import { formatAltitude, formatBearing } from '../bearing';

describe('formatBearing', () => {
  it.each([
    [261, '261° W'],
    [253.4, '253° WSW'],
    [359.7, '0° N'],
    [-3, '357° N'],
  ])('formats %d as %s', (bearingDeg, expected) => {
    expect(formatBearing(bearingDeg)).toBe(expected);
  });
});

describe('formatAltitude', () => {
  it.each([
    [3.26, '3.3°'],
    [-4, '−4.0°'],
    [-0.04, '0.0°'],
  ])('formats %d as %s', (altitudeDeg, expected) => {
    expect(formatAltitude(altitudeDeg)).toBe(expected);
  });
});
