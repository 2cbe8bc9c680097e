import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { listEnabledReminderKinds } from '@/domain/reminders/reminder';
import { useAppStore, useDependencies } from '@/state/AppContext';
import type { RemindersState } from '@/state/stores/reminderStore';

const PROBLEM_TEXTS = {
  refused: {
    icon: 'notifications-off-outline',
    title: 'Notifications are off',
    message:
      'Your phone isn’t letting Longlight send reminders. Allow notifications in Settings to use them.',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: 'Couldn’t set your reminders',
    message: 'Your phone didn’t accept them, so some may not arrive.',
  },
  requestable: {
    icon: 'notifications-outline',
    title: 'One step left',
    message: 'Your reminders start once you allow notifications.',
  },
  inexact: {
    icon: 'alarm-outline',
    title: 'Reminders may be late',
    message: 'Android can hold them back for an hour or more unless you allow Alarms & reminders.',
  },
} as const;

/** Returns the most serious obstacle to punctual reminders, or null if there is none. */
function findProblem(state: RemindersState, hasEnabledKind: boolean): keyof typeof PROBLEM_TEXTS | null {
  if (state.access === 'refused') return 'refused';
  if (!hasEnabledKind) return null;
  if (state.hasSchedulingFailed) return 'failed';
  if (state.access === 'requestable') return 'requestable';
  return state.canScheduleExactAlarms ? null : 'inexact';
}

export function ReminderProblemNotice(): ReactElement | null {
  const { notificationService, systemUi } = useDependencies();
  const reminders = useAppStore('reminders', (state) => state);
  const hasEnabledKind = useAppStore(
    'settings',
    (state) => listEnabledReminderKinds(state.settings).length > 0,
  );
  const problem = findProblem(reminders, hasEnabledKind);
  if (!problem) return null;

  const actions = {
    refused: { label: 'Open Settings', onPress: systemUi.openAppSettings },
    failed: { label: 'Try again', onPress: reminders.refreshReminders },
    requestable: { label: 'Allow notifications', onPress: reminders.requestAccess },
    inexact: { label: 'Allow exact timing', onPress: notificationService.openExactAlarmSettings },
  };
  return (
    <Notice
      {...PROBLEM_TEXTS[problem]}
      tone={problem === 'failed' ? 'error' : 'primary'}
      action={actions[problem]}
    />
  );
}
