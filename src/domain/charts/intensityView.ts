import { formatLightEstimate } from '../light-intensity/describeLight';
import { estimateLight, getCloudPercent, type LightEstimate } from '../light-intensity/lightEstimate';
import { type Coordinates, sampleSunAltitudes, type TimeInterval } from '../solar';
import { HOUR_MS } from '../time/units';
import type { Forecast } from '../weather/forecast';
import { type ChartTimeline, describeTimelineInterval, getFullDayInterval, isOnChart } from './chartTimeline';
import { getCurveStepMs } from './geometry';

export type IntensityRangeHours = 2 | 6 | 24;

export interface LightSample extends LightEstimate {
  timestampMs: number;
}

/** On a date other than today, how long before the start of golden hour each range begins. */
const PLANNING_LEAD_MS = { 2: 0, 6: 3 * HOUR_MS };
/** Three stops. Over a range with a smaller ratio of highest to lowest lux, the curve is nearly flat. */
const MIN_DEFAULT_RANGE_LUX_RATIO = 8;

/**
 * Returns the interval of the intensity chart: from now if the selected date is today, else around that date's
 * default instant. If `anchorMs` is outside that interval, returns one that is centred on `anchorMs`.
 */
export function getIntensityInterval(
  timeline: ChartTimeline,
  rangeHours: IntensityRangeHours,
  anchorMs: number | null,
): TimeInterval {
  if (rangeHours === 24) return getFullDayInterval(timeline, anchorMs);

  const durationMs = rangeHours * HOUR_MS;
  const startMs = timeline.defaultInstantMs - (timeline.isToday ? 0 : PLANNING_LEAD_MS[rangeHours]);
  const interval = { startMs, endMs: startMs + durationMs };
  if (anchorMs === null || isOnChart(interval, anchorMs)) return interval;
  return { startMs: anchorMs - durationMs / 2, endMs: anchorMs + durationMs / 2 };
}

export function sampleLight(
  coordinates: Coordinates,
  forecast: Forecast | null,
  interval: TimeInterval,
): LightSample[] {
  return sampleSunAltitudes(coordinates, interval, getCurveStepMs(interval)).map(
    ({ timestampMs, altitudeDeg }) => ({
      timestampMs,
      ...estimateLight(altitudeDeg, getCloudPercent(forecast, timestampMs)),
    }),
  );
}

/** Returns the shortest range over which the light changes. It ignores cloud, so a new forecast cannot switch it. */
export function selectDefaultRangeHours(
  timeline: ChartTimeline,
  anchorMs: number | null,
): IntensityRangeHours {
  const hasLightChange = (rangeHours: IntensityRangeHours): boolean => {
    const interval = getIntensityInterval(timeline, rangeHours, anchorMs);
    const luxValues = sampleLight(timeline.location, null, interval).map((sample) => sample.lux);
    return Math.max(...luxValues) / Math.min(...luxValues) >= MIN_DEFAULT_RANGE_LUX_RATIO;
  };
  if (hasLightChange(2)) return 2;
  return hasLightChange(6) ? 6 : 24;
}

/** Returns the spoken summary of the intensity chart. `samples` must not be empty. */
export function describeIntensityChart(
  timeline: ChartTimeline,
  interval: TimeInterval,
  samples: readonly LightSample[],
): string {
  const brightest = samples.reduce((best, sample) => (sample.lux > best.lux ? sample : best));
  const darkest = samples.reduce((best, sample) => (sample.lux < best.lux ? sample : best));
  return [
    `Light intensity ${describeTimelineInterval(timeline, interval)}.`,
    `Brightest: ${formatLightEstimate(brightest)}.`,
    `Darkest: ${formatLightEstimate(darkest)}.`,
  ].join(' ');
}
