import { formatCountdown, formatDuration, getRoundedDurationMs } from '../formatDuration';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../units';

describe('formatDuration', () => {
  it.each([
    [52, '52 min'],
    [59.6, '1 h'],
    [681, '11 h 21 min'],
  ])('writes %d minutes as %s', (minutes, expectedText) => {
    expect(formatDuration(minutes * MINUTE_MS)).toBe(expectedText);
  });
});

describe('getRoundedDurationMs', () => {
  it('is the difference of the rounded ends', () => {
    expect(getRoundedDurationMs({ startMs: 29 * SECOND_MS, endMs: 31 * SECOND_MS })).toBe(MINUTE_MS);
  });
});

describe('formatCountdown', () => {
  it.each([
    [-5000, '0m 00s'],
    [1, '0m 01s'],
    [736 * SECOND_MS, '12m 16s'],
    [185 * MINUTE_MS, '3h 05m'],
    [52 * HOUR_MS, '2d 04h'],
  ])('writes %d ms as %s', (remainingMs, expectedText) => {
    expect(formatCountdown(remainingMs)).toBe(expectedText);
  });
});
