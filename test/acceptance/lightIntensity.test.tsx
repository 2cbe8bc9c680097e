import { screen } from '@testing-library/react-native';

import { NORTH_POLE } from '../../dev/sample-data/locations';
import { intensityCard } from '../support/chartCards';
import { pressControl, renderApp, restartApp } from '../support/renderApp';

const route = '/golden-hour';
/** 19:25 in Lisbon: the sun is at about −5°, which gives about 10 lux, or EV 2. */
const BLUE_HOUR = '2027-10-12T18:25:00Z';
const NIGHT = '2027-10-12T23:00:00+01:00';

describe('the light intensity card', () => {
  it('shows the sunlight now, in lux and in everyday words', async () => {
    await renderApp({ route });

    expect(intensityCard.queryText('17,000')).toBeVisible();
    expect(intensityCard.queryText(/^Low sun/)).toBeVisible();
  });

  it('reads the start of the morning golden hour of another date when Morning is selected', async () => {
    await renderApp({ route, now: '2027-10-11T12:00:00Z' });
    await pressControl('Next day');

    await pressControl('Morning', 'radio');

    expect(intensityCard.queryText(/^Twilight · 07:26/)).toBeVisible();
  });

  it('shows the exposure value and a starting exposure', async () => {
    await renderApp({ route });

    expect(intensityCard.queryText('EV 12.8')).toBeVisible();
    expect(screen.getByRole('button', { name: /f\/8 · 1\/125 · ISO 100/ })).toBeVisible();
  });

  it('says how soon the light is one stop darker', async () => {
    await renderApp({ route });

    expect(intensityCard.queryText('One stop darker')).toBeVisible();
    expect(intensityCard.queryText(/^in 2[23] min$/)).toBeVisible();
  });

  it('says that 96% cloud takes 66% of the light', async () => {
    await renderApp({ route, scenario: 'overcast' });

    expect(intensityCard.queryText('66%')).toBeVisible();
  });

  it('labels the estimate as clear sky without a forecast', async () => {
    await renderApp({ route, scenario: 'offline' });

    expect(intensityCard.queryText('Assuming')).toBeVisible();
    expect(intensityCard.queryText('Clear sky')).toBeVisible();
  });

  it('labels the estimate as clear sky on a date outside the forecast', async () => {
    await renderApp({ route });

    for (let dayCount = 0; dayCount < 3; dayCount++) await pressControl('Previous day');

    expect(intensityCard.queryText('Clear sky')).toBeVisible();
  });

  it('leads with twilight in blue hour, above the sunlight figure', async () => {
    await renderApp({ route, now: BLUE_HOUR });

    expect(intensityCard.queryText('Twilight · 19:25')).toBeVisible();
    expect(intensityCard.queryText(/sunlight 0 lux$/)).toBeVisible();
  });

  it('advises a tripod in blue hour', async () => {
    await renderApp({ route, now: BLUE_HOUR });

    expect(intensityCard.queryText('Slower than 1/30 s: use a tripod.')).toBeVisible();
  });

  it('shows "Night" and no exposure below −18°', async () => {
    await renderApp({ route, now: NIGHT });

    expect(intensityCard.queryText('Night')).toBeVisible();
    expect(intensityCard.queryText(/^EV|lux/)).toBeNull();
    expect(screen.getByRole('button', { name: /Starting exposure: None at night/ })).toBeVisible();
  });

  it('gives the time of first light at night', async () => {
    await renderApp({ route, now: NIGHT });

    expect(intensityCard.queryText('First light')).toBeVisible();
    expect(intensityCard.queryText('Wed 06:15')).toBeVisible();
  });

  it('gives no time of first light when that is weeks away', async () => {
    await renderApp({ route, position: NORTH_POLE, now: '2027-12-21T12:00:00Z' });

    expect(intensityCard.queryText('First light')).toBeNull();
  });

  it('opens on 24 hours while the light is steady', async () => {
    await renderApp({ route, now: NIGHT });

    expect(intensityCard.getChart()).toHaveAccessibleName(/from 23:00 to Wed 23:00/);
  });

  it('charts a selected range although the light is steady', async () => {
    await renderApp({ route, now: NIGHT });

    await intensityCard.pressControl('2 h', 'radio');

    expect(intensityCard.getChart()).toHaveAccessibleName(/from 23:00 to Wed 01:00/);
  });

  it.each([
    ['2 h', /from 18:15 to 20:15/],
    ['6 h', /from 18:15 to Wed 00:15/],
    ['24 h', /from 18:15 to Wed 18:15/],
  ])('charts the next %s', async (rangeLabel, expectedSummary) => {
    await renderApp({ route });

    await intensityCard.pressControl(rangeLabel, 'radio');

    expect(intensityCard.getChart()).toHaveAccessibleName(expectedSummary);
  });
});

describe('the exposure sheet', () => {
  async function chooseCameraSettings(apertureLabel: string, isoLabel: string) {
    await pressControl(/Choose aperture and ISO/);
    await pressControl(apertureLabel, 'radio');
    await pressControl(isoLabel, 'radio');
  }

  it('gives the shutter speed for the chosen aperture and ISO', async () => {
    await renderApp({ route });

    await chooseCameraSettings('f/4', '400');

    expect(screen.getByText('1/2000')).toBeVisible();
  });

  it('remembers the aperture and ISO after a restart', async () => {
    const { standIns } = await renderApp({ route });
    await chooseCameraSettings('f/4', '400');

    await restartApp(standIns, route);

    expect(screen.getByRole('button', { name: /f\/4 · 1\/2000 · ISO 400/ })).toBeVisible();
  });
});
