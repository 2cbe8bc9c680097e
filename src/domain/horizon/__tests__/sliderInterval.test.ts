import { LISBON, REYKJAVIK } from '../../../../dev/sample-data/locations';
import { computeSunDay } from '../../solar';
import { getSliderInterval } from '../sliderInterval';

describe('getSliderInterval', () => {
  it('runs from 00:00 to 23:59 local time, also across a DST change', () => {
    expect(getSliderInterval(computeSunDay(LISBON, '2027-10-31'), LISBON.timeZone)).toEqual({
      startMs: Date.parse('2027-10-31T00:00:00+01:00'),
      endMs: Date.parse('2027-10-31T23:59:00+00:00'),
    });
  });

  it('includes a sunset after midnight', () => {
    const { endMs } = getSliderInterval(computeSunDay(REYKJAVIK, '2014-06-21'), REYKJAVIK.timeZone);

    expect(endMs).toBeGreaterThan(Date.parse('2014-06-22T00:04:00Z'));
  });
});
