import { formatDistance, formatSpeed, formatTemperature } from '../formatMeasurement';

describe('formatDistance', () => {
  it.each([
    [42, 'metric', '40 m'],
    [996, 'metric', '1.0 km'],
    [3200, 'metric', '3.2 km'],
    [9960, 'metric', '10 km'],
    [1_240_000, 'metric', '1,240 km'],
    [42, 'imperial', '140 ft'],
    [170, 'imperial', '0.1 mi'],
    [24_000, 'imperial', '15 mi'],
  ])('writes %d m in %s units as %s', (distanceMeters, unitSystem, expectedText) => {
    expect(formatDistance(distanceMeters, unitSystem)).toBe(expectedText);
  });
});

describe('formatTemperature', () => {
  it.each([
    [-0.3, 'metric', '0°C'],
    [-4, 'metric', '−4°C'],
    [20, 'imperial', '68°F'],
  ])('writes %d °C in %s units as %s', (temperatureCelsius, unitSystem, expectedText) => {
    expect(formatTemperature(temperatureCelsius, unitSystem)).toBe(expectedText);
  });
});

describe('formatSpeed', () => {
  it('converts km/h to mph', () => {
    expect(formatSpeed(100, 'imperial')).toBe('62 mph');
  });
});
