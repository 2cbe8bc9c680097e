import { REINE } from '../../../../dev/sample-data/locations';
import { createLightDay } from '../../../../test/support/createLightDay';
import { describeRidgeCrossing } from '../describeRidgeCrossing';
import { computeDirectSun } from '../directSun';

const VALLEY = { latitude: 46.59, longitude: 7.91, timeZone: 'Europe/Zurich' };

function describeRidge(side, ridgeDeg, location = VALLEY, isoDate = '2027-10-15') {
  const { sunDay, clockFormat } = createLightDay(location, isoDate);
  const directSun = computeDirectSun({ ...location, eastRidgeDeg: ridgeDeg, westRidgeDeg: ridgeDeg }, sunDay);
  return describeRidgeCrossing(side, directSun[side], sunDay, clockFormat);
}

describe('describeRidgeCrossing', () => {
  it('compares the last direct sun with sunset', () => {
    expect(describeRidge('last', 10)).toEqual({
      title: 'Last direct sun',
      value: '17:36',
      note: null,
      detail: '1 h 6 min before sunset · 10° ridge',
      sentence: 'Last direct sun at 17:36',
    });
  });

  it('compares the first direct sun with sunrise', () => {
    expect(describeRidge('first', 24)).toMatchObject({
      value: '10:31',
      detail: '2 h 46 min after sunrise · 24° ridge',
    });
  });

  it('omits the comparison on a day without a sunset', () => {
    expect(describeRidge('last', 10, REINE, '2027-06-21').detail).toBe('10° western ridge');
  });

  it('marks a crossing after midnight with "+1 day"', () => {
    expect(describeRidge('last', 1, REINE, '2027-07-05').note).toBe('+1 day');
  });

  it('says that the sun does not clear a ridge above its noon altitude', () => {
    expect(describeRidge('first', 40).sentence).toBe('The sun does not clear the 40° eastern ridge');
  });

  it('says that the midnight sun stays above a low ridge', () => {
    expect(describeRidge('last', 0.54, REINE, '2027-06-21').sentence).toBe(
      'The sun stays above the 0.5° western ridge',
    );
  });
});
