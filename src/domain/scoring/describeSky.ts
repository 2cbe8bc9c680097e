import maxBy from 'lodash/maxBy';

import type { HorizonEventKind } from '../horizon/horizonEvents';
import { formatDistance, type UnitSystem } from '../units/formatMeasurement';
import type { WeatherSample } from '../weather/forecast';
import {
  LOW_CLOUD_FADE_PERCENT,
  MIN_NOTABLE_POINTS,
  type SkyFactor,
  type SkyFactorId,
  type SkyScore,
} from './skyScore';

export const SKY_FACTOR_NAMES: Record<SkyFactorId, string> = {
  highCloud: 'High cloud',
  midCloud: 'Mid cloud',
  lowCloud: 'Low cloud',
  humidity: 'Humidity',
  visibility: 'Visibility',
};

// These limits select the wording only; they do not affect the score.
const TRACE_CLOUD_PERCENT = 3;
const BROKEN_CLOUD_PERCENT = 50;
const EXCESS_UPPER_CLOUD_PERCENT = 60;
const HAZY_HUMIDITY_PERCENT = 70;
const CLEAR_VISIBILITY_METERS = 15_000;

function hasExcessUpperCloud({ cloudMidPercent, cloudHighPercent }: WeatherSample): boolean {
  return (cloudMidPercent ?? 0) + (cloudHighPercent ?? 0) > EXCESS_UPPER_CLOUD_PERCENT;
}

function isOvercast({ cloudLowPercent }: WeatherSample): boolean {
  return (cloudLowPercent ?? 0) > 100 - LOW_CLOUD_FADE_PERCENT;
}

function explainNeutralUpperCloud(coverPercent: number, weather: WeatherSample): string {
  if (coverPercent < TRACE_CLOUD_PERCENT) return 'nothing to light up';
  if (isOvercast(weather)) return 'hidden by low cloud';
  return hasExcessUpperCloud(weather) ? 'sky too covered to glow' : 'too little to add much';
}

function explainLowCloud(coverPercent: number, isHurting: boolean, weather: WeatherSample): string {
  if (!isHurting) return coverPercent < TRACE_CLOUD_PERCENT ? 'horizon wide open' : 'horizon mostly open';
  if (isOvercast(weather)) return 'shuts out the sun';
  return coverPercent < BROKEN_CLOUD_PERCENT ? 'may hide the sun' : 'blocks the low sun';
}

/** Returns what the value of `factor` does to the sky, in lower case. That of a hurting factor is a verb phrase. */
export function explainFactor(
  { id, value, effect }: SkyFactor,
  weather: WeatherSample,
  event: HorizonEventKind,
): string {
  if (value === null) return 'not counted';
  if (effect === 'helps' && isOvercast(weather)) return 'may glow in the gaps';
  switch (id) {
    case 'highCloud':
      if (effect !== 'helps') return explainNeutralUpperCloud(value, weather);
      return event === 'sunset' ? 'catches the last colour' : 'catches the first colour';
    case 'midCloud':
      return effect === 'helps' ? 'lights up from below' : explainNeutralUpperCloud(value, weather);
    case 'lowCloud':
      return explainLowCloud(value, effect === 'hurts', weather);
    case 'humidity':
      if (effect === 'hurts') return 'dulls the glow';
      return value > HAZY_HUMIDITY_PERCENT ? 'some haze' : 'little haze';
    case 'visibility':
      if (effect === 'hurts') return 'veils the horizon';
      return value < CLEAR_VISIBILITY_METERS ? 'slightly hazy' : 'clear air';
  }
}

/** Returns "25%", "24 km" or "No data". */
export function formatFactorValue({ id, value }: SkyFactor, unitSystem: UnitSystem): string {
  if (value === null) return 'No data';
  return id === 'visibility' ? formatDistance(value, unitSystem) : `${Math.round(value)}%`;
}

/** Returns "Helps +19", "Hurts −15", "−4" or "No effect". */
export function formatFactorPoints({ points, effect }: SkyFactor): string {
  const sign = points > 0 ? '+' : '−';
  const magnitude = Math.abs(points);
  const roundedMagnitude = Math.round(magnitude);
  if (effect !== 'neutral') return `${effect === 'helps' ? 'Helps' : 'Hurts'} ${sign}${roundedMagnitude}`;
  if (roundedMagnitude === 0) return 'No effect';
  // An unmarked 4.8 keeps its decimal, since "5" would read as a missing mark.
  return `${sign}${roundedMagnitude < MIN_NOTABLE_POINTS ? roundedMagnitude : Math.floor(magnitude * 10) / 10}`;
}

function findStrongestFactor(
  factors: readonly SkyFactor[],
  effect: SkyFactor['effect'],
): SkyFactor | undefined {
  return maxBy(
    factors.filter((factor) => factor.effect === effect),
    ({ points }) => Math.abs(points),
  );
}

const SENTENCE_SUBJECTS: Record<SkyFactorId, string> = {
  ...SKY_FACTOR_NAMES,
  humidity: 'Damp air',
  visibility: 'Mist',
};

/** Returns one sentence on the factor that helps most and the factor that hurts most. */
export function summarizeSky({ factors, weather }: SkyScore, event: HorizonEventKind): string {
  const helping = findStrongestFactor(factors, 'helps');
  const hurting = findStrongestFactor(factors, 'hurts');

  if (hurting) {
    const drawback = `${SENTENCE_SUBJECTS[hurting.id]} ${explainFactor(hurting, weather, event)}.`;
    if (!helping || isOvercast(weather)) return drawback;
    return `${SENTENCE_SUBJECTS[helping.id]} adds colour, but ${drawback.toLowerCase()}`;
  }
  if (helping) return `${SENTENCE_SUBJECTS[helping.id]} over an open horizon.`;
  return hasExcessUpperCloud(weather)
    ? 'A sheet of cloud leaves little room for colour.'
    : 'A clear sky, with little cloud to catch the colour.';
}
