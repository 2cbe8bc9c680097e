import { HOUR_MS } from '../../time/units';
import { getForecastFreshness } from '../forecast';
import { formatFetchTime } from '../formatFetchTime';

describe('getForecastFreshness', () => {
  it.each([
    [1, 'fresh'],
    [1.01, 'stale'],
    [47.99, 'stale'],
    [48, 'expired'],
  ])('treats an age of %d h as %s', (ageHours, expectedFreshness) => {
    expect(getForecastFreshness({ fetchedAtMs: 0 }, ageHours * HOUR_MS)).toBe(expectedFreshness);
  });

  it('treats a forecast as stale after the clock is set back by 2 h', () => {
    expect(getForecastFreshness({ fetchedAtMs: 2 * HOUR_MS }, 0)).toBe('stale');
  });
});

describe('formatFetchTime', () => {
  it.each([
    ['2027-10-12T20:15:00Z', '16:15'],
    ['2027-10-12T02:15:00Z', 'yesterday 22:15'],
    ['2027-10-11T02:15:00Z', 'Sunday 22:15'],
  ])('formats %s as "%s" on 12 October in New York', (isoInstant, expectedText) => {
    const clockFormat = { timeZone: 'America/New_York', uses24HourClock: true };

    expect(formatFetchTime(Date.parse(isoInstant), '2027-10-12', clockFormat)).toBe(expectedText);
  });
});
