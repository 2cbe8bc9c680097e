import { screen } from '@testing-library/react-native';

import { storedLiveSession } from '@/data/storage/backgroundValues';
import { SECOND_MS } from '@/domain/time/units';

import { REINE, SVALBARD } from '../../dev/sample-data/locations';
import { advanceTime, pressControl, renderApp, restartApp, suspendAndResume } from '../support/renderApp';

const ROUTE = '/golden-hour';
const AFTER_GOLDEN_HOUR = '2027-10-12T20:00+01:00';

async function startTracking(options = {}) {
  const { standIns } = await renderApp({ route: ROUTE, scenario: 'reminders-on', ...options });
  await pressControl('Start live tracking');
  return standIns;
}

function queryStopButton() {
  return screen.queryByRole('button', { name: 'Stop live tracking' });
}

describe('starting live tracking', () => {
  it('shows the next golden hour on the Lock Screen', async () => {
    const { liveActivity } = await startTracking();

    expect(liveActivity.content).toMatchObject({
      locationName: 'Miradouro da Graça',
      rangeText: '18:27–19:19',
      sunEventText: 'Sunset 19:03',
      hasGoldenHourStarted: false,
    });
  });

  it('tracks the golden hour in progress, whichever date is selected', async () => {
    const { standIns } = await renderApp({ route: ROUTE, now: '2027-10-12T18:41+01:00' });
    await pressControl('Next day');

    await pressControl('Start live tracking');

    expect(standIns.liveActivity.content).toMatchObject({
      rangeText: '18:27–19:19',
      hasGoldenHourStarted: true,
    });
  });

  it('tracks a golden hour in polar day, which has no sunset', async () => {
    const { liveActivity } = await startTracking({ position: REINE, now: '2027-06-21T21:30Z' });

    expect(liveActivity.content.sunEventText).toBeNull();
  });

  it('becomes available 8 hours before golden hour ends', async () => {
    await renderApp({ route: ROUTE, now: '2027-10-12T11:19:57+01:00' });
    expect(screen.getByRole('button', { name: /Live tracking from 11:20 today/ })).toBeDisabled();

    await advanceTime(3 * SECOND_MS);

    expect(screen.getByRole('button', { name: 'Start live tracking' })).toBeEnabled();
  });

  it('gives the date from which it is available where golden hour is weeks away', async () => {
    await renderApp({ route: ROUTE, position: SVALBARD, now: '2027-06-21T12:00Z' });

    expect(screen.getByText(/^Live tracking from \d\d:\d\d on \d+ Aug$/)).toBeVisible();
  });

  it('replaces the session when another location is tracked', async () => {
    const { liveActivity } = await startTracking();
    await pressControl(/Change location/);
    await pressControl(/Cabo da Roca/, 'radio');

    await pressControl('Track here instead');

    expect(liveActivity.content.locationName).toBe('Cabo da Roca');
    expect(screen.queryByText('Miradouro da Graça')).toBeNull();
  });

  it.each([
    ['ios', 0],
    ['android', 1],
  ])('on %s shows %d notification permission dialogs', async (platform, expectedCount) => {
    const { notifications } = await startTracking({
      scenario: 'empty',
      prepareStandIns: ({ liveActivity }) => (liveActivity.platform = platform),
    });

    expect(notifications.permission.dialogCount).toBe(expectedCount);
  });

  it('explains a refusal by the system', async () => {
    await startTracking({ scenario: 'notifications-denied' });

    expect(screen.getByText('Live tracking is blocked')).toBeVisible();
    expect(queryStopButton()).toBeNull();
  });

  it('starts nothing when the session cannot be stored', async () => {
    const { liveActivity } = await startTracking({
      prepareStandIns: ({ storage }) => (storage.isDiskFull = true),
    });

    expect(screen.getByText('Couldn’t start live tracking')).toBeVisible();
    expect(liveActivity.content).toBeNull();
  });
});

describe('a live session', () => {
  it('ends when the user stops it', async () => {
    const { liveActivity, storage } = await startTracking();

    await pressControl('Stop live tracking');

    expect(liveActivity.content).toBeNull();
    expect(await storedLiveSession.readValue(storage.keyValueStore)).toMatchObject({ state: 'ended' });
  });

  it('stays stopped after a restart even if the disk was full', async () => {
    const standIns = await startTracking();
    standIns.storage.isDiskFull = true;
    await pressControl('Stop live tracking');

    await restartApp(standIns, '/settings');

    expect(standIns.liveActivity.content).toBeNull();
  });

  it('is restored at launch without a second activity', async () => {
    const standIns = await startTracking();

    await restartApp(standIns, ROUTE);

    expect(queryStopButton()).toBeVisible();
    expect(standIns.liveActivity.startCount).toBe(1);
  });

  it('shows its activity again at launch if a reboot has removed it', async () => {
    const standIns = await startTracking();
    standIns.liveActivity.content = null;

    await restartApp(standIns, '/settings');

    expect(standIns.liveActivity.content).toMatchObject({ rangeText: '18:27–19:19' });
  });

  it('ends when the user has dismissed its activity', async () => {
    const standIns = await startTracking();
    standIns.liveActivity.content = null;

    await suspendAndResume(standIns);

    expect(queryStopButton()).toBeNull();
  });

  it('updates its activity when golden hour starts', async () => {
    const { liveActivity } = await startTracking({ now: '2027-10-12T18:27:05+01:00' });

    await advanceTime(20 * SECOND_MS);

    expect(liveActivity.content.hasGoldenHourStarted).toBe(true);
  });

  it('ends at the end of golden hour while the app is open', async () => {
    const { liveActivity } = await startTracking({ now: '2027-10-12T19:19:10+01:00' });

    await advanceTime(20 * SECOND_MS);

    expect(liveActivity.content).toBeNull();
  });

  it('ends on the next open if it expired in the background', async () => {
    const standIns = await startTracking();

    await suspendAndResume(standIns, AFTER_GOLDEN_HOUR);

    expect(standIns.liveActivity.content).toBeNull();
  });

  it('ends at launch if it expired while the app was closed', async () => {
    const standIns = await startTracking();
    standIns.clock.setNow(AFTER_GOLDEN_HOUR);

    await restartApp(standIns, '/settings');

    expect(standIns.liveActivity.content).toBeNull();
  });
});
