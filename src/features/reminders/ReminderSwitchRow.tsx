import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { SwitchRow } from '@/components/SwitchRow';
import { REMINDER_SETTING_KEYS, type ReminderKind } from '@/domain/reminders/reminder';
import { useAppStore } from '@/state/AppContext';
import { usePlanningState } from '@/state/hooks/usePlanningState';
import { useSetting } from '@/state/hooks/usePreferences';

import type { NextReminder } from './useNextReminders';

const ROW_TEXTS: Record<ReminderKind, { icon: IconName; title: string; description: string }> = {
  golden: { icon: 'sunny-outline', title: 'Golden-hour start', description: 'For the evening light' },
  sunset: { icon: 'compass-outline', title: 'Sunset', description: 'With its direction' },
  rest: { icon: 'moon-outline', title: 'Rest Light', description: 'To warm your screen' },
  morningGolden: {
    icon: 'cafe-outline',
    title: 'Morning golden\u00A0hour',
    description: 'For the early start',
  },
};

interface ReminderSwitchRowProps {
  kind: ReminderKind;
  nextReminders: readonly NextReminder[] | null;
  title?: string;
}

export function ReminderSwitchRow({
  kind,
  nextReminders,
  title = ROW_TEXTS[kind].title,
}: ReminderSwitchRowProps): ReactElement {
  const [isEnabled, setIsEnabled] = useSetting(REMINDER_SETTING_KEYS[kind]);
  const hasNoLocation = usePlanningState('reminderSpotId').status === 'no-location';
  const access = useAppStore('reminders', (state) => state.access);
  const hasSchedulingFailed = useAppStore('reminders', (state) => state.hasSchedulingFailed);
  const requestAccess = useAppStore('reminders', (state) => state.requestAccess);

  async function handleChange(isOn: boolean): Promise<void> {
    // The choice is kept after a refusal, so that it takes effect once the user allows notifications.
    setIsEnabled(isOn);
    if (isOn) await requestAccess();
  }

  function getSubtitle(): string {
    if (!isEnabled) return ROW_TEXTS[kind].description;
    if (access !== 'granted') return 'Waiting for permission';
    if (!nextReminders) return hasNoLocation ? 'Waiting for a place' : 'For your chosen spot';
    if (hasSchedulingFailed) return 'May not arrive';
    const next = nextReminders.find((reminder) => reminder.kind === kind);
    return next ? `Reminder at ${next.triggerText}` : 'None within a week';
  }

  return (
    <SwitchRow
      icon={ROW_TEXTS[kind].icon}
      title={title}
      subtitle={getSubtitle()}
      isOn={isEnabled}
      isDisabled={access === 'refused'}
      onChange={handleChange}
    />
  );
}
