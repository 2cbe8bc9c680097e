import { screen } from '@testing-library/react-native';

import { HOUR_MS, SECOND_MS } from '@/domain/time/units';

import { getOvercastWeather, getVividWeather } from '../../dev/sample-data/weatherPatterns';
import { seedForecastCache } from '../../dev/scenarios/seedStorage';
import { FAILURE_RESPONSES } from '../../dev/stand-ins/network/networkStandIn';
import { advanceTime, pressControl, renderApp, suspendAndResume } from '../support/renderApp';
import { listWeatherRequests, pullToRefresh } from '../support/weatherRequests';

const route = '/atmosphere';
const getScoreGauge = () => screen.getByLabelText(/^Score \d+ out of 100$/);

describe('forecast without a connection', () => {
  it('shows a 2-hour-old cache with its time (acceptance check 9)', async () => {
    await renderApp({ route, scenario: 'offline-recent-cache' });

    expect(getScoreGauge()).toHaveTextContent('76');
    expect(screen.getByText('Last updated 16:15')).toBeVisible();
  });

  it('shows no score from a 50-hour-old cache (acceptance check 9)', async () => {
    await renderApp({ route, scenario: 'offline-expired-cache' });

    expect(screen.getByText('Forecast unavailable offline')).toBeVisible();
    expect(screen.queryByText(/Poor|Fair|Good|Vivid/)).toBeNull();
  });

  it('still scores the seventh day from a 47-hour-old cache', async () => {
    await renderApp({
      route,
      scenario: 'offline',
      prepareStandIns: (standIns) => seedForecastCache(standIns, 47 * HOUR_MS),
    });

    expect(screen.getByRole('button', { name: /^Mon 18, 18:54, (Poor|Fair|Good|Vivid)/ })).toBeVisible();
  });

  it('treats a corrupt cache entry as no forecast', async () => {
    await renderApp({
      route,
      scenario: 'offline',
      prepareStandIns: ({ storage }) =>
        storage.keyValueStore.setItem('forecast/v1/38.72,-9.13', '{"hourly":['),
    });

    expect(screen.getByText('Forecast unavailable offline')).toBeVisible();
  });

  it('shows the loading state until the timeout of 8 s', async () => {
    await renderApp({ route, scenario: 'slow-services' });

    await advanceTime(7 * SECOND_MS);
    expect(screen.getByLabelText('Loading the forecast')).toBeVisible();

    await advanceTime(SECOND_MS);
    expect(screen.getByText('Forecast unavailable offline')).toBeVisible();
  });

  it('recovers within 30 s of the connection returning', async () => {
    const { standIns } = await renderApp({ route, scenario: 'offline' });
    standIns.network.isOnline = true;

    await advanceTime(30 * SECOND_MS);

    expect(getScoreGauge()).toHaveTextContent('76');
  });

  it('recovers at once on "Try again"', async () => {
    const { standIns } = await renderApp({ route, scenario: 'offline' });
    standIns.network.isOnline = true;

    await pressControl('Try again');

    expect(getScoreGauge()).toHaveTextContent('76');
  });

  it('stops retrying in a tab that shows no weather', async () => {
    const { standIns } = await renderApp({ route, scenario: 'offline-expired-cache' });

    await pressControl('Gallery', 'tab');
    await advanceTime(60 * SECOND_MS);

    expect(listWeatherRequests(standIns)).toHaveLength(1);
  });
});

describe('forecast refresh', () => {
  it.each([
    ['a pull', pullToRefresh],
    ['the Refresh button', () => pressControl('Refresh')],
  ])('replaces a fresh forecast after %s', async (_title, requestRefresh) => {
    const { standIns } = await renderApp({ route });
    standIns.network.weatherPattern = getVividWeather;

    await requestRefresh();

    expect(getScoreGauge()).toHaveTextContent('80');
  });

  it.each(Object.entries(FAILURE_RESPONSES))(
    'keeps the scores and reports the failure "%s"',
    async (_name, response) => {
      const { standIns } = await renderApp({ route });
      standIns.network.behaviors.weather = response;

      await pullToRefresh();

      expect(getScoreGauge()).toHaveTextContent('76');
      expect(screen.getByText('Last updated 18:15')).toBeVisible();
      expect(screen.getByText('Couldn’t reach the weather service')).toBeOnTheScreen();
    },
  );

  it.each([
    ['keeps a 30-minute-old forecast', '2027-10-12T10:30:00Z', '76'],
    ['replaces a 2-hour-old forecast', '2027-10-12T12:00:00Z', '80'],
    ['replaces a forecast from before the clock was set back', '2027-10-09T10:00:00Z', '80'],
  ])('%s on returning to the foreground', async (_title, resumeInstant, expectedScore) => {
    const { standIns } = await renderApp({ route, now: '2027-10-12T10:00:00Z' });
    standIns.network.weatherPattern = getVividWeather;

    await suspendAndResume(standIns, resumeInstant);

    expect(getScoreGauge()).toHaveTextContent(expectedScore);
  });

  it('never shows a late response under the location that was chosen meanwhile', async () => {
    const { standIns } = await renderApp({
      route,
      scenario: 'spots-to-compare',
      prepareStandIns({ network }) {
        network.weatherPattern = getOvercastWeather;
        network.latencyMs = 3 * SECOND_MS;
      },
    });
    standIns.network.weatherPattern = getVividWeather;
    await pressControl(/Change location/);
    await pressControl(/Cabo da Roca/, 'radio');

    await advanceTime(4 * SECOND_MS);
    expect(screen.queryByText('Poor')).toBeNull();

    await advanceTime(2 * SECOND_MS);
    expect(getScoreGauge()).toHaveTextContent('80');
  });
});
