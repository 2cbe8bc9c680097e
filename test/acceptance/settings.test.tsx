import { screen } from '@testing-library/react-native';

import { storedSettings } from '@/data/storage/preferences';
import { TABS } from '@/features/shell/tabs';
import { DARK_PALETTE } from '@/theme/palettes';

import { GRACA_SPOT } from '../../dev/sample-data/sampleSpots';
import { seedSettings } from '../../dev/scenarios/seedStorage';
import { enterText, pressControl, renderApp, restartApp } from '../support/renderApp';

describe('appearance', () => {
  it('renders all tabs in dark colours after a restart (acceptance check 11)', async () => {
    const { standIns } = await renderApp({ route: '/settings', scenario: 'demo' });
    await pressControl('Dark', 'radio');

    await restartApp(standIns);

    for (const { label } of TABS) {
      await pressControl(label, 'tab');
      expect(screen.getByTestId('screen')).toHaveStyle({ backgroundColor: DARK_PALETTE.background });
      expect(screen.getByRole('button', { name: 'Settings' })).toHaveStyle({
        backgroundColor: DARK_PALETTE.surface,
      });
    }
  });

  it('is applied to the system bars and native dialogs', async () => {
    const { standIns } = await renderApp({ route: '/settings' });

    await pressControl('Dark', 'radio');

    expect(standIns.systemUi).toMatchObject({
      appearance: 'dark',
      rootBackgroundColor: DARK_PALETTE.background,
    });
  });
});

describe('units', () => {
  it('default to those of the locale', async () => {
    await renderApp({ route: '/settings', scenario: 'long-text' });

    expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  });

  it('keep the choice over the locale after a restart', async () => {
    const { standIns } = await renderApp({ route: '/settings', scenario: 'long-text' });
    await pressControl('Metric', 'radio');

    await restartApp(standIns, '/settings');

    expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
  });
});

describe('widget location', () => {
  it.each([
    ['exists', 'demo', GRACA_SPOT.name],
    ['has been deleted', 'empty', 'Last-used location'],
    ['cannot be read', 'database-error', 'A saved spot'],
  ])('is named correctly when the chosen spot %s', async (_, scenario, expectedText) => {
    await renderApp({
      route: '/settings',
      scenario,
      prepareStandIns: (standIns) => seedSettings(standIns, { widgetSpotId: GRACA_SPOT.id }),
    });

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('stored settings', () => {
  it('keep their valid fields when one is corrupt', async () => {
    const json = JSON.stringify({ hasCompletedOnboarding: true, appearance: 'dark', leadMinutes: 'soon' });

    await renderApp({
      route: '/settings',
      prepareStandIns: ({ storage }) => storage.keyValueStore.setItem(storedSettings.key, json),
    });

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('cost no journal data when they are not JSON', async () => {
    await renderApp({
      route: '/settings/backup',
      scenario: 'demo',
      prepareStandIns: ({ storage }) => storage.keyValueStore.setItem(storedSettings.key, '{"appea'),
    });

    expect(screen.getByText('4 photos and 3 spots on this phone')).toBeVisible();
  });

  it('report a failed write', async () => {
    await renderApp({ route: '/settings', scenario: 'disk-full' });

    await pressControl('Dark', 'radio');

    expect(screen.getByText(/Couldn’t save this for next time/)).toBeOnTheScreen();
  });
});

describe('information screens', () => {
  it('state the flat-horizon assumption', async () => {
    await renderApp({ route: '/settings' });

    await pressControl(/About estimates/);

    expect(screen.getByText('A flat horizon')).toBeVisible();
  });

  it('name each of the four services under Privacy', async () => {
    await renderApp({ route: '/settings' });

    await pressControl(/Privacy/);

    expect(screen.getAllByText(/^(Open-Meteo|sunrise-sunset\.org|Nominatim|Google Maps)$/)).toHaveLength(4);
  });

  it('link to a data source', async () => {
    const { standIns } = await renderApp({ route: '/settings/data-sources' });

    await pressControl(/sunrise-sunset\.org/);

    expect(standIns.systemUi.openedUrls).toEqual(['https://sunrise-sunset.org/']);
  });
});

describe('search server', () => {
  it('is kept after a restart', async () => {
    const { standIns } = await renderApp({ route: '/settings/data-sources' });
    await pressControl(/^Search server/);
    await enterText('Server address', 'Geo.Example.org/');
    await pressControl('Save');

    await restartApp(standIns, '/settings/data-sources');

    expect(screen.getByText('geo.example.org')).toBeVisible();
  });

  it('refuses an address without encryption', async () => {
    await renderApp({ route: '/settings/data-sources' });
    await pressControl(/^Search server/);
    await enterText('Server address', 'http://geo.example.org');

    await pressControl('Save');

    expect(screen.getByText('The address must start with https://')).toBeVisible();
  });
});
