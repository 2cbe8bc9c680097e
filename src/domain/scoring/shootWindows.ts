import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { findHalfDayBandPeriod } from '../light-times/bandPeriods';
import { type LightDay, type LightTimeline, listRoundedPeriods } from '../light-times/lightTimeline';
import { type DayHalf, LIGHT_PHASES, type LightPeriod, type LightPhase } from '../solar';
import { type ClockFormat, formatClockTime } from '../time/formatClockTime';
import { getOverlapMs, type TimeInterval } from '../time/interval';
import { HOUR_MS, roundToMinute } from '../time/units';
import type { Forecast } from '../weather/forecast';
import { computeSkyScoreAt } from './skyScore';

export interface ShootWindow extends TimeInterval {
  /** An integer from 0 to 100; null where the forecast has no sky score. */
  score: number | null;
  /** The longer of golden and blue hour if the window overlaps either, else its longest phase. */
  phase: LightPhase;
  /** The first period of `phase` that overlaps the window. */
  phasePeriod: TimeInterval;
}

const SHOOT_WINDOW_COUNT = 3;
const SOFT_LIGHT_PHASES: readonly LightPhase[] = ['golden', 'blue'];

export function hasSoftLight({ phase }: ShootWindow): boolean {
  return SOFT_LIGHT_PHASES.includes(phase);
}

function createShootWindow(
  startMs: number,
  periods: readonly LightPeriod[],
  forecast: Forecast,
): ShootWindow {
  const interval = { startMs, endMs: startMs + HOUR_MS };
  const getPhaseDurationMs = (phase: LightPhase): number =>
    sumBy(periods, (period) => (period.phase === phase ? getOverlapMs(period, interval) : 0));

  const softLightPercent = (100 * sumBy(SOFT_LIGHT_PHASES, getPhaseDurationMs)) / HOUR_MS;
  const skyScore = computeSkyScoreAt(forecast, startMs + HOUR_MS / 2);
  const phase = maxBy(softLightPercent > 0 ? SOFT_LIGHT_PHASES : LIGHT_PHASES, getPhaseDurationMs) ?? 'night';
  return {
    ...interval,
    score: skyScore && Math.round((softLightPercent + skyScore.score) / 2),
    phase,
    phasePeriod:
      periods.find((period) => period.phase === phase && getOverlapMs(period, interval) > 0) ?? interval,
  };
}

/** Returns consecutive 60-minute windows from `startMs`. `timeline` must cover them. */
export function listShootWindows(
  startMs: number,
  timeline: LightTimeline,
  forecast: Forecast,
): ShootWindow[] {
  const periods = listRoundedPeriods(timeline);
  return range(SHOOT_WINDOW_COUNT).map((index) =>
    createShootWindow(startMs + index * HOUR_MS, periods, forecast),
  );
}

/** Returns "from 18:27" or "until 19:19", or null if the phase lasts for the whole window. */
export function describePhaseTiming(
  { startMs, endMs, phasePeriod }: ShootWindow,
  clockFormat: ClockFormat,
): string | null {
  if (phasePeriod.startMs > startMs) return `from ${formatClockTime(phasePeriod.startMs, clockFormat)}`;
  return phasePeriod.endMs < endMs ? `until ${formatClockTime(phasePeriod.endMs, clockFormat)}` : null;
}

/** Returns the highest-scoring window that overlaps golden or blue hour; the earliest in a tie. */
export function findBestShootWindow(windows: readonly ShootWindow[]): ShootWindow | null {
  return maxBy(windows.filter(hasSoftLight), 'score') ?? null;
}

/** Returns the start at which the middle window opens with the golden hour of `half`, or null if there is none. */
export function getPlannedWindowsStartMs(day: LightDay, half: DayHalf): number | null {
  const { period, occurs } = findHalfDayBandPeriod(day, 'golden', half);
  // Near a pole the period can have started weeks earlier.
  return occurs ? roundToMinute(Math.max(period.startMs, day.sunDay.startMs)) - HOUR_MS : null;
}
