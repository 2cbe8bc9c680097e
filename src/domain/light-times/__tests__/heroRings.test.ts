import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time/units';
import { getCountdownReading, getDurationReading, getRingRemainingMs } from '../heroRings';

describe('getRingRemainingMs', () => {
  it('drops the seconds, so that the minutes agree with the headline', () => {
    expect(getRingRemainingMs(12 * MINUTE_MS + 46 * SECOND_MS, 0)).toBe(12 * MINUTE_MS);
  });

  it('rounds up to whole seconds in the last minute', () => {
    expect(getRingRemainingMs(44_200, 0)).toBe(45 * SECOND_MS);
  });

  it('is zero after the target', () => {
    expect(getRingRemainingMs(0, MINUTE_MS)).toBe(0);
  });
});

describe('getCountdownReading', () => {
  it.each([
    [45 * SECOND_MS, '45', 'sec', 'in 45 seconds'],
    [MINUTE_MS, '1', 'min', 'in 1 minute'],
    [99 * MINUTE_MS, '99', 'min', 'in 99 minutes'],
    [100 * MINUTE_MS, '1 h', '40 min', 'in 1 hour 40 minutes'],
    [42.5 * DAY_MS, '42', 'days', 'in 42 days'],
  ])('shows %d ms as "%s" over "%s"', (remainingMs, primaryText, secondaryText, spokenText) => {
    expect(getCountdownReading(remainingMs)).toMatchObject({ primaryText, secondaryText, spokenText });
  });

  it.each([
    [0.25, 6],
    [0.5, 2],
    [1, 0],
  ])('fills %d of the ring %d hours before the event', (expectedFraction, remainingHours) => {
    expect(getCountdownReading(remainingHours * HOUR_MS).fraction).toBe(expectedFraction);
  });
});

describe('getDurationReading', () => {
  it('shows the difference of the rounded clock times', () => {
    const period = { startMs: 20 * SECOND_MS, endMs: 10 * MINUTE_MS + 40 * SECOND_MS };

    expect(getDurationReading(period).primaryText).toBe('11');
  });

  it.each([
    [0.25, 15],
    [1, 240],
  ])('fills %d of the ring for %d minutes', (expectedFraction, minutes) => {
    expect(getDurationReading({ startMs: 0, endMs: minutes * MINUTE_MS }).fraction).toBe(expectedFraction);
  });
});
