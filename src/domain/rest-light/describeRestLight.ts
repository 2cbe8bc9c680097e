import { formatEventTime } from '../horizon/formatEventTime';
import { POLAR_MESSAGES } from '../solar';
import { type ClockFormat, formatClockTime } from '../time/formatClockTime';
import { formatDate } from '../time/formatDate';
import { formatDuration } from '../time/formatDuration';
import { getDisplayedIsoDate } from '../time/isoDate';
import type { RestLightSchedule, RestLightStage, RestLightState } from './restLightState';

interface RestLightAdvice {
  title: string;
  detail: string;
}

export interface RestLightSummary extends RestLightAdvice {
  /** Null on a day without a sunset. */
  schedule: { stage: RestLightStage; nightShiftTime: string; warmerTime: string } | null;
}

const POLAR_ADVICE = {
  'polar-day': 'The sun stays up, so choose your own evening: warm your screen when you draw the curtains.',
  'polar-night':
    'There is no sunset to follow, so warm your screen at a regular time that suits your evening.',
};

function describeStage(
  schedule: RestLightSchedule,
  nowMs: number,
  clockFormat: ClockFormat,
): RestLightAdvice {
  const { stage, nightShiftMs, warmerMs, nextSunriseMs } = schedule;
  if (stage === 'before-sunset') {
    return {
      title: 'No change needed yet',
      detail: `Night shift in ${formatDuration(nightShiftMs - nowMs)}`,
    };
  }

  const untilSunrise =
    nextSunriseMs === null
      ? 'Until the morning'
      : `Until sunrise at ${formatClockTime(nextSunriseMs, clockFormat)}`;
  if (stage === 'warmer') return { title: 'Time to go warmer', detail: untilSunrise };

  const isSunriseFirst = nextSunriseMs !== null && nextSunriseMs <= warmerMs;
  return {
    title: 'Time for night shift',
    detail: isSunriseFirst ? untilSunrise : `Go warmer in ${formatDuration(warmerMs - nowMs)}`,
  };
}

export function describeRestLight(
  state: RestLightState,
  nowMs: number,
  clockFormat: ClockFormat,
): RestLightSummary {
  if (state.status !== 'scheduled') {
    const nextSunsetIsoDate = getDisplayedIsoDate(state.nextSunsetMs, clockFormat.timeZone);
    const detail = `${POLAR_ADVICE[state.status]} Sunsets return on ${formatDate(nextSunsetIsoDate, 'dayMonth')}.`;
    return { title: POLAR_MESSAGES[state.status], detail, schedule: null };
  }

  const { stage, nightShiftMs, warmerMs, todayIsoDate } = state;
  return {
    ...describeStage(state, nowMs, clockFormat),
    schedule: {
      stage,
      nightShiftTime: formatEventTime({ timestampMs: nightShiftMs, isoDate: todayIsoDate }, clockFormat),
      warmerTime: formatEventTime({ timestampMs: warmerMs, isoDate: todayIsoDate }, clockFormat),
    },
  };
}
