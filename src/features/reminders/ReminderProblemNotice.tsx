import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { listEnabledReminderKinds } from '@/domain/reminders/reminder';
import { useAppStore, useDependencies } from '@/state/AppContext';

/** Explains the most serious obstacle to punctual reminders, if there is one. */
export function ReminderProblemNotice(): ReactElement | null {
  const { notificationService, systemUi } = useDependencies();
  const reminders = useAppStore('reminders', (state) => state);
  const hasEnabledKind = useAppStore(
    'settings',
    (state) => listEnabledReminderKinds(state.settings).length > 0,
  );

  if (reminders.access === 'refused') {
    return (
      <Notice
        icon="notifications-off-outline"
        tone="primary"
        title="Notifications are off"
        message="Your phone isn’t letting Longlight send reminders. Allow notifications in Settings to use them."
        action={{ label: 'Open Settings', onPress: systemUi.openAppSettings }}
      />
    );
  }
  if (!hasEnabledKind) return null;
  if (reminders.hasSchedulingFailed) {
    return (
      <Notice
        icon="alert-circle-outline"
        tone="error"
        title="Couldn’t set your reminders"
        message="Your phone didn’t accept them, so some may not arrive."
        action={{ label: 'Try again', onPress: reminders.refreshReminders }}
      />
    );
  }
  if (reminders.access === 'requestable') {
    return (
      <Notice
        icon="notifications-outline"
        tone="primary"
        title="One step left"
        message="Your reminders start once you allow notifications."
        action={{ label: 'Allow notifications', onPress: reminders.requestAccess }}
      />
    );
  }
  if (!reminders.canScheduleExactAlarms) {
    return (
      <Notice
        icon="alarm-outline"
        tone="primary"
        title="Reminders may be late"
        message="Android can hold them back for an hour or more unless you allow Alarms & reminders."
        action={{ label: 'Allow exact timing', onPress: notificationService.openExactAlarmSettings }}
      />
    );
  }
  return null;
}
