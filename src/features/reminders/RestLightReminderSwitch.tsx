import type { ReactElement } from 'react';

import { ReminderProblemNotice } from './ReminderProblemNotice';
import { ReminderSwitchRow } from './ReminderSwitchRow';
import { useNextReminders } from './useNextReminders';

/** The Rest Light toggle with its permission handling, for a card outside Settings. */
export function RestLightReminderSwitch(): ReactElement {
  const nextReminders = useNextReminders();
  return (
    <>
      <ReminderSwitchRow kind="rest" title="Remind me" nextReminders={nextReminders} />
      <ReminderProblemNotice />
    </>
  );
}
