import { addSelectableMonths, getDateAtDayIndex, getDayIndex } from '../calendarDates';

describe('addSelectableMonths', () => {
  it.each([
    ['2027-12-15', 1, '2028-01-15'],
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-02-29', -12, '2027-02-28'],
    ['1950-01-31', -1, null],
    ['2100-01-01', 12, null],
  ])('shifts %s by %d months to %s', (isoDate, monthCount, expectedIsoDate) => {
    expect(addSelectableMonths(isoDate, monthCount)).toBe(expectedIsoDate);
  });
});

describe('day indexes', () => {
  it('counts the leap day in both directions', () => {
    expect(getDayIndex('2028-12-31')).toBe(365);
    expect(getDateAtDayIndex(2028, 365)).toBe('2028-12-31');
  });
});
