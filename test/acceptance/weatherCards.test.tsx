import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time/units';

import { REINE, SVALBARD } from '../../dev/sample-data/locations';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const route = '/golden-hour';

/** Each row holds the mean of the hour before it. */
function prepareUvForecast({ network }) {
  const uvIndexByRow = { 12: 3.2, 13: 6.4, 14: 8.1, 15: 5.5 };
  network.weatherPattern = ({ localHour }) => ({ uv_index: uvIndexByRow[localHour] ?? 0 });
}

describe('shoot window', () => {
  it('scores and names the next three hours, and marks the best', async () => {
    await renderApp({ route });

    expect(screen.getByLabelText('Now, score 78, Golden hour, from 18:27, Best')).toBeVisible();
    expect(screen.getByLabelText('19:15, score 51, Blue hour, from 19:19')).toBeVisible();
    expect(screen.getByLabelText('20:15, score 38, Night, from 20:31')).toBeVisible();
  });

  it('marks no window as the best at midday', async () => {
    await renderApp({ route, now: '2027-10-12T12:00:00+01:00' });

    expect(screen.getAllByLabelText(/, score 38, Daylight$/)).toHaveLength(3);
  });

  it('says why the scores are low at midday', async () => {
    await renderApp({ route, now: '2027-10-12T12:00:00+01:00' });

    expect(screen.getByText('Scores rise in golden and blue hour.')).toBeVisible();
  });

  it('moves with the clock', async () => {
    await renderApp({ route, now: '2027-10-12T18:15:59+01:00' });

    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText(/^19:16, score/)).toBeVisible();
  });

  it('counts a golden hour that spans midnight', async () => {
    await renderApp({ route, scenario: 'vivid-sky', position: REINE, now: '2027-06-21T23:30:00+02:00' });

    expect(screen.getAllByLabelText(/, score 90, Golden hour(, Best)?$/)).toHaveLength(3);
  });

  it('surrounds the evening golden hour of another date', async () => {
    await renderApp({ route, scenario: 'vivid-sky', now: '2027-10-11T12:00:00Z' });

    await pressControl('Next day');

    expect(screen.getByLabelText('17:27, score 40, Daylight')).toBeVisible();
    expect(screen.getByLabelText('18:27, score 90, Golden hour, until 19:19, Best')).toBeVisible();
  });

  it('surrounds the morning golden hour of another date when Morning is selected', async () => {
    await renderApp({ route, scenario: 'vivid-sky', now: '2027-10-11T12:00:00Z' });
    await pressControl('Next day');

    await pressControl('Morning', 'radio');

    expect(screen.getByLabelText(/^07:26, score \d+, Golden hour, until 08:18, Best$/)).toBeVisible();
  });

  it('says so on another date that has no golden hour', async () => {
    await renderApp({ route, position: SVALBARD, now: '2027-06-21T12:00:00Z' });

    await pressControl('Next day');

    expect(screen.getByText('No window to score')).toBeVisible();
  });

  it('says so when the forecast has no cloud data for the hours', async () => {
    await renderApp({
      route,
      prepareStandIns({ network }) {
        network.weatherPattern = () => ({ cloud_cover_high: null });
      },
    });

    expect(screen.getByText(/no cloud data for these hours/)).toBeVisible();
  });
});

describe('UV index', () => {
  it('shows the current index with its WHO category, and the coming hours', async () => {
    await renderApp({ route, now: '2027-10-12T12:20:00+01:00', prepareStandIns: prepareUvForecast });

    expect(screen.getByLabelText(/^UV index 6, High\./)).toBeVisible();
    expect(
      screen.getByLabelText(/^UV index by hour: 6 from 12:00, 8 from 13:00, 6 from 14:00/),
    ).toBeVisible();
  });

  it('looks ahead to tomorrow at night', async () => {
    await renderApp({ route, now: '2027-10-12T22:00:00+01:00', prepareStandIns: prepareUvForecast });

    expect(screen.getByLabelText(/Peaks at 8 \(very high\) tomorrow, 13:00–14:00/)).toBeVisible();
    expect(screen.getByLabelText(/^UV index by hour: 0 from 08:00/)).toBeVisible();
  });

  it('leads with the peak of another date', async () => {
    await renderApp({ route, prepareStandIns: prepareUvForecast });

    await pressControl('Next day');

    expect(screen.getByLabelText(/^UV index 8, Very high\..* Strongest 13:00–14:00\.$/)).toBeVisible();
  });

  it('has no chart in polar night', async () => {
    await renderApp({ route, position: SVALBARD, now: '2027-12-21T12:00:00Z' });

    expect(screen.getByText(/It stays at 0 for the next 24 hours/)).toBeVisible();
    expect(screen.queryByLabelText(/^UV index by hour/)).toBeNull();
  });

  it('shows a null index as missing, not as 0', async () => {
    await renderApp({ route, scenario: 'incomplete-forecast' });

    expect(screen.getByText('No UV data')).toBeVisible();
  });
});

describe('both weather cards', () => {
  it.each([
    ['offline', 'Forecast unavailable offline'],
    ['offline-recent-cache', 'Last updated 16:15'],
  ])('show, in the scenario %s, "%s"', async (scenario, expectedText) => {
    await renderApp({ route, scenario });

    expect(screen.getAllByText(expectedText)).toHaveLength(2);
  });

  it('show a loading state while the request is pending', async () => {
    await renderApp({ route, scenario: 'slow-services' });

    expect(screen.getAllByLabelText('Loading the forecast')).toHaveLength(2);
  });

  it('have no forecast for yesterday', async () => {
    await renderApp({ route });

    await pressControl('Previous day');

    expect(screen.getAllByText('No forecast for a past date')).toHaveLength(2);
  });

  it('say from when a date ten days ahead has a forecast', async () => {
    await renderApp({ route });

    for (let dayCount = 0; dayCount < 10; dayCount++) await pressControl('Next day');

    expect(screen.getAllByText(/will appear from 13 Oct 2027/)).toHaveLength(2);
  });
});
