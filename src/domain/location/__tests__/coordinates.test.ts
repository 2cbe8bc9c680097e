import { formatCoordinates, getLocationKey } from '../coordinates';

describe('getLocationKey', () => {
  it('rounds to 2 decimals', () => {
    expect(getLocationKey({ latitude: 38.7163, longitude: -9.1315 })).toBe('38.72,-9.13');
  });

  it('gives one key on both sides of zero', () => {
    expect(getLocationKey({ latitude: -0.001, longitude: 0.001 })).toBe('0.00,0.00');
  });
});

describe('formatCoordinates', () => {
  it('writes hemisphere letters instead of signs', () => {
    expect(formatCoordinates({ latitude: -54.8, longitude: -68.303 })).toBe('54.8000° S, 68.3030° W');
  });
});
