import { type ReactElement, useEffect, useState } from 'react';

import { toZonedDateTime } from '@/domain/time/timeZone';
import { SECOND_MS } from '@/domain/time/units';
import type { WidgetContent } from '@/domain/widgets/widgetTimeline';

import type { StandIns } from '../stand-ins/createStandIns';

function summarizeWidget(content: WidgetContent): string {
  if (content.status !== 'ready') return content.title;
  const { lightHeadline, sunSummary, locationName } = content;
  return `${lightHeadline.title} ${lightHeadline.clockText} · ${sunSummary} · ${locationName}`;
}

/** Lists what the notification, live-activity and widget stand-ins have received. It reads them every second. */
export function BackgroundPanel({ standIns }: { standIns: StandIns }): ReactElement {
  const { device, liveActivity, notifications, widgets } = standIns;
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const intervalId = setInterval(() => setTickCount((tickCount) => tickCount + 1), SECOND_MS);
    return () => clearInterval(intervalId);
  }, []);

  const [isTimelineOpen, setIsTimelineOpen] = useState(false);
  const reminders = notifications.listPendingReminders();
  const activity = liveActivity.content;
  const entries = widgets.timeline?.entries ?? [];
  const formatInstant = (timestampMs: number): string =>
    toZonedDateTime(timestampMs, device.locale.timeZone).toFormat('ccc d LLL HH:mm');

  return (
    <section>
      <h2>Live session</h2>
      <p>
        {activity ? `${activity.locationName} · golden hour ${activity.rangeText}` : 'No activity'}
        {liveActivity.isStale() && ' · finished'}
      </p>

      <h2>Pending reminders</h2>
      <details>
        <summary>{reminders.length} pending</summary>
        {reminders.map((reminder) => (
          <p key={reminder.id}>
            <button
              title="Simulate a tap on this notification"
              onClick={() => notifications.tapReminder(reminder)}
            >
              {formatInstant(reminder.triggerMs)}
            </button>
            <br />
            {reminder.title}: {reminder.body}
          </p>
        ))}
      </details>

      <h2>Widget timeline</h2>
      <details onToggle={(event) => setIsTimelineOpen(event.currentTarget.open)}>
        <summary>{entries.length} received</summary>
        {isTimelineOpen &&
          entries.map(({ startMs, content }) => (
            <p key={startMs}>
              {formatInstant(startMs)}: {summarizeWidget(content)}
            </p>
          ))}
      </details>
    </section>
  );
}
