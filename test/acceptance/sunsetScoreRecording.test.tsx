import { screen } from '@testing-library/react-native';

import { createRepositories } from '@/data/repositories/createRepositories';

import { getOvercastWeather } from '../../dev/sample-data/weatherPatterns';
import { pressControl, renderApp, suspendAndResume } from '../support/renderApp';
import { pullToRefresh } from '../support/weatherRequests';

const route = '/atmosphere';

async function listStoredScores({ storage }, isoDate) {
  const records = await createRepositories(storage.openDatabase).sunsetScores.listScores();
  return records.filter((record) => record.isoDate === isoDate);
}

describe('stored sunset scores', () => {
  it('include today at the 2-decimal coordinates', async () => {
    const { standIns } = await renderApp({ route });

    expect(await listStoredScores(standIns, '2027-10-12')).toEqual([
      { isoDate: '2027-10-12', latitude: 38.72, longitude: -9.13, score: 76 },
    ]);
  });

  it('follow the latest forecast of a date', async () => {
    const { standIns } = await renderApp({ route });
    standIns.network.weatherPattern = getOvercastWeather;

    await pullToRefresh();

    expect(await listStoredScores(standIns, '2027-10-12')).toMatchObject([{ score: 29 }]);
  });

  it('include a date on which the app was not opened', async () => {
    const { standIns } = await renderApp({ route });

    await suspendAndResume(standIns, '2027-10-15T12:00:00Z');

    expect(await listStoredScores(standIns, '2027-10-13')).toMatchObject([{ score: 80 }]);
  });

  it('keep a score for which the latest forecast has no cloud data', async () => {
    const { standIns } = await renderApp({ route });
    standIns.network.weatherPattern = () => ({ cloud_cover_high: null });

    await pullToRefresh();

    expect(await listStoredScores(standIns, '2027-10-12')).toMatchObject([{ score: 76 }]);
  });

  it('include each compared spot', async () => {
    const { standIns } = await renderApp({ route, scenario: 'spots-to-compare' });

    await pressControl('Compare my spots');

    expect(await listStoredScores(standIns, '2027-10-12')).toHaveLength(10);
  });

  it('do not affect the screen when the write fails', async () => {
    await renderApp({ route, scenario: 'disk-full' });

    expect(screen.getByLabelText('Score 76 out of 100')).toBeVisible();
  });
});
