import { screen } from '@testing-library/react-native';

import { createRepositories } from '@/data/repositories/createRepositories';
import { POSITION_TIMEOUT_MS } from '@/state/stores/locationStore';

import { LISBON, NEW_YORK, OIA } from '../../dev/sample-data/locations';
import { createSampleSpot, createSampleSpots } from '../../dev/sample-data/sampleSpots';
import { seedActiveLocation, seedSettings, seedSpots } from '../../dev/scenarios/seedStorage';
import { advanceTime, pressControl, renderApp, restartApp, suspendAndResume } from '../support/renderApp';

function getLocationHeader() {
  return screen.getByRole('button', { name: /Change location$/ });
}

describe('without a position fix', () => {
  it('says that it is finding the position until the timeout', async () => {
    await renderApp({ scenario: 'no-position-fix' });

    await advanceTime(POSITION_TIMEOUT_MS - 1);

    expect(screen.getByText('Finding your position')).toBeVisible();
  });

  it('shows "Choose a place" and the cause after the timeout', async () => {
    await renderApp({ scenario: 'no-position-fix' });

    await advanceTime(POSITION_TIMEOUT_MS);

    expect(screen.getByText('Choose a place')).toBeVisible();
    expect(screen.getByText('Couldn’t find your position')).toBeVisible();
  });

  it('shows "Choose a place" at once when the request fails', async () => {
    await renderApp({ prepareStandIns: ({ location }) => (location.position = 'error') });

    expect(screen.getByText('Choose a place')).toBeVisible();
  });

  it('requests and schedules nothing for a default location', async () => {
    const { standIns } = await renderApp({
      scenario: 'no-position-fix',
      async prepareStandIns(standIns) {
        standIns.notifications.permission.state = 'granted';
        await seedSettings(standIns, { notifyGolden: true });
      },
    });

    await advanceTime(2 * POSITION_TIMEOUT_MS);

    expect(standIns.network.requests).toEqual([]);
    expect(standIns.notifications.listPendingReminders()).toEqual([]);
  });
});

describe('without the location permission', () => {
  const renderWithDeniedPermission = (route?: string) =>
    renderApp({ route, prepareStandIns: ({ location }) => (location.permission.state = 'denied') });

  it.each(['/horizon', '/golden-hour', '/atmosphere'])(
    'shows "Choose a place" and no dialog at %s',
    async (route) => {
      const { standIns } = await renderWithDeniedPermission(route);

      expect(screen.getByText('Choose a place')).toBeVisible();
      expect(standIns.location.permission.dialogCount).toBe(0);
    },
  );

  it('requests the permission again on a tap', async () => {
    await renderWithDeniedPermission();

    await pressControl('Use my location');

    expect(getLocationHeader()).toHaveTextContent(/Current location/);
  });

  it('offers the system settings when the permission is blocked', async () => {
    const { standIns } = await renderApp({ scenario: 'location-denied' });
    await pressControl('Use my location');

    await pressControl('Open Settings');

    expect(standIns.systemUi.settingsOpenCount).toBe(1);
  });

  it('uses the position once the permission is granted in the system settings', async () => {
    const { standIns } = await renderApp({ scenario: 'location-denied' });

    standIns.location.permission.state = 'granted';
    await suspendAndResume(standIns);

    expect(getLocationHeader()).toHaveTextContent(/Current location/);
  });
});

