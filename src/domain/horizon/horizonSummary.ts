import minBy from 'lodash/minBy';

import { type Coordinates, findNextEventMs, type PolarState, SUN_EVENTS, type SunDay } from '../solar';
import { type HorizonEvent, type HorizonEventKind, listHorizonEvents } from './horizonEvents';

export interface PolarSummary {
  status: 'polar';
  polarState: Exclude<PolarState, 'none'>;
  /** The event that ends the polar day or night. */
  nextEventKind: HorizonEventKind;
  nextEventMs: number;
}

/** What the countdown card shows: a countdown today, and a clock time on any other date. */
export type HorizonSummary = { status: 'countdown' | 'planned'; event: HorizonEvent } | PolarSummary;

/** Yesterday to the day after tomorrow. Tomorrow's only event can be a sunrise before tonight's midnight. */
export const SUMMARY_DAY_COUNT = 4;

function summarizePolarPeriod(
  coordinates: Coordinates,
  polarState: PolarSummary['polarState'],
  afterMs: number,
): PolarSummary {
  const nextEventKind = polarState === 'polar-day' ? 'sunset' : 'sunrise';
  const nextEventMs = findNextEventMs(coordinates, SUN_EVENTS[nextEventKind], afterMs);
  return { status: 'polar', polarState, nextEventKind, nextEventMs };
}

/** Returns the latest event up to `nowMs`, or −Infinity. `summarizeToday` gives the same result for both instants. */
export function findLastEventMs(sunDays: readonly SunDay[], nowMs: number): number {
  const eventTimesMs = sunDays.flatMap(listHorizonEvents).map((event) => event.timestampMs);
  return Math.max(...eventTimesMs.filter((eventMs) => eventMs <= nowMs));
}

/** `sunDays` are consecutive and start yesterday, whose sunset can fall after midnight. */
export function summarizeToday(
  coordinates: Coordinates,
  sunDays: readonly SunDay[],
  nowMs: number,
): HorizonSummary {
  for (const [dayIndex, sunDay] of sunDays.entries()) {
    const isYesterday = dayIndex === 0;
    if (sunDay.polarState !== 'none' && !isYesterday) {
      return summarizePolarPeriod(coordinates, sunDay.polarState, sunDay.startMs);
    }
    const upcomingEvents = listHorizonEvents(sunDay).filter((event) => event.timestampMs > nowMs);
    const event = minBy(upcomingEvents, 'timestampMs');
    if (event) return { status: 'countdown', event };
  }
  throw new RangeError(`sunDays must include a day that starts after nowMs, received nowMs ${nowMs}`);
}

/** Returns the event of `preferredKind` on `sunDay`, or the other one on a day that has only that. */
export function summarizeDate(
  coordinates: Coordinates,
  sunDay: SunDay,
  preferredKind: HorizonEventKind,
): HorizonSummary {
  const events = listHorizonEvents(sunDay);
  const event = events.find(({ kind }) => kind === preferredKind) ?? events[0];
  if (event) return { status: 'planned', event };
  return summarizePolarPeriod(coordinates, sunDay.daylight ? 'polar-day' : 'polar-night', sunDay.startMs);
}
