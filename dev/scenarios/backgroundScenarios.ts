import { DEMO_SPOTS, GRACA_SPOT } from '../sample-data/sampleSpots';
import type { StandIns } from '../stand-ins/createStandIns';
import type { Scenario } from './Scenario';
import { seedActiveLocation, seedSettings, seedSpots } from './seedStorage';

async function prepareReminders(standIns: StandIns): Promise<void> {
  await seedSpots(standIns, DEMO_SPOTS);
  await seedActiveLocation(standIns, GRACA_SPOT);
  await seedSettings(standIns, { notifyGolden: true, notifySunset: true });
  standIns.notifications.permission.state = 'granted';
}

export const BACKGROUND_SCENARIOS = {
  'reminders-on': {
    description: 'Golden-hour and sunset reminders are on',
    prepareStandIns: prepareReminders,
  },
  'notifications-denied': {
    description: 'Notifications and Live Activities are turned off in the system settings',
    async prepareStandIns(standIns) {
      await prepareReminders(standIns);
      standIns.notifications.permission.state = 'blocked';
      standIns.liveActivity.isAllowed = false;
    },
  },
  'notifications-undetermined': {
    description: 'Reminders are on, and the permission has not been requested',
    async prepareStandIns(standIns) {
      await prepareReminders(standIns);
      standIns.notifications.permission.state = 'undetermined';
    },
  },
  'reminder-spot-unreadable': {
    description: 'Reminders follow a spot, and the database does not open',
    async prepareStandIns(standIns) {
      await prepareReminders(standIns);
      await seedSettings(standIns, { reminderSpotId: GRACA_SPOT.id });
      standIns.storage.canOpenDatabase = false;
    },
  },
  'reminders-error': {
    description: 'The system rejects every reminder',
    async prepareStandIns(standIns) {
      await prepareReminders(standIns);
      standIns.notifications.canSchedule = false;
    },
  },
  'android-background': {
    description: 'The Android widget and countdown, and reminders without exact-alarm access',
    async prepareStandIns(standIns) {
      await prepareReminders(standIns);
      standIns.notifications.hasExactAlarmAccess = false;
      standIns.liveActivity.platform = 'android';
      standIns.widgets.platform = 'android';
    },
  },
} satisfies Record<string, Scenario>;
