import { createLightTimeline, type LightTimeline } from '../light-times/lightTimeline';
import { pickRemoteRecords, type RemoteSunTimesByKey, resolveSunDays } from '../solar';
import type { ClockFormat } from '../time/formatClockTime';
import { addDays, getLocalIsoDate, type IsoDate, listIsoDates } from '../time/isoDate';
import type { BackgroundLocation } from './backgroundLocation';

/** What reminders and widgets are planned from. The selected date is not part of it. */
export interface PlanningInput {
  location: BackgroundLocation;
  uses24HourClock: boolean;
  remoteByKey: RemoteSunTimesByKey;
}

export interface PlanningDays extends LightTimeline {
  location: BackgroundLocation;
  clockFormat: ClockFormat;
}

/** Yesterday, today, the widget's 14 days, and 2 more for the events that its last entries count down to. */
const PLANNING_DAY_COUNT = 18;

/** Planning starts yesterday, whose sunset can be after midnight. */
function getFirstIsoDate({ location }: PlanningInput, nowMs: number): IsoDate {
  return addDays(getLocalIsoDate(nowMs, location.timeZone), -1);
}

export function resolvePlanningDays(input: PlanningInput, nowMs: number): PlanningDays {
  const { location, uses24HourClock, remoteByKey } = input;
  const sunDays = resolveSunDays(location, getFirstIsoDate(input, nowMs), PLANNING_DAY_COUNT, remoteByKey);
  const clockFormat = { timeZone: location.timeZone, uses24HourClock };
  return { ...createLightTimeline(location, sunDays), location, clockFormat };
}

/** Returns `input` without the remote records of other locations and dates, which cannot change a plan. */
export function omitUnusedRemoteRecords(input: PlanningInput, nowMs: number): PlanningInput {
  const isoDates = listIsoDates(getFirstIsoDate(input, nowMs), PLANNING_DAY_COUNT);
  return { ...input, remoteByKey: pickRemoteRecords(input.remoteByKey, input.location, isoDates) };
}
