import { type DayHalf, findEventMs, SUN_EVENTS, type SunDay, type SunEvent } from '../solar';
import type { LightDay } from './lightTimeline';
import { describeInstant, joinTimeText } from './timeText';

export const DAY_HALVES: readonly DayHalf[] = ['morning', 'evening'];

export const DAY_HALF_LABELS: Record<DayHalf, string> = { morning: 'Morning', evening: 'Evening' };

export const HORIZON_EVENTS: Record<DayHalf, SunEvent & { label: string }> = {
  morning: { ...SUN_EVENTS.sunrise, label: 'Sunrise' },
  evening: { ...SUN_EVENTS.sunset, label: 'Sunset' },
};

/** The morning is relevant until its golden hour ends, or until solar noon on a day without that event. */
export function getRelevantDayHalf(today: SunDay, nowMs: number): DayHalf {
  const morningEndMs = findEventMs(today.crossings, SUN_EVENTS.morningGoldenEnd) ?? today.solarNoonMs;
  return nowMs < morningEndMs ? 'morning' : 'evening';
}

/** Returns "Sunrise 07:42" or "Sunset 00:04 (+1 day)", or null on a day without that event. */
export function describeHorizonEvent(day: LightDay, half: DayHalf): string | null {
  const event = HORIZON_EVENTS[half];
  const eventMs = findEventMs(day.sunDay.crossings, event);
  return eventMs === null ? null : `${event.label} ${joinTimeText(describeInstant(eventMs, day))}`;
}

export function describeSunriseAndSunset(day: LightDay): string {
  if (day.sunDay.polarState === 'polar-day') return 'Polar day: the sun stays up';
  if (day.sunDay.polarState === 'polar-night') return 'Polar night: the sun stays down';
  const sunrise = describeHorizonEvent(day, 'morning') ?? 'No sunrise';
  const sunset = describeHorizonEvent(day, 'evening') ?? 'No sunset';
  return `${sunrise} · ${sunset}`;
}
