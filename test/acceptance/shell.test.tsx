import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/renderApp';

describe('app shell', () => {
  it('starts on a retry after the settings could not be read', async () => {
    const { standIns } = await renderApp({ scenario: 'startup-error' });
    standIns.storage.canReadKeyValues = true;

    await pressControl('Try again');

    expect(screen.getByRole('tab', { name: 'Horizon' })).toBeSelected();
  });

  it('recovers on a retry after a screen has thrown', async () => {
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockImplementation(() => {});
    const MapView = jest.fn().mockImplementation(() => {
      throw new Error('native view failed');
    });
    await renderApp({ prepareStandIns: ({ map }) => Object.assign(map, { MapView }) });
    jest.mocked(console.error).mockClear();
    MapView.mockImplementation(() => null);

    await pressControl('Try again');

    expect(screen.getByRole('tab', { name: 'Horizon' })).toBeSelected();
  });

  it('leads from an unknown link to the first tab', async () => {
    const { getPathname } = await renderApp({ route: '/no-such-route' });

    await pressControl('Go back');

    expect(getPathname()).toBe('/horizon');
  });

  it('shows sun times while the database does not open', async () => {
    await renderApp({ route: '/golden-hour', scenario: 'database-error' });

    expect(screen.getByText('Sunset 19:03')).toBeVisible();
  });

  it('opens the journal on a retry after the database could not be opened', async () => {
    const { standIns } = await renderApp({ route: '/settings/backup', scenario: 'database-error' });
    standIns.storage.canOpenDatabase = true;

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Back up to a folder' })).toBeVisible();
  });
});
