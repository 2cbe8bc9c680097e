import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS, roundToMinute } from '@/domain/time/units';

import { LISBON } from '../../dev/sample-data/locations';
import { DEMO_SPOTS } from '../../dev/sample-data/sampleSpots';
import { seedSettings } from '../../dev/scenarios/seedStorage';
import { findReferenceCrossings } from '../support/referenceSun';
import { listPendingReminders, setReminderSwitch } from '../support/reminders';
import { advanceTime, pressControl, renderApp, restartApp, suspendAndResume } from '../support/renderApp';
import { waitForSync } from '../support/waitForSync';

const ROUTE = '/settings/notifications';
const [, , REINE_SPOT] = DEMO_SPOTS;

async function listReminderLocationNames(standIns) {
  const reminders = await listPendingReminders(standIns);
  return [...new Set(reminders.map(({ location }) => location.name))];
}

function enableGoldenReminders(standIns) {
  standIns.notifications.permission.state = 'granted';
  return seedSettings(standIns, { notifyGolden: true, leadMinutes: 15 });
}

describe('reminder scheduling', () => {
  it('schedules 7 reminders, each 15 minutes before a golden-hour start (acceptance check 10)', async () => {
    const startMs = Date.parse('2027-10-12T11:00Z');
    const expectedTriggersMs = findReferenceCrossings(LISBON, { startMs, endMs: startMs + 7 * DAY_MS }, [6])
      .filter(({ direction }) => direction === 'setting')
      .map(({ timestampMs }) => roundToMinute(timestampMs) - 15 * MINUTE_MS);

    const { standIns } = await renderApp({
      now: '2027-10-12T11:00Z',
      prepareStandIns: enableGoldenReminders,
    });

    const reminders = await listPendingReminders(standIns);
    expect(reminders.map(({ triggerMs }) => triggerMs)).toEqual(expectedTriggersMs);
  });

  it('schedules nothing and requests no permission by default', async () => {
    const { standIns } = await renderApp({ route: ROUTE });

    expect(await listPendingReminders(standIns)).toEqual([]);
    expect(standIns.notifications.permission.dialogCount).toBe(0);
  });

  it('extends the reminders to seven days again on a later open', async () => {
    const { standIns } = await renderApp({ route: ROUTE, prepareStandIns: enableGoldenReminders });
    await waitForSync();

    await suspendAndResume(standIns, '2027-10-16T21:00Z');

    expect(await listPendingReminders(standIns)).toHaveLength(7);
  });

  it('keeps a reminder that Android has not delivered when the app opens', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'android-background' });
    await waitForSync();

    await suspendAndResume(standIns, '2027-10-12T18:50+01:00');
    await waitForSync();

    const reminders = await standIns.notifications.listScheduledReminders();
    expect(reminders.map(({ id }) => id)).toContain('sunset-2027-10-12');
  });

  it('has the same reminders after a restart', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'reminders-on' });
    const remindersBeforeRestart = await listPendingReminders(standIns);

    await restartApp(standIns, ROUTE);

    expect(await listPendingReminders(standIns)).toEqual(remindersBeforeRestart);
  });

  it('leaves only the last plan when settings change while the system is still scheduling', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'reminders-on' });
    standIns.notifications.latencyMs = 400;

    for (const [name, isOn] of [
      ['Sunset', false],
      ['Rest Light', true],
      ['Golden-hour start', false],
    ]) {
      await waitForSync();
      await setReminderSwitch(name, isOn);
    }
    await advanceTime(MINUTE_MS);

    const reminders = await listPendingReminders(standIns);
    expect(reminders.map(({ kind }) => kind)).toEqual(Array(7).fill('rest'));
  });

  it('applies a change at once when the app goes to the background', async () => {
    const { standIns } = await renderApp({ route: ROUTE });
    await setReminderSwitch('Sunset', true);

    await suspendAndResume(standIns);

    expect(standIns.notifications.listPendingReminders()).toHaveLength(7);
  });

  it('does not reschedule when another date is selected', async () => {
    const { standIns } = await renderApp({
      route: '/golden-hour',
      scenario: 'sun-times-error',
      prepareStandIns: enableGoldenReminders,
    });
    await waitForSync();

    await pressControl('Next day');
    await waitForSync();

    expect(standIns.notifications.scheduleCallCount).toBe(7);
  });

  it('reports a rejection by the system, and schedules on a retry', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'reminders-error' });
    await waitForSync();
    standIns.notifications.canSchedule = true;

    await pressControl('Try again');

    expect(await listPendingReminders(standIns)).toHaveLength(14);
    expect(screen.queryByText('Couldn’t set your reminders')).toBeNull();
  });
});

describe('reminder location', () => {
  const renderWithReminderSpot = (reminderSpotId, prepareStorage = () => {}) =>
    renderApp({
      route: ROUTE,
      scenario: 'reminders-on',
      async prepareStandIns(standIns) {
        await seedSettings(standIns, { reminderSpotId });
        prepareStorage(standIns.storage);
      },
    });

  it.each(['location-denied', 'no-position-fix'])(
    'schedules nothing in the scenario %s',
    async (scenario) => {
      const { standIns } = await renderApp({
        route: ROUTE,
        scenario,
        prepareStandIns: enableGoldenReminders,
      });

      await advanceTime(MINUTE_MS);

      expect(standIns.notifications.scheduleCallCount).toBe(0);
      expect(screen.getByRole('button', { name: 'Choose a place' })).toBeVisible();
    },
  );

  it('follows the last-used location', async () => {
    const { standIns } = await renderApp({ route: '/golden-hour', scenario: 'reminders-on' });
    await waitForSync();

    await pressControl(/Change location/);
    await pressControl(/Cabo da Roca/, 'radio');
    await waitForSync();

    expect(await listReminderLocationNames(standIns)).toEqual(['Cabo da Roca']);
  });

  it('uses the spot that the user chooses', async () => {
    const { standIns } = await renderWithReminderSpot(null);

    await pressControl(/Last-used location/);
    await pressControl(/Reine/, 'radio');

    expect(await listReminderLocationNames(standIns)).toEqual(['Reine']);
  });

  it('falls back to the last-used location when the chosen spot has been deleted', async () => {
    const { standIns } = await renderWithReminderSpot('deleted-spot-id');

    expect(await listReminderLocationNames(standIns)).toEqual([LISBON.name]);
  });

  it.each([
    ['are still loading', () => new Promise(() => {})],
    ['cannot be read', () => Promise.reject(new Error('unable to open database file'))],
  ])('plans for no other location while the spots %s', async (_, openDatabase) => {
    const { standIns } = await renderWithReminderSpot(REINE_SPOT.id, (storage) =>
      Object.assign(storage, { openDatabase }),
    );

    expect(await listPendingReminders(standIns)).toEqual([]);
  });
});
