import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';

import { resolvePlanningDays } from '@/domain/background/planningInput';
import { findNextReminder } from '@/domain/reminders/planReminders';
import { type Reminder, REMINDER_KINDS } from '@/domain/reminders/reminder';
import { formatUpcomingTime } from '@/domain/time/formatUpcomingTime';
import { getLocalIsoDate } from '@/domain/time/isoDate';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/units';
import { useNowMs } from '@/state/hooks/useClock';
import { usePlanningState } from '@/state/hooks/usePlanningState';
import { useSetting } from '@/state/hooks/usePreferences';

export interface NextReminder extends Reminder {
  /** "18:12 today" */
  triggerText: string;
}

/** Returns the next reminder of each kind, on or off, in trigger order. Null while there is no location. */
export function useNextReminders(): NextReminder[] | null {
  const planning = usePlanningState('reminderSpotId');
  const [leadMinutes] = useSetting('leadMinutes');
  const hourMs = useNowMs(HOUR_MS);
  const minuteMs = useNowMs(MINUTE_MS);
  const days = useMemo(
    () => (planning.status === 'ready' ? resolvePlanningDays(planning.input, hourMs) : null),
    [planning, hourMs],
  );

  return useMemo(() => {
    if (!days) return null;
    const todayIsoDate = getLocalIsoDate(minuteMs, days.location.timeZone);
    const reminders = REMINDER_KINDS.map((kind) => findNextReminder(days, kind, leadMinutes, minuteMs));
    return sortBy(compact(reminders), 'triggerMs').map((reminder) => ({
      ...reminder,
      triggerText: formatUpcomingTime(reminder.triggerMs, todayIsoDate, days.clockFormat),
    }));
  }, [days, leadMinutes, minuteMs]);
}
