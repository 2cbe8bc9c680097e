import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { ScrollView } from 'react-native';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const FRAME_DURATION_MS = 17;

beforeEach(() => jest.clearAllMocks());

describe('splash screen', () => {
  it.each([
    ['/', 'empty'],
    ['/', null],
    ['/', 'startup-error'],
    ['/today', 'database-error'],
    ['/no-such-route', 'empty'],
  ])('is hidden after a launch at %s in the scenario %s', async (route, scenario) => {
    await renderApp({ route, scenario });

    expect(hideSplashScreen).toHaveBeenCalled();
  });

  it('remains while a widget link waits for its spot', async () => {
    const openDatabase = () => new Promise(() => {});

    await renderApp({
      route: '/today',
      prepareStandIns: ({ storage }) => Object.assign(storage, { openDatabase }),
    });

    expect(hideSplashScreen).not.toHaveBeenCalled();
  });
});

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

  it('scrolls to the top on a tap on the active tab', async () => {
    await renderApp({ route: '/golden-hour' });

    await pressControl('Golden Hour', 'tab');
    await advanceTime(FRAME_DURATION_MS);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true });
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

describe('drag indicator', () => {
  it('shows on a sheet that can be dragged', async () => {
    await renderApp();

    await pressControl(/Change location$/);

    expect(screen.getByTestId('drag-indicator')).toBeVisible();
  });

  it('does not show on the date sheet, which cannot be dragged', async () => {
    await renderApp();

    await pressControl(/Choose a date/);

    expect(screen.getByRole('heading', { name: 'Choose a date' })).toBeVisible();
    expect(screen.queryByTestId('drag-indicator')).toBeNull();
  });
});
