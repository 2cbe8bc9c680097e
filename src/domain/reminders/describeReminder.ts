import compact from 'lodash/compact';

import { getBackgroundLocationName } from '../background/backgroundLocation';
import type { PlanningDays } from '../background/planningInput';
import { formatBearing } from '../location/bearing';
import { describeRidgeCrossing, type RidgeSide } from '../ridge/describeRidgeCrossing';
import { computeDirectSun } from '../ridge/directSun';
import { formatClockTime } from '../time/formatClockTime';
import { DAY_MS } from '../time/units';
import type { Reminder, ReminderKind } from './reminder';
import type { ReminderEvent } from './reminderEvents';

const REMINDER_LABELS: Record<ReminderKind, string> = {
  golden: 'Golden hour',
  sunset: 'Sunset',
  rest: 'Rest Light',
  morningGolden: 'Morning golden hour',
};

/** Returns the sentences of the body, without full stops. One that does not apply is null. */
function listSentences(event: ReminderEvent, { location, clockFormat }: PlanningDays): (string | null)[] {
  const { kind, sunDay, startMs, endMs } = event;
  const describeTime = (prefix: string, timestampMs: number | null): string | null =>
    timestampMs === null ? null : `${prefix} ${formatClockTime(timestampMs, clockFormat)}`;
  const describeEnd = (): string | null =>
    endMs - startMs < DAY_MS ? describeTime('Until', endMs) : 'It lasts more than a day';
  const describeRidge = (side: RidgeSide): string | null => {
    const crossing = computeDirectSun(location, sunDay)[side];
    return crossing && describeRidgeCrossing(side, crossing, sunDay, clockFormat).sentence;
  };

  switch (kind) {
    case 'golden':
      return [describeEnd(), describeTime('Sunset at', sunDay.sunsetMs), describeRidge('last')];
    case 'morningGolden':
      return [describeEnd(), describeTime('Sunrise at', sunDay.sunriseMs), describeRidge('first')];
    case 'sunset': {
      const { sunsetAzimuthDeg } = sunDay;
      const direction = sunsetAzimuthDeg === null ? null : `Look towards ${formatBearing(sunsetAzimuthDeg)}`;
      return [direction, describeRidge('last')];
    }
    case 'rest':
      return ['Turn on night shift at sunset', describeTime('Go warmer at', endMs)];
  }
}

/** The text has the location and clock times, and no relative time, so it is still true when delivered late. */
export function describeReminder(event: ReminderEvent, days: PlanningDays): Pick<Reminder, 'title' | 'body'> {
  return {
    title: `${REMINDER_LABELS[event.kind]} at ${formatClockTime(event.startMs, days.clockFormat)}`,
    body: `${getBackgroundLocationName(days.location)}\n${compact(listSentences(event, days)).join('. ')}.`,
  };
}
