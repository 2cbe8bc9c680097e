import { LISBON, REYKJAVIK, SVALBARD } from '../../../../dev/sample-data/locations';
import { resolveSunDays } from '../../solar';
import { addDays } from '../../time/isoDate';
import { createCaptureTime } from '../captureTime';
import { describePhotoLight, suggestPhotoKind } from '../photoLight';

function describeLight(location, isoInstant) {
  const sunDays = resolveSunDays(location, addDays(isoInstant.slice(0, 10), -1), 3, {});
  return describePhotoLight(createCaptureTime(Date.parse(isoInstant), location.timeZone), location, sunDays);
}

describe('suggestPhotoKind', () => {
  // On this date the sun sets through +10° at about 18:06 and through −8° at about 19:40.
  it.each([
    ['07:45', 'sunrise'],
    ['13:00', 'other'],
    ['18:03', 'other'],
    ['18:09', 'sunset'],
    ['19:37', 'sunset'],
    ['19:43', 'other'],
  ])('classifies %s in Lisbon on 12 October as %s', (time, expectedKind) => {
    expect(suggestPhotoKind(LISBON, Date.parse(`2027-10-12T${time}+01:00`))).toBe(expectedKind);
  });

  it('suggests other without a location', () => {
    expect(suggestPhotoKind(null, Date.parse('2027-10-12T19:00+01:00'))).toBe('other');
  });
});

describe('describePhotoLight', () => {
  it.each([
    ['22 min before sunset', LISBON, '2027-10-12T18:41:55+01:00'],
    ['Right at sunset', LISBON, '2027-10-12T19:03:10+01:00'],
    ['1 h 7 min after sunset', LISBON, '2027-10-12T20:10:00+01:00'],
    ['6 min after sunset', REYKJAVIK, '2014-06-22T00:10:00Z'],
    ['10 min before sunrise', REYKJAVIK, '2014-06-21T02:45:00Z'],
    ['Polar day, with no sunset', SVALBARD, '2027-06-21T12:00:00+02:00'],
    ['Polar night, with no sunrise', SVALBARD, '2027-12-21T12:00:00+01:00'],
  ])('says %j', (expectedSummary, location, isoInstant) => {
    expect(describeLight(location, isoInstant).summary).toBe(expectedSummary);
  });
});
