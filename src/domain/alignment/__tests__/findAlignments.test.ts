import { LISBON, REYKJAVIK, SVALBARD } from '../../../../dev/sample-data/locations';
import { computeReferencePosition } from '../../../../test/support/referenceSun';
import { findAlignments } from '../findAlignments';

const MANHATTAN = { latitude: 40.75, longitude: -73.98, timeZone: 'America/New_York' };
const START_OF_2027_MS = Date.UTC(2027, 0, 1);

function searchBearing(location, bearingDeg, { sunAltitudeDeg = null, startMs = START_OF_2027_MS } = {}) {
  return findAlignments(location, { bearingDeg, sunAltitudeDeg }, startMs);
}

describe('findAlignments', () => {
  it('finds the sunsets of 23–26 May and 16–19 July at 299° from Manhattan', () => {
    const { runs } = searchBearing(MANHATTAN, 299);

    expect(runs.map((run) => run.matches.map((match) => match.isoDate))).toEqual([
      ['2027-05-23', '2027-05-24', '2027-05-25', '2027-05-26'],
      ['2027-07-16', '2027-07-17', '2027-07-18', '2027-07-19'],
    ]);
  });

  // astronomy-engine gives −0.130° on 24 May and +0.123° on 25 May. Both display as 0.1°, so the earlier one counts.
  it('marks 24 May and 18 July as the closest from Manhattan', () => {
    const { runs } = searchBearing(MANHATTAN, 299);

    expect(runs.map((run) => run.closest.isoDate)).toEqual(['2027-05-24', '2027-07-18']);
  });

  it('omits a sunset that has already passed', () => {
    const { runs } = searchBearing(MANHATTAN, 299, { startMs: Date.parse('2027-05-24T22:00:00-04:00') });

    expect(runs[0].matches.map((match) => match.isoDate)).toEqual(['2027-05-25', '2027-05-26']);
  });

  it('finds sunrises for an eastern bearing', () => {
    const { runs } = searchBearing(MANHATTAN, 100);

    expect(runs.map((run) => run.closest.direction)).toEqual(['rising', 'rising']);
  });

  it('returns instants at which astronomy-engine has the sun at the given height and bearing', () => {
    const { runs } = searchBearing(LISBON, 250, { sunAltitudeDeg: 12 });

    expect(runs).toHaveLength(2);
    for (const { timestampMs, offsetDeg } of runs.flatMap((run) => run.matches)) {
      const { altitudeDeg, azimuthDeg } = computeReferencePosition(LISBON, timestampMs);
      expect(altitudeDeg).toBeCloseTo(12, 1);
      expect(azimuthDeg - 250).toBeCloseTo(offsetDeg, 1);
    }
  });

  it('dates a sunset after midnight to the evening before', () => {
    const sunsetMs = Date.parse('2027-06-22T00:04:00Z');
    const { runs } = searchBearing(REYKJAVIK, computeReferencePosition(REYKJAVIK, sunsetMs).azimuthDeg);

    const match = runs[0].matches.find(({ isoDate }) => isoDate === '2027-06-21');

    expect(Math.abs(match.timestampMs - sunsetMs)).toBeLessThan(60_000);
  });

  it('gives the range of bearings that the sun reaches when it never gets to the target', () => {
    const getSunsetBearingDeg = (isoInstant) =>
      computeReferencePosition(MANHATTAN, Date.parse(isoInstant)).azimuthDeg;

    const { status, ranges } = searchBearing(MANHATTAN, 330);

    expect(status).toBe('no-match');
    expect(ranges).toContainEqual({
      direction: 'setting',
      minimumDeg: expect.closeTo(getSunsetBearingDeg('2027-12-21T16:31:00-05:00'), 0),
      maximumDeg: expect.closeTo(getSunsetBearingDeg('2027-06-21T20:31:00-04:00'), 0),
    });
  });

  it('reports a height that the sun never reaches', () => {
    expect(searchBearing(SVALBARD, 180, { sunAltitudeDeg: 40 })).toEqual({ status: 'altitude-not-reached' });
  });
});
