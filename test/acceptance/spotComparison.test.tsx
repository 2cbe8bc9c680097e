import { screen, within } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time/units';

import { LISBON } from '../../dev/sample-data/locations';
import { seedForecastCache } from '../../dev/scenarios/seedStorage';
import { pressControl, renderApp, restartApp } from '../support/renderApp';
import { listWeatherRequests } from '../support/weatherRequests';

async function openComparison(options = {}) {
  const app = await renderApp({ route: '/atmosphere', scenario: 'spots-to-compare', ...options });
  await pressControl('Compare my spots');
  return app;
}

function listRankedRows() {
  return screen
    .getAllByRole('button', { name: /, (here|[\d.,]+ km)$/ })
    .map((row) => row.props.accessibilityLabel);
}

describe('Compare my spots', () => {
  it('ranks the spots by their next sunset score', async () => {
    await openComparison({
      scenario: 'demo',
      prepareStandIns({ network }) {
        const lowCloudByLatitude = { 38.72: 25, 38.78: 0, 67.93: 75 };
        network.weatherPattern = ({ coordinates }) => ({
          cloud_cover_high: 40,
          cloud_cover_low: lowCloudByLatitude[coordinates.latitude],
        });
      },
    });

    expect(listRankedRows()).toEqual([
      expect.stringMatching(/^Cabo da Roca, Vivid 80, Tonight/),
      'Miradouro da Graça, Good 70, Tonight 19:03, here',
      expect.stringMatching(/^Reine, Fair 50, Tomorrow/),
    ]);
  });

  it('lists only the ten nearest of twelve spots', async () => {
    await openComparison();

    const rows = listRankedRows();

    expect(rows).toHaveLength(10);
    expect(rows.join()).not.toMatch(/Reine|Nazaré/);
  });

  it('fetches the nine spots without a forecast in one request', async () => {
    const { standIns } = await openComparison();

    const locationCounts = listWeatherRequests(standIns).map(
      ({ url }) => url.searchParams.get('latitude').split(',').length,
    );

    expect(locationCounts).toEqual([1, 9]);
  });

  it('follows the Sunrise switch', async () => {
    await renderApp({ route: '/atmosphere', scenario: 'spots-to-compare' });
    await pressControl('Sunrise', 'radio');

    await pressControl('Compare my spots');

    expect(screen.getByRole('button', { name: /Tomorrow 07:43, here$/ })).toBeVisible();
  });

  it('makes a tapped spot the active location', async () => {
    await openComparison();

    await pressControl(/^Praia do Guincho/);

    expect(
      within(screen.getByRole('button', { name: /Change location/ })).getByText('Praia do Guincho'),
    ).toBeVisible();
  });

  it('leaves the forecasts of the spots available offline', async () => {
    const { standIns } = await openComparison();
    standIns.network.isOnline = false;
    await pressControl(/^Praia do Guincho, Vivid 80/);

    await restartApp(standIns, '/atmosphere');

    expect(screen.getByLabelText('Score 80 out of 100')).toBeVisible();
  });

  it('ranks the cached spots offline at a position that has no forecast', async () => {
    const { standIns } = await openComparison({ position: LISBON });
    standIns.network.isOnline = false;
    standIns.location.position = { latitude: 38.8, longitude: -9.4 };
    await restartApp(standIns, '/atmosphere');
    expect(screen.getByText('Forecast unavailable offline')).toBeVisible();

    await pressControl('Compare my spots');

    expect(listRankedRows()[0]).toMatch(/^Praia do Guincho, Vivid 80/);
  });

  describe('without a connection', () => {
    const OFFLINE_OPTIONS = {
      scenario: 'offline',
      prepareStandIns: (standIns) => seedForecastCache(standIns, 2 * HOUR_MS),
    };

    it('scores only the cached spots and says why', async () => {
      await openComparison(OFFLINE_OPTIONS);

      expect(listRankedRows().map((row) => row.split(', ')[1])).toEqual(['Good 76', 'No data', 'No data']);
      expect(screen.getByText('Couldn’t get new forecasts')).toBeVisible();
    });

    it('scores every spot after a successful retry', async () => {
      const { standIns } = await openComparison(OFFLINE_OPTIONS);
      standIns.network.isOnline = true;

      await pressControl('Try again');

      expect(listRankedRows().join()).not.toContain('No data');
    });
  });

  it('leads to Horizon when no spot is saved', async () => {
    const { getPathname } = await openComparison({ scenario: 'empty' });

    await pressControl('Open Horizon');

    expect(getPathname()).toBe('/horizon');
  });

  it('says so when the spots cannot be read', async () => {
    await openComparison({ scenario: 'database-error' });

    expect(screen.getByText('Couldn’t open your journal')).toBeVisible();
  });
});
