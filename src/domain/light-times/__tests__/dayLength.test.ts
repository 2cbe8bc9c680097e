import { LISBON, REINE } from '../../../../dev/sample-data/locations';
import { computeSunDay } from '../../solar';
import { SECOND_MS } from '../../time/units';
import { computeDayLengthChangeMs, formatDayLength, formatDayLengthChange } from '../dayLength';

describe('formatDayLength', () => {
  it.each([
    ['11 h 21 min', LISBON, '2027-10-12'],
    ['24 h', REINE, '2027-06-21'],
    ['0 h', REINE, '2027-12-21'],
  ])('returns %s', (expectedText, location, isoDate) => {
    expect(formatDayLength(computeSunDay(location, isoDate))).toBe(expectedText);
  });
});

describe('computeDayLengthChangeMs', () => {
  it.each([
    ['an ordinary day', '2027-10-12', -147],
    ['the day of a clock change', '2027-10-31', -135],
  ])('is within 2 s of astronomy-engine on %s', (_description, isoDate, expectedSeconds) => {
    expect(Math.abs(computeDayLengthChangeMs(LISBON, isoDate) / SECOND_MS - expectedSeconds)).toBeLessThan(2);
  });

  it('is zero within polar day', () => {
    expect(computeDayLengthChangeMs(REINE, '2027-06-21')).toBe(0);
  });
});

describe('formatDayLengthChange', () => {
  it.each([
    [-147, '−2 min 27 s'],
    [8, '+8 s'],
    [119.6, '+2 min'],
    [985, '+16 min'],
    [-0.4, 'No change'],
  ])('formats %d s as %s', (changeSeconds, expectedText) => {
    expect(formatDayLengthChange(changeSeconds * SECOND_MS)).toBe(expectedText);
  });
});
