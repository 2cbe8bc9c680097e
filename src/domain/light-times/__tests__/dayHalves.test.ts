import { TROMSO } from '../../../../dev/sample-data/locations';
import { createLightDay } from '../../../../test/support/createLightDay';
import { describeSunriseAndSunset } from '../dayHalves';

describe('describeSunriseAndSunset', () => {
  it.each([
    ['2027-05-18', /^Sunrise 01:\d\d · No sunset$/],
    ['2027-07-26', /^No sunrise · Sunset 00:\d\d \(\+1 day\)$/],
  ])('names the one event that is absent on %s', (isoDate, expectedPattern) => {
    expect(describeSunriseAndSunset(createLightDay(TROMSO, isoDate))).toMatch(expectedPattern);
  });
});
