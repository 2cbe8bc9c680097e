import { LISBON, REYKJAVIK, SVALBARD } from '../../../../dev/sample-data/locations';
import { computeSunDay } from '../../solar';
import { describeSpotDistance, describeSpotRidges, describeSpotSunset } from '../describeSpot';

function describeSunset(location, isoDate: string) {
  const clockFormat = { timeZone: location.timeZone, uses24HourClock: true };
  return describeSpotSunset(computeSunDay(location, isoDate), clockFormat, LISBON.timeZone);
}

describe('describeSpotSunset', () => {
  it('gives only the time in the phone’s own zone', () => {
    expect(describeSunset(LISBON, '2027-10-12')).toEqual({ title: 'Sunset 19:03', detail: '' });
  });

  it('marks a sunset after midnight in another zone', () => {
    expect(describeSunset(REYKJAVIK, '2014-06-21')).toEqual({
      title: 'Sunset 00:04',
      detail: '+1 day · Reykjavik time',
    });
  });

  it.each([
    ['2027-06-21', 'No sunset today (polar day)'],
    ['2027-12-21', 'No sunrise (polar night)'],
  ])('gives the polar message in Svalbard on %s', (isoDate, expectedTitle) => {
    expect(describeSunset(SVALBARD, isoDate).title).toBe(expectedTitle);
  });

  it('says that the time follows the phone when the zone is unsupported', () => {
    expect(describeSunset({ ...LISBON, timeZone: 'Europe/Unknown' }, '2027-10-12').detail).toContain(
      'Your phone’s time',
    );
  });
});

describe('describeSpotDistance', () => {
  const ORIGIN = { latitude: 0, longitude: 179.5 };

  it.each([
    ['metric', '111 km E'],
    ['imperial', '69 mi E'],
  ])('measures one degree across the antimeridian in %s units', (unitSystem, expected) => {
    expect(describeSpotDistance(ORIGIN, { latitude: 0, longitude: -179.5 }, unitSystem)).toBe(expected);
  });

  it('gives no direction at the origin itself', () => {
    expect(describeSpotDistance(ORIGIN, ORIGIN, 'metric')).toBe('Here');
  });
});

describe('describeSpotRidges', () => {
  it.each([
    [24, 10, 'Ridge 24° east, 10° west'],
    [0, 7.5, 'Ridge 7.5° west'],
    [null, 0, null],
  ])('describes east %p and west %p', (eastRidgeDeg, westRidgeDeg, expected) => {
    expect(describeSpotRidges({ eastRidgeDeg, westRidgeDeg })).toBe(expected);
  });
});
