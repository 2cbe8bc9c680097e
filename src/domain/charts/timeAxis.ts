import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import zipWith from 'lodash/zipWith';
import { DateTime } from 'luxon';

import { type ClockFormat, formatClockTime } from '../time/formatClockTime';
import type { TimeInterval } from '../time/interval';
import { getUtcOffsetMinutes, resolveZone } from '../time/timeZone';
import { DAY_MS, MINUTE_MS, roundToMinute } from '../time/units';
import { getTimeFraction } from './geometry';
import { estimateLabelSize } from './labelSize';

export interface TimeAxis {
  interval: TimeInterval;
  clockFormat: ClockFormat;
  /** Labels the start of the axis "Now". */
  startsNow?: boolean;
  /** Instants to label instead of round clock times, most important first. */
  eventTimesMs?: readonly number[];
}

export interface TimeTick {
  text: string;
  x: number;
  /** The centre of the text. It differs from `x` beside an edge or another tick. */
  labelX: number;
}

const LABEL_GAP = 5;
const MAX_LABEL_SHIFT = 26;
const REQUIRED_EVENT_COUNT = 3;
const MIN_ROUND_TICK_SPACING = 52;
const ROUND_STEPS_MS = [15, 30, 60, 120, 180, 360, 720].map((minutes) => minutes * MINUTE_MS);

/** Returns "18:30" on a 24-hour clock. On a 12-hour clock it returns "6 PM" on the hour, else "6:30". */
function formatTickTime(timestampMs: number, clockFormat: ClockFormat): string {
  const clockTime = formatClockTime(timestampMs, clockFormat);
  if (clockFormat.uses24HourClock) return clockTime;
  return clockTime.includes(':00') ? clockTime.replace(':00', '') : clockTime.replace(/ [AP]M/, '');
}

/** Returns the instants in `interval`, its end included, at which clocks in `timeZone` read a multiple of `stepMs`. */
function listRoundTimesMs({ startMs, endMs }: TimeInterval, timeZone: string, stepMs: number): number[] {
  const toWallClockMs = (timestampMs: number): number =>
    timestampMs + getUtcOffsetMinutes(timestampMs, timeZone) * MINUTE_MS;
  const toTimestampMs = (wallClockMs: number): number =>
    DateTime.fromMillis(wallClockMs, { zone: 'utc' })
      .setZone(resolveZone(timeZone), { keepLocalTime: true })
      .toMillis();

  const firstWallClockMs = Math.ceil(toWallClockMs(startMs) / stepMs) * stepMs;
  const timesMs = range(firstWallClockMs, toWallClockMs(endMs) + 1, stepMs).map(toTimestampMs);
  // At a DST change a clock time is skipped or repeated, so it can resolve to a duplicate or outside `interval`.
  return uniq(timesMs).filter((timestampMs) => timestampMs >= startMs && timestampMs <= endMs);
}

function getHalfWidth(tick: TimeTick): number {
  return estimateLabelSize(tick.text).width / 2;
}

/** Moves each label right until it clears the left edge and the previous label. */
function shiftLabelsRight(ticks: readonly TimeTick[]): TimeTick[] {
  let minimumLeft = 0;
  return ticks.map((tick) => {
    const labelX = Math.max(tick.labelX, minimumLeft + getHalfWidth(tick));
    minimumLeft = labelX + getHalfWidth(tick) + LABEL_GAP;
    return { ...tick, labelX };
  });
}

function shiftLabelsLeft(ticks: readonly TimeTick[], width: number): TimeTick[] {
  const mirrorTicks = (source: readonly TimeTick[]): TimeTick[] =>
    source.map((tick) => ({ ...tick, labelX: width - tick.labelX })).reverse();
  return mirrorTicks(shiftLabelsRight(mirrorTicks(ticks)));
}

/** The mean of a right-biased and a left-biased arrangement separates overlapping labels symmetrically. */
function separateLabels(ticks: readonly TimeTick[], width: number): TimeTick[] {
  const sortedTicks = sortBy(ticks, 'x');
  return zipWith(
    shiftLabelsLeft(shiftLabelsRight(sortedTicks), width),
    shiftLabelsRight(shiftLabelsLeft(sortedTicks, width)),
    (first, second) => ({ ...first, labelX: (first.labelX + second.labelX) / 2 }),
  );
}

function getRequiredWidth(ticks: readonly TimeTick[]): number {
  return sumBy(ticks, (tick) => 2 * getHalfWidth(tick) + LABEL_GAP);
}

/** Keeps the most important `candidates`, and each further one that leaves every label near its tick. */
function selectEventTicks(candidates: readonly TimeTick[], width: number): TimeTick[] {
  const ticks = candidates.slice(0, REQUIRED_EVENT_COUNT);
  for (const candidate of candidates.slice(REQUIRED_EVENT_COUNT)) {
    const trialTicks = separateLabels([...ticks, candidate], width);
    const areLabelsNear = trialTicks.every(({ x, labelX }) => Math.abs(labelX - x) <= MAX_LABEL_SHIFT);
    if (areLabelsNear && getRequiredWidth(trialTicks) <= width) ticks.push(candidate);
  }
  return separateLabels(ticks, width);
}

/** Returns the ticks of `axis` in time order, with labels that are within `width` and do not overlap. */
export function layOutTimeAxis(axis: TimeAxis, width: number): TimeTick[] {
  const { interval, clockFormat, startsNow, eventTimesMs } = axis;
  const getX = (timestampMs: number): number => getTimeFraction(interval, timestampMs) * width;
  const createTick = (timestampMs: number): TimeTick => ({
    text: formatTickTime(timestampMs, clockFormat),
    x: getX(timestampMs),
    labelX: getX(timestampMs),
  });

  if (eventTimesMs) return selectEventTicks(uniq(eventTimesMs.map(roundToMinute)).map(createTick), width);

  const stepMs =
    ROUND_STEPS_MS.find((candidateMs) => getX(interval.startMs + candidateMs) >= MIN_ROUND_TICK_SPACING) ??
    DAY_MS;
  const roundTicks = listRoundTimesMs(interval, clockFormat.timeZone, stepMs).map(createTick);
  if (!startsNow) return separateLabels(roundTicks, width);

  const nowTick = { text: 'Now', x: 0, labelX: 0 };
  const laterTicks = roundTicks.filter((tick) => tick.x - getHalfWidth(tick) >= getRequiredWidth([nowTick]));
  return separateLabels([nowTick, ...laterTicks], width);
}
