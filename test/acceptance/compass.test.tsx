import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { getAnimatedStyle } from 'react-native-reanimated';

import { SECOND_MS } from '@/domain/time/units';

import { listRerenderedRegions } from '../support/listRerenderedRegions';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const STATIC_DIAL_LABEL = 'Compass, fixed with north up';
const CALIBRATION_HINT = 'Calibrate the compass';

async function emitHeadings(standIns, ...headingsDeg) {
  for (const headingDeg of headingsDeg) {
    act(() => standIns.heading.emitHeading(headingDeg));
    await advanceTime(SECOND_MS / 2);
  }
}

function getDialRotationDeg() {
  const dial = screen.getByTestId('compass-dial', { includeHiddenElements: true });
  return parseFloat(getAnimatedStyle(dial).transform[0].rotate);
}

describe('the live compass', () => {
  it('shows the bearings of the sunrise, the sunset and the sun', async () => {
    await renderApp();

    expect(screen.getByText('99° E')).toBeVisible();
    expect(screen.getByText('261° W')).toBeVisible();
    expect(screen.getByText('253° WSW')).toBeVisible();
  });

  it('says how far to turn to face the sunset', async () => {
    await renderApp();

    expect(screen.getByLabelText('Compass, heading 232° SW')).toBeVisible();
    expect(screen.getByText('Turn 29° right to face the sunset')).toBeVisible();
  });

  it('takes the shorter arc across north in both directions', async () => {
    const { standIns } = await renderApp();
    await emitHeadings(standIns, 17.4);
    const startDeg = getDialRotationDeg();

    await emitHeadings(standIns, 358.7);
    expect(getDialRotationDeg() - startDeg).toBeCloseTo(18.7);

    await emitHeadings(standIns, 17.4);
    expect(getDialRotationDeg()).toBeCloseTo(startDeg);
  });

  it('reads a heading of −3° as 357°', async () => {
    const { standIns } = await renderApp();

    await emitHeadings(standIns, -3);

    expect(screen.getByText('357°')).toBeVisible();
  });

  it('re-renders only the heading and the turn readouts for a sample', async () => {
    const { standIns } = await renderApp();
    const expectedRegions = ['heading-readout', 'turn-readout'];

    const regions = await listRerenderedRegions(expectedRegions, async () =>
      act(() => standIns.heading.emitHeading(240)),
    );

    expect(regions).toEqual(expectedRegions);
  });

  it.each([
    [1, 'while the heading jitters around the sunset', [261, 265, 260, 257, 262]],
    [2, 'when the user turns away and back', [261, 300, 261]],
  ])('plays %d haptics %s', async (expectedCount, _description, headingsDeg) => {
    const { standIns } = await renderApp();
    Haptics.notificationAsync.mockClear();

    await emitHeadings(standIns, ...headingsDeg);

    expect(screen.getByText('You’re facing the sunset')).toBeVisible();
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(expectedCount);
  });

  it('shows the calibration hint only after poor accuracy has lasted', async () => {
    await renderApp({ scenario: 'compass-uncalibrated' });
    expect(screen.queryByText(CALIBRATION_HINT)).toBeNull();

    await advanceTime(3 * SECOND_MS);

    expect(screen.getByText(CALIBRATION_HINT)).toBeVisible();
  });

  it('removes the calibration hint with the first accurate sample', async () => {
    const { standIns } = await renderApp({ scenario: 'compass-uncalibrated' });
    await advanceTime(3 * SECOND_MS);

    await emitHeadings(standIns, 232);

    expect(screen.queryByText(CALIBRATION_HINT)).toBeNull();
  });

  it('says when the bearings are for a place far from the phone', async () => {
    await renderApp({ scenario: 'ridge' });

    expect(screen.getByText(/^You’re 1,6\d\d km from this place/)).toBeVisible();
  });

  it('has no distance notice at a spot near the phone', async () => {
    await renderApp({ scenario: 'nearby-spots' });

    expect(screen.queryByText(/from this place/)).toBeNull();
  });
});

describe('the heading subscription', () => {
  it('stops in another tab and resumes on return', async () => {
    const { standIns } = await renderApp();

    await pressControl('Gallery', 'tab');
    expect(standIns.heading.listeners.size).toBe(0);

    await pressControl('Horizon', 'tab');
    expect(standIns.heading.listeners.size).toBe(1);
  });

  it('stops in the background', async () => {
    const { standIns } = await renderApp();

    act(() => standIns.device.setForeground(false));

    expect(standIns.heading.listeners.size).toBe(0);
  });
});

describe('the static dial', () => {
  it.each([
    ['no-magnetometer', 'No compass sensor'],
    ['no-true-heading', 'Can’t find true north'],
    ['offline-location-denied', 'The compass needs location access'],
  ])('says why it is north up in scenario %s', async (scenario, expectedReason) => {
    await renderApp({ scenario });

    expect(screen.getByLabelText(STATIC_DIAL_LABEL)).toBeVisible();
    expect(screen.getByText(expectedReason)).toBeVisible();
  });

  it('returns to north, and not to 359°, when the true heading becomes −1', async () => {
    const { standIns } = await renderApp();

    await emitHeadings(standIns, 270, -1);

    expect(getDialRotationDeg() % 360).toBeCloseTo(0);
    expect(screen.queryByText(/359°|to face the/)).toBeNull();
  });

  it('gives a reason when the watcher never emits', async () => {
    await renderApp({ prepareStandIns: ({ heading }) => (heading.sample = null) });

    await advanceTime(4 * SECOND_MS);

    expect(screen.getByText('Can’t find true north')).toBeVisible();
  });

  it('becomes live when the user allows location access', async () => {
    await renderApp({ scenario: 'offline-location-denied' });

    await pressControl('Allow location');

    expect(screen.getByLabelText('Compass, heading 232° SW')).toBeVisible();
  });

  it('offers the system settings when the permission is blocked', async () => {
    const { standIns } = await renderApp({
      scenario: 'nearby-spots',
      prepareStandIns: ({ location }) => (location.permission.state = 'blocked'),
    });

    await pressControl('Open Settings');

    expect(standIns.systemUi.settingsOpenCount).toBe(1);
  });
});
