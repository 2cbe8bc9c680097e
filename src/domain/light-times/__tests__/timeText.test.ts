import { NORTH_POLE } from '../../../../dev/sample-data/locations';
import { createLightDay } from '../../../../test/support/createLightDay';
import { formatDayMonth } from '../timeText';

describe('formatDayMonth', () => {
  it.each([
    ['2027-09-25', '25 Sep'],
    ['2028-03-17', '17 Mar 2028'],
  ])('writes %s as %s on 25 March 2027', (isoDate, expectedText) => {
    const day = createLightDay(NORTH_POLE, '2027-03-25');

    expect(formatDayMonth(Date.parse(`${isoDate}T12:00Z`), day)).toBe(expectedText);
  });
});
