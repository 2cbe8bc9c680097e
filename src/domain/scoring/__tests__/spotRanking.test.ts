import range from 'lodash/range';

import { LISBON, LISBON_EVENING, OIA } from '../../../../dev/sample-data/locations';
import { createSampleSpot } from '../../../../dev/sample-data/sampleSpots';
import { createForecast } from '../../../../test/support/weatherFixtures';
import { getLocationKey } from '../../location/coordinates';
import { listNearestSpots, rankSpots } from '../spotRanking';

const createSpotNorthOfLisbon = (index) =>
  createSampleSpot(index, { ...LISBON, latitude: LISBON.latitude + index / 10 });
const createCloudyForecast = (cloudLowPercent, fetchInstant = '2027-10-12T17:00:00Z') =>
  createForecast(fetchInstant, 96, () => ({ cloudLowPercent }));

const [nearSpot, farSpot] = range(2).map(createSpotNorthOfLisbon);

/** `entries` are pairs of a spot and its cached forecast. */
function rankEntries(entries) {
  const forecastsByKey = Object.fromEntries(
    entries.map(([spot, forecast]) => [getLocationKey(spot), forecast]),
  );
  const nearestSpots = listNearestSpots(
    entries.map(([spot]) => spot),
    LISBON,
  );
  return rankSpots(
    nearestSpots,
    { event: 'sunset', forecastsByKey, remoteByKey: {} },
    Date.parse(LISBON_EVENING),
  );
}

describe('listNearestSpots', () => {
  it('returns the ten nearest spots, nearest first', () => {
    const spots = range(12).map(createSpotNorthOfLisbon);

    expect(listNearestSpots([...spots].reverse(), LISBON).map(({ spot }) => spot)).toEqual(
      spots.slice(0, 10),
    );
  });
});

describe('rankSpots', () => {
  it.each([
    ['the higher score', createCloudyForecast(50), createCloudyForecast(0), farSpot],
    ['the nearer spot in a tie', createCloudyForecast(0), createCloudyForecast(0), nearSpot],
    ['the only spot with a forecast', undefined, createCloudyForecast(100), farSpot],
  ])('ranks %s first', (_title, nearForecast, farForecast, expectedSpot) => {
    const [first] = rankEntries([
      [farSpot, farForecast],
      [nearSpot, nearForecast],
    ]);

    expect(first.spot).toBe(expectedSpot);
  });

  it('scores tomorrow at a spot where the sun has already set', () => {
    const [{ nextDay }] = rankEntries([[createSampleSpot(0, OIA), createCloudyForecast(0)]]);

    expect(nextDay).toMatchObject({ status: 'scored', isoDate: '2027-10-13' });
  });

  it('reports when a stale forecast was fetched', () => {
    const [{ staleFetchedAtMs }] = rankEntries([[nearSpot, createCloudyForecast(0, '2027-10-12T15:00:00Z')]]);

    expect(staleFetchedAtMs).toBe(Date.parse('2027-10-12T15:00:00Z'));
  });

  it('ignores a forecast that is 50 hours old', () => {
    const [{ nextDay }] = rankEntries([[nearSpot, createCloudyForecast(0, '2027-10-10T15:00:00Z')]]);

    expect(nextDay.status).toBe('no-data');
  });
});
