import { SVALBARD } from '../../../../dev/sample-data/locations';
import { describeAlignments, formatRunDates } from '../describeAlignments';

describe('formatRunDates', () => {
  it.each([
    [['2027-05-24'], '24 May 2027'],
    [['2027-05-23', '2027-05-26'], '23–26 May 2027'],
    [['2027-12-30', '2028-01-02'], '30 Dec – 2 Jan 2028'],
  ])('formats %j as %j', (isoDates, expectedText) => {
    const matches = isoDates.map((isoDate) => ({ isoDate }));

    expect(formatRunDates({ matches, closest: matches[0] })).toBe(expectedText);
  });
});

describe('describeAlignments', () => {
  const result = { status: 'no-match', ranges: [{ direction: 'setting', minimumDeg: 190, maximumDeg: 350 }] };

  it.each([
    [200, 'The sun steps past\u00A0it'],
    [185, 'The sun never gets\u00A0there'],
  ])('explains no match at %d°, with sunsets from 190° to 350°, as %j', (bearingDeg, expectedTitle) => {
    const query = { viewpoint: SVALBARD, bearingDeg, point: null, sunAltitudeDeg: null };

    expect(describeAlignments(result, query, '2027-01-01').title).toBe(expectedTitle);
  });
});
