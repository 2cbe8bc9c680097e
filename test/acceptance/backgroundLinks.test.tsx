import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { LISBON, OIA } from '../../dev/sample-data/locations';
import { DEMO_SPOTS } from '../../dev/sample-data/sampleSpots';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const [, ROCA_SPOT] = DEMO_SPOTS;
const ROCA = { ...ROCA_SPOT, source: 'spot', spotId: ROCA_SPOT.id };

async function tapReminder({ notifications }, kind, location = ROCA) {
  act(() => notifications.tapReminder({ kind, location }));
  await advanceTime();
}

function getLocationButton() {
  return screen.getByRole('button', { name: /Change location/ });
}

describe('a tap on a reminder', () => {
  it.each([
    ['golden', '/golden-hour'],
    ['morningGolden', '/golden-hour'],
    ['sunset', '/horizon'],
    ['rest', '/rest-light'],
  ])('of kind %s opens %s', async (kind, expectedPathname) => {
    const { standIns, getPathname } = await renderApp({ route: '/gallery', scenario: 'reminders-on' });

    await tapReminder(standIns, kind);

    expect(getPathname()).toBe(expectedPathname);
  });

  it('opens its screen and spot from a cold start', async () => {
    const { getPathname } = await renderApp({
      scenario: 'reminders-on',
      prepareStandIns: ({ notifications }) => notifications.tapReminder({ kind: 'golden', location: ROCA }),
    });

    expect(getPathname()).toBe('/golden-hour');
    expect(getLocationButton()).toHaveTextContent(/Cabo da Roca/);
  });

  it('closes the screens above the tabs', async () => {
    const { standIns, getPathname } = await renderApp({ route: '/horizon', scenario: 'reminders-on' });
    await pressControl('Settings');

    await tapReminder(standIns, 'golden');

    expect(getPathname()).toBe('/golden-hour');
    expect(router.canDismiss()).toBe(false);
  });

  it('closes a sheet of the screen that it leaves', async () => {
    const { standIns } = await renderApp({ route: '/golden-hour', scenario: 'reminders-on' });
    await pressControl(/Change location/);

    await tapReminder(standIns, 'rest');

    expect(screen.queryByText('Search for a place', { includeHiddenElements: true })).toBeNull();
  });

  it('returns to today', async () => {
    const { standIns } = await renderApp({ route: '/golden-hour', scenario: 'reminders-on' });
    await pressControl('Next day');

    await tapReminder(standIns, 'golden');

    expect(screen.getByText('Today, Tue 12 Oct')).toBeVisible();
  });

  it('opens the location of a spot that has been deleted since', async () => {
    const { standIns } = await renderApp({ route: '/golden-hour' });

    await tapReminder(standIns, 'golden', { ...OIA, source: 'spot', spotId: 'deleted-spot-id' });

    expect(getLocationButton()).toHaveTextContent(/Oia/);
  });

  it('keeps following the phone when the reminder was for its last position', async () => {
    const { standIns } = await renderApp({ route: '/golden-hour', position: OIA });

    await tapReminder(standIns, 'golden', { ...LISBON, source: 'position', spotId: null });

    expect(getLocationButton()).toHaveTextContent(/Current location/);
  });
});

describe('the link of a widget or live activity', () => {
  it('opens Golden Hour at its spot from a cold start', async () => {
    const { getPathname } = await renderApp({
      route: `/today?spotId=${ROCA.spotId}`,
      scenario: 'reminders-on',
    });

    expect(getPathname()).toBe('/golden-hour');
    expect(getLocationButton()).toHaveTextContent(/Cabo da Roca/);
  });

  it('switches a running app to Golden Hour without a second set of tabs', async () => {
    const { getPathname } = await renderApp({ route: '/gallery', scenario: 'reminders-on' });

    act(() => router.navigate('/today'));
    await advanceTime();

    expect(getPathname()).toBe('/golden-hour');
    expect(router.canDismiss()).toBe(false);
  });

  it('keeps the active location when its spot is unknown', async () => {
    await renderApp({ route: '/today?spotId=deleted-spot-id', scenario: 'reminders-on' });

    expect(getLocationButton()).toHaveTextContent(/Miradouro da Graça/);
  });
});
