import sumBy from 'lodash/sumBy';

import { clampNumber } from '../math/interpolation';
import type { Forecast, WeatherSample } from '../weather/forecast';
import { interpolateWeather } from '../weather/interpolateWeather';

export type ScoreLabel = 'Poor' | 'Fair' | 'Good' | 'Vivid';
export type SkyFactorId = 'highCloud' | 'midCloud' | 'lowCloud' | 'humidity' | 'visibility';

export interface SkyFactor {
  id: SkyFactorId;
  /** Percent, or metres for visibility. Null when the forecast has no value. */
  value: number | null;
  /** The unrounded contribution to the score. */
  points: number;
  effect: 'helps' | 'hurts' | 'neutral';
}

export interface SkyScore {
  /** An integer from 0 to 100. */
  score: number;
  label: ScoreLabel;
  factors: SkyFactor[];
  weather: WeatherSample;
}

export const BASE_POINTS = 50;
const MAX_UPPER_CLOUD_POINTS = 30;
const IDEAL_UPPER_CLOUD_PERCENT = 40;
const BELL_HALF_WIDTH_PERCENT = 25;
/** Over the last 20% of low cloud, the layers above it disappear from view. */
export const LOW_CLOUD_FADE_PERCENT = 20;
const FULL_LOW_CLOUD_POINTS = -40;
const HIGH_HUMIDITY_PERCENT = 85;
const HIGH_HUMIDITY_POINTS = -15;
const LOW_VISIBILITY_METERS = 5000;
const LOW_VISIBILITY_POINTS = -10;
export const MIN_NOTABLE_POINTS = 5;

export function getScoreLabel(score: number): ScoreLabel {
  if (score >= 80) return 'Vivid';
  if (score >= 60) return 'Good';
  return score >= 30 ? 'Fair' : 'Poor';
}

/** A flat-topped bell of the summed mid and high cloud cover. */
function computeUpperCloudPoints(upperCloudPercent: number, lowCloudPercent: number): number {
  const distance = (Math.min(100, upperCloudPercent) - IDEAL_UPPER_CLOUD_PERCENT) / BELL_HALF_WIDTH_PERCENT;
  const visibleShare = Math.min(1, (100 - lowCloudPercent) / LOW_CLOUD_FADE_PERCENT);
  return (MAX_UPPER_CLOUD_POINTS * visibleShare) / (1 + distance ** 6);
}

function createFactor(id: SkyFactorId, value: number | null, points: number): SkyFactor {
  if (Math.abs(points) < MIN_NOTABLE_POINTS) return { id, value, points, effect: 'neutral' };
  return { id, value, points, effect: points > 0 ? 'helps' : 'hurts' };
}

/** Scores the sky for sunset, sunrise and the shoot window. Returns null if a cloud layer has no value. */
export function computeSkyScore(weather: WeatherSample): SkyScore | null {
  const { cloudLowPercent, cloudMidPercent, cloudHighPercent, humidityPercent, visibilityMeters } = weather;
  if (cloudLowPercent === null || cloudMidPercent === null || cloudHighPercent === null) return null;

  const upperCloudPercent = cloudMidPercent + cloudHighPercent;
  const upperCloudPoints = computeUpperCloudPoints(upperCloudPercent, cloudLowPercent);
  const highCloudShare = upperCloudPercent === 0 ? 0.5 : cloudHighPercent / upperCloudPercent;
  const isHumid = humidityPercent !== null && humidityPercent > HIGH_HUMIDITY_PERCENT;
  const isHazy = visibilityMeters !== null && visibilityMeters < LOW_VISIBILITY_METERS;

  const factors = [
    createFactor('highCloud', cloudHighPercent, upperCloudPoints * highCloudShare),
    createFactor('midCloud', cloudMidPercent, upperCloudPoints * (1 - highCloudShare)),
    createFactor('lowCloud', cloudLowPercent, (FULL_LOW_CLOUD_POINTS * cloudLowPercent) / 100),
    createFactor('humidity', humidityPercent, isHumid ? HIGH_HUMIDITY_POINTS : 0),
    createFactor('visibility', visibilityMeters, isHazy ? LOW_VISIBILITY_POINTS : 0),
  ];
  const score = Math.round(clampNumber(BASE_POINTS + sumBy(factors, 'points'), 0, 100));
  return { score, label: getScoreLabel(score), factors, weather };
}

/** Returns the score at `timestampMs`, or null where `forecast` has no data. */
export function computeSkyScoreAt(forecast: Forecast, timestampMs: number): SkyScore | null {
  const weather = interpolateWeather(forecast, timestampMs);
  return weather && computeSkyScore(weather);
}
