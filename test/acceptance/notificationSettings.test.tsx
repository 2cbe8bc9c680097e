import { screen } from '@testing-library/react-native';

import { LISBON_EVENING, SVALBARD } from '../../dev/sample-data/locations';
import { listPendingReminders, setReminderSwitch } from '../support/reminders';
import { pressControl, renderApp, suspendAndResume } from '../support/renderApp';
import { dragScrubArea, stepScrubArea } from '../support/scrubGestures';
import { waitForSync } from '../support/waitForSync';

const ROUTE = '/settings/notifications';

describe('notification settings', () => {
  it('shows the next trigger of each reminder that is on', async () => {
    await renderApp({ route: ROUTE, scenario: 'reminders-on', now: '2027-10-12T11:00Z' });

    expect(screen.getByText('Reminder at 18:12 today')).toBeVisible();
    expect(screen.getByText('Reminder at 18:48 today')).toBeVisible();
  });

  it('says that reminders keep their spot while the journal is unreadable', async () => {
    await renderApp({ route: ROUTE, scenario: 'reminder-spot-unreadable' });

    expect(screen.getAllByText('For your chosen spot')).toHaveLength(2);
  });

  it('shows no trigger after the system has rejected the reminders', async () => {
    await renderApp({ route: ROUTE, scenario: 'reminders-error' });

    await waitForSync();

    expect(screen.getAllByText('May not arrive')).toHaveLength(2);
  });

  it('moves the triggers with the lead time', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'reminders-on', now: LISBON_EVENING });

    await dragScrubArea('lead-time-slider', 0.35);
    await pressControl('One minute more');

    const [reminder] = await listPendingReminders(standIns);
    expect(screen.getByText('21 min before')).toBeVisible();
    expect(reminder.triggerMs).toBe(Date.parse('2027-10-12T18:42+01:00'));
  });

  it.each([
    [0, 'decrement', 'As it starts'],
    [1, 'increment', '60 min before'],
  ])('keeps the lead time in range at slider position %d', async (fraction, actionName, expectedText) => {
    await renderApp({ route: ROUTE });

    await dragScrubArea('lead-time-slider', fraction);
    await stepScrubArea('lead-time-slider', actionName);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('explains that polar day has no reminders', async () => {
    const { standIns } = await renderApp({
      route: ROUTE,
      scenario: 'reminders-on',
      position: SVALBARD,
      now: '2027-06-21T12:00Z',
    });

    expect(await listPendingReminders(standIns)).toEqual([]);
    expect(screen.getByText('No sunset today (polar day)')).toBeVisible();
  });
});

describe('notification permissions', () => {
  it('requests the permission once, at the first toggle', async () => {
    const { standIns } = await renderApp({ route: ROUTE });

    await setReminderSwitch('Sunset', true);
    await setReminderSwitch('Rest Light', true);

    expect(standIns.notifications.permission.dialogCount).toBe(1);
  });

  it('requests the permission where Android reports it as denied before the first request', async () => {
    const { standIns } = await renderApp({
      route: ROUTE,
      prepareStandIns: ({ notifications }) => (notifications.permission.state = 'denied'),
    });

    await setReminderSwitch('Sunset', true);

    expect(await listPendingReminders(standIns)).toHaveLength(7);
  });

  it.each(['denied', 'blocked'])(
    'disables the toggles and offers Open Settings once %s',
    async (dialogResult) => {
      const { standIns } = await renderApp({ route: ROUTE });
      standIns.notifications.permission.dialogResult = dialogResult;

      await setReminderSwitch('Sunset', true);
      await suspendAndResume(standIns);

      expect(screen.getByText('Rest Light')).toBeDisabled();
      expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
    },
  );

  it('schedules once the user allows notifications in the system settings', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'notifications-denied' });

    standIns.notifications.permission.state = 'granted';
    await suspendAndResume(standIns);

    expect(await listPendingReminders(standIns)).toHaveLength(14);
  });

  it('links to the exact-alarm setting', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'android-background' });

    await pressControl('Allow exact timing');

    expect(standIns.notifications.exactAlarmSettingsOpenCount).toBe(1);
  });

  it('schedules every reminder again once exact alarms are allowed', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'android-background' });
    await waitForSync();

    standIns.notifications.hasExactAlarmAccess = true;
    await suspendAndResume(standIns);
    await waitForSync();

    expect(standIns.notifications.scheduleCallCount).toBe(2 * 14);
  });
});
