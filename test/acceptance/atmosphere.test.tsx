import { screen, within } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time/units';

import { REYKJAVIK, SVALBARD } from '../../dev/sample-data/locations';
import { seedForecastCache } from '../../dev/scenarios/seedStorage';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const renderAtmosphere = (options = {}) => renderApp({ route: '/atmosphere', ...options });

function listDayRows() {
  return screen
    .getAllByRole('button', { name: /^(Today|[A-Z][a-z]{2} \d+), / })
    .map((row) => row.props.accessibilityLabel);
}

describe('sunset score', () => {
  it('shows the time, score, label and strongest factor of today', async () => {
    await renderAtmosphere();

    expect(screen.getByText('Tonight’s sunset · 19:03')).toBeVisible();
    expect(screen.getByLabelText('Score 76 out of 100')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Good' })).toBeVisible();
    expect(screen.getByText('High cloud over an open horizon.')).toBeVisible();
  });

  it('lists the five factors with value, explanation, mark and points', async () => {
    await renderAtmosphere();

    expect(screen.getByLabelText('High cloud, 25%, catches the last colour, Helps +19')).toBeVisible();
    expect(screen.getByLabelText('Mid cloud, 15%, lights up from below, Helps +11')).toBeVisible();
    expect(screen.getByLabelText('Low cloud, 10%, horizon mostly open, −4')).toBeVisible();
    expect(screen.getByLabelText('Humidity, 62%, little haze, No effect')).toBeVisible();
    expect(screen.getByLabelText('Visibility, 24 km, clear air, No effect')).toBeVisible();
  });

  it.each([
    [0, 0, 15],
    [20, 20, 29],
    [100, 100, 14],
  ])(
    'is Poor under 90%% low cloud with %d%% mid and %d%% high cloud (acceptance check 5)',
    async (midPercent, highPercent, expectedScore) => {
      await renderAtmosphere({
        async prepareStandIns(standIns) {
          standIns.network.weatherPattern = () => ({
            cloud_cover_low: 90,
            cloud_cover_mid: midPercent,
            cloud_cover_high: highPercent,
          });
          standIns.network.isOnline = false;
          await seedForecastCache(standIns, 0);
        },
      });

      expect(screen.getByLabelText(`Score ${expectedScore} out of 100`)).toBeVisible();
      expect(screen.getByRole('heading', { name: 'Poor' })).toBeVisible();
      expect(screen.getByLabelText(/^Low cloud, 90%/)).toHaveTextContent(/Hurts −36/);
    },
  );

  it.each([
    ['metric', '20°C', '16 km/h'],
    ['imperial', '68°F', '10 mph'],
  ])('shows the conditions at sunset in %s units', async (unitSystem, expectedTemperature, expectedWind) => {
    await renderAtmosphere({
      prepareStandIns({ device, network }) {
        device.locale.unitSystem = unitSystem;
        // The chance of rain at 19:03 is in the 20:00 row.
        network.weatherPattern = ({ localHour }) => ({
          temperature_2m: 20,
          wind_speed_10m: 16,
          precipitation_probability: localHour === 20 ? 35 : 0,
        });
      },
    });

    expect(screen.getByLabelText(`Temperature, ${expectedTemperature}`)).toBeVisible();
    expect(screen.getByLabelText(`Wind, ${expectedWind}`)).toBeVisible();
    expect(screen.getByLabelText('Chance of rain, 35%')).toBeVisible();
  });

  it('shows a null value as "No data" and still scores the sky', async () => {
    await renderAtmosphere({ scenario: 'incomplete-forecast' });

    expect(screen.getByLabelText(/^Humidity, No data/)).toBeVisible();
    expect(screen.getByLabelText('Chance of rain, No data')).toBeVisible();
    expect(screen.getByLabelText('Score 76 out of 100')).toBeVisible();
  });

  it('moves on to tomorrow when the sun sets', async () => {
    await renderAtmosphere({ now: '2027-10-12T19:02:00+01:00' });

    await advanceTime(3 * MINUTE_MS);

    expect(screen.getByText('Today’s sunset has passed · Good 76')).toBeVisible();
    expect(screen.getByText('Tomorrow’s sunset · 19:02')).toBeVisible();
  });

  it('still shows the 00:04 sunset in Reykjavík at 00:01', async () => {
    await renderAtmosphere({ position: REYKJAVIK, now: '2014-06-22T00:01:00Z' });

    expect(screen.getByText('Tonight’s sunset · 00:04 +1 day')).toBeVisible();
  });

  it.each([
    ['No sunset today (polar day)', '2027-06-21T12:00:00Z', /^The next sunset is on .* Aug at/],
    ['No sunrise (polar night)', '2027-12-21T12:00:00Z', /^Once the sun is back, it first sets on .* Feb at/],
  ])(
    'shows "%s" and the next sunset instead of a score',
    async (expectedMessage, now, expectedNextSunset) => {
      await renderAtmosphere({ position: SVALBARD, now });

      expect(screen.getByText(expectedMessage)).toBeVisible();
      expect(screen.getByText(expectedNextSunset)).toBeVisible();
      expect(screen.queryByLabelText(/out of 100/)).toBeNull();
    },
  );

  it('ignores the date that is selected on Golden Hour', async () => {
    await renderApp({ route: '/golden-hour' });
    await pressControl('Next day');

    await pressControl('Atmosphere', 'tab');

    expect(screen.getByText('Tonight’s sunset · 19:03')).toBeVisible();
  });

  it('has the estimates notice and a link to Open-Meteo', async () => {
    const { standIns } = await renderAtmosphere();
    expect(screen.getByText('Estimate — use your own judgment outdoors')).toBeVisible();

    await pressControl('Weather data by Open-Meteo.com', 'link');

    expect(standIns.systemUi.openedUrls).toEqual(['https://open-meteo.com/']);
  });

  it('asks for a place, and requests nothing, without a location', async () => {
    const { standIns } = await renderAtmosphere({ scenario: 'location-denied' });

    expect(screen.getByText('Choose a place')).toBeVisible();
    expect(standIns.network.requests).toEqual([]);
  });
});

describe('seven-day outlook', () => {
  it('lists the date, time, label and score of each day, and marks the later ones', async () => {
    await renderAtmosphere();

    expect(listDayRows()).toEqual([
      'Today, 19:03, Good 76',
      'Wed 13, 19:02, Vivid 80',
      'Thu 14, 19:00, Fair 59',
      'Fri 15, 18:59, Poor 15',
      'Sat 16, 18:57, Fair 42, less certain',
      'Sun 17, 18:56, Good 67, less certain',
      'Mon 18, 18:54, Fair 53, less certain',
    ]);
  });

  it('shows the factors of a day that is tapped', async () => {
    await renderAtmosphere();

    await pressControl(/^Fri 15/);

    const sheet = within(screen.getByLabelText('Fri 15 Oct'));
    expect(sheet.getByLabelText('Low cloud, 62%, blocks the low sun, Hurts −25')).toBeVisible();
    expect(sheet.getByLabelText('Visibility, 4.2 km, veils the horizon, Hurts −10')).toBeVisible();
  });

  it('shows the factors of a planned date whose score is tapped on Horizon', async () => {
    await renderApp({ route: '/horizon' });
    await pressControl('Next day');

    await pressControl(/sky score 80, Vivid/);

    const sheet = within(screen.getByLabelText('Wed 13 Oct'));
    expect(sheet.getByLabelText('High cloud, 30%, catches the last colour, Helps +21')).toBeVisible();
  });

  it('scores the mornings after the switch to Sunrise', async () => {
    await renderAtmosphere({
      prepareStandIns({ network }) {
        network.weatherPattern = ({ localHour }) =>
          localHour < 12 ? { cloud_cover_high: 40 } : { cloud_cover_low: 100 };
      },
    });

    await pressControl('Sunrise', 'radio');

    expect(screen.getByText('Tomorrow’s sunrise · 07:43')).toBeVisible();
    expect(listDayRows()[0]).toBe('Today, 07:42, Vivid 80, passed');
  });

  it('lists each date once, in clock time, across a DST change', async () => {
    await renderAtmosphere({ position: { latitude: 47.49, longitude: 12.06 }, now: '2025-10-24T10:00:00Z' });

    const rows = listDayRows();

    expect(rows.map((row) => row.split(',')[0])).toEqual([
      'Today',
      'Sat 25',
      'Sun 26',
      'Mon 27',
      'Tue 28',
      'Wed 29',
      'Thu 30',
    ]);
    expect(rows[3]).toMatch(/^Mon 27, 17:02, /);
  });

  it('shows a day without cloud data as "No data", with its time', async () => {
    await renderAtmosphere({ scenario: 'incomplete-forecast' });

    expect(listDayRows().slice(5)).toEqual(['Sun 17, 18:56, No data', 'Mon 18, 18:54, No data']);
  });

  it('derives nothing from the midnight placeholder that the forecast gives as sunset in polar day', async () => {
    await renderAtmosphere({ position: { latitude: 74.7, longitude: -94.83 }, now: '2024-06-11T18:00:00Z' });

    expect(listDayRows()).toEqual(Array(7).fill(expect.stringMatching(/, Polar day, No sunset$/)));
  });
});
