import range from 'lodash/range';

import { computeSunPosition, type Coordinates, THRESHOLDS_DEG } from '../solar';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import type { Forecast } from '../weather/forecast';
import { interpolateWeather } from '../weather/interpolateWeather';
import { computeCloudLoss, computeSunlightLux, computeTwilightLux } from './illuminance';

export type LightSource = 'sunlight' | 'twilight' | 'night';

export const LIGHT_SOURCE_LABELS: Record<LightSource, string> = {
  sunlight: 'Sunlight',
  twilight: 'Twilight',
  night: 'Night',
};

export interface LightEstimate {
  altitudeDeg: number;
  source: LightSource;
  /** The larger of the sunlight and twilight estimates, after cloud. */
  lux: number;
  /** The sunlight estimate alone, after cloud. */
  sunlightLux: number;
  /** The fraction that cloud removes. Null means that there is no forecast value and a clear sky is assumed. */
  cloudLoss: number | null;
}

/** When the illuminance has next halved or doubled. */
export interface OneStopChange {
  direction: 'darker' | 'brighter';
  delayMs: number;
}

export const ONE_STOP_SEARCH_DURATION_MS = 6 * HOUR_MS;
const COARSE_SEARCH_STEP_MS = 10 * MINUTE_MS;

/** Returns the total cloud cover at `timestampMs`, or null where `forecast` has none. */
export function getCloudPercent(forecast: Forecast | null, timestampMs: number): number | null {
  return (forecast && interpolateWeather(forecast, timestampMs))?.cloudTotalPercent ?? null;
}

export function estimateLight(altitudeDeg: number, cloudPercent: number | null): LightEstimate {
  const cloudLoss = cloudPercent === null ? null : computeCloudLoss(cloudPercent);
  const cloudFactor = 1 - (cloudLoss ?? 0);
  const sunlightLux = computeSunlightLux(altitudeDeg) * cloudFactor;
  const twilightLux = computeTwilightLux(altitudeDeg) * cloudFactor;
  const brighterSource = twilightLux > sunlightLux ? 'twilight' : 'sunlight';
  return {
    altitudeDeg,
    source: altitudeDeg < THRESHOLDS_DEG.astronomical ? 'night' : brighterSource,
    lux: Math.max(sunlightLux, twilightLux),
    sunlightLux,
    cloudLoss,
  };
}

export function estimateLightAt(
  coordinates: Coordinates,
  forecast: Forecast | null,
  timestampMs: number,
): LightEstimate {
  return estimateLight(
    computeSunPosition(coordinates, timestampMs).altitudeDeg,
    getCloudPercent(forecast, timestampMs),
  );
}

/** Returns the first minute after `fromMs` that is one stop darker or brighter, or null within the search duration. */
export function findOneStopChange(
  coordinates: Coordinates,
  forecast: Forecast | null,
  fromMs: number,
): OneStopChange | null {
  const initialCloudPercent = getCloudPercent(forecast, fromMs);
  const getLux = (delayMs: number): number => {
    // The start or end of the forecast is no change in the weather, so the initial sky continues across it.
    const cloudPercent =
      initialCloudPercent === null
        ? null
        : (getCloudPercent(forecast, fromMs + delayMs) ?? initialCloudPercent);
    return estimateLight(computeSunPosition(coordinates, fromMs + delayMs).altitudeDeg, cloudPercent).lux;
  };
  const initialLux = getLux(0);
  const findDelayMs = (afterMs: number, untilMs: number, stepMs: number): number | undefined =>
    range(afterMs + stepMs, untilMs + stepMs, stepMs).find(
      (delayMs) => Math.abs(Math.log2(getLux(delayMs) / initialLux)) >= 1,
    );

  const coarseDelayMs = findDelayMs(0, ONE_STOP_SEARCH_DURATION_MS, COARSE_SEARCH_STEP_MS);
  if (coarseDelayMs === undefined) return null;
  const delayMs =
    findDelayMs(coarseDelayMs - COARSE_SEARCH_STEP_MS, coarseDelayMs, MINUTE_MS) ?? coarseDelayMs;
  return { direction: getLux(delayMs) < initialLux ? 'darker' : 'brighter', delayMs };
}