describe('a stored position', () => {
  it('is labelled as the last position after the permission is withdrawn', async () => {
    await renderApp({ scenario: 'location-withdrawn' });

    expect(getLocationHeader()).toHaveAccessibleName(/^Last position, Location is off/);
  });

  it('is labelled as the last position when a new fix fails', async () => {
    const { standIns } = await renderApp();

    standIns.location.position = 'error';
    await suspendAndResume(standIns);

    expect(getLocationHeader()).toHaveAccessibleName(/^Last position, Can’t locate you/);
  });

  it('is labelled as live again after a fix at the same coordinates', async () => {
    const { standIns } = await renderApp({ scenario: 'location-withdrawn' });

    standIns.location.permission.state = 'granted';
    await suspendAndResume(standIns);

    expect(getLocationHeader()).toHaveAccessibleName(/^Current location, Your position/);
  });

  it('follows the phone when the app returns to the foreground', async () => {
    const { standIns } = await renderApp();

    standIns.location.position = OIA;
    await suspendAndResume(standIns);

    expect(getLocationHeader()).toHaveTextContent(/Athens time/);
  });
});

describe('location switcher', () => {
  async function switchTo(optionName: RegExp) {
    await pressControl(/Change location$/);
    await pressControl(optionName, 'radio');
  }

  it('makes a saved spot the active location while offline', async () => {
    await renderApp({ scenario: 'offline' });

    await switchTo(/Cabo da Roca/);

    expect(getLocationHeader()).toHaveAccessibleName(/^Cabo da Roca, Saved spot/);
  });

  it('returns from a spot to the position', async () => {
    await renderApp({ scenario: 'varied-spots' });

    await switchTo(/Use my location/);

    expect(getLocationHeader()).toHaveTextContent(/Current location/);
  });

  it('keeps the chosen spot active in another tab after a restart', async () => {
    const { standIns } = await renderApp({ scenario: 'varied-spots' });
    await switchTo(/Cabo da Roca/);

    await restartApp(standIns, '/atmosphere');

    expect(getLocationHeader()).toHaveTextContent(/Cabo da Roca/);
  });

  it('lists the active spot even if it is the oldest of many', async () => {
    const spots = createSampleSpots(20);
    await renderApp({
      async prepareStandIns(standIns) {
        await seedSpots(standIns, spots);
        await seedActiveLocation(standIns, spots[19]);
      },
    });

    await pressControl(/Change location$/);

    expect(screen.getByRole('radio', { name: spots[19].name })).toBeChecked();
  });
});

describe('time zone of a location', () => {
  it('shows the local time and the difference for New York on a phone in Paris', async () => {
    await renderApp({
      now: '2024-12-28T01:40:00+01:00',
      async prepareStandIns(standIns) {
        standIns.device.locale.timeZone = 'Europe/Paris';
        await seedActiveLocation(standIns, NEW_YORK);
      },
    });

    expect(getLocationHeader()).toHaveTextContent(/19:40 New York time · 6 h behind/);
  });

  it('replaces the zone of a place with the one in a service response', async () => {
    await renderApp({
      route: '/atmosphere',
      prepareStandIns: (standIns) => seedActiveLocation(standIns, { ...LISBON, timeZone: 'Europe/Madrid' }),
    });

    expect(getLocationHeader()).toHaveTextContent(/Chosen place · Lisbon time/);
  });

  it('stores the corrected zone with a spot', async () => {
    const spot = createSampleSpot(0, { ...LISBON, timeZone: 'Europe/Madrid' });
    const { standIns } = await renderApp({
      route: '/atmosphere',
      async prepareStandIns(standIns) {
        await seedSpots(standIns, [spot]);
        await seedActiveLocation(standIns, spot);
      },
    });

    const storedSpots = await createRepositories(standIns.storage.openDatabase).spots.listSpots();

    expect(storedSpots).toMatchObject([{ timeZone: 'Europe/Lisbon' }]);
    expect(getLocationHeader()).toHaveTextContent(/Saved spot · Lisbon time/);
  });

  it('says that times follow the phone when the platform rejects the zone', async () => {
    await renderApp({
      async prepareStandIns(standIns) {
        standIns.network.isOnline = false;
        await seedActiveLocation(standIns, { ...LISBON, timeZone: 'Europe/Unknown' });
      },
    });

    expect(getLocationHeader()).toHaveTextContent(/Zone unknown · times follow your phone/);
  });
});
