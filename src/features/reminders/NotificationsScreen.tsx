import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { REMINDER_KINDS } from '@/domain/reminders/reminder';
import { usePlanningState } from '@/state/hooks/usePlanningState';

import { BackgroundLocationCard } from '../background-location/BackgroundLocationCard';
import { LeadTimeCard } from './LeadTimeCard';
import { PolarReminderNotice } from './PolarReminderNotice';
import { ReminderPreview } from './ReminderPreview';
import { ReminderProblemNotice } from './ReminderProblemNotice';
import { ReminderSwitchRow } from './ReminderSwitchRow';
import { useNextReminders } from './useNextReminders';

export function NotificationsScreen(): ReactElement {
  const planning = usePlanningState('reminderSpotId');
  const nextReminders = useNextReminders();
  // No reminder can be planned without a location, so its card then comes first.
  const needsLocation = planning.status !== 'ready';
  const locationCard = <BackgroundLocationCard title="Reminder location" settingKey="reminderSpotId" />;

  return (
    <StackScreen title="Notifications">
      {needsLocation && locationCard}
      {nextReminders && <ReminderPreview nextReminders={nextReminders} />}
      <ReminderProblemNotice />
      {planning.status === 'ready' && <PolarReminderNotice location={planning.input.location} />}
      <Card title="Remind me of">
        {REMINDER_KINDS.map((kind) => (
          <ReminderSwitchRow key={kind} kind={kind} nextReminders={nextReminders} />
        ))}
      </Card>
      <LeadTimeCard />
      {!needsLocation && locationCard}
      <Text variant="caption" color="textSecondary" align="center">
        Times follow the clock at the reminder location. Each time you open Longlight, it sets your reminders
        for the next seven days.
      </Text>
    </StackScreen>
  );
}
