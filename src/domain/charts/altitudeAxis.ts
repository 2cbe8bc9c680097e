import { interpolateNumber } from '../math/interpolation';
import { THRESHOLDS_DEG } from '../solar';
import { formatInteger } from '../units/formatMeasurement';
import { LABEL_HEIGHT } from './labelSize';
import type { ValueAxis, ValueTick } from './valueAxis';

/** Leaves room for the sun marker at the highest and lowest altitude, and for the label of a ridge. */
const VERTICAL_PADDING = 18;

/** The scale is nearly linear within this distance of −4°, and logarithmic beyond it. */
const LINEAR_RANGE_DEG = 7;

const { goldenUpper, goldenLower, civil, nautical, astronomical } = THRESHOLDS_DEG;

/** Most important first. Band edges can be as close as their digits allow; round altitudes only fill wide gaps. */
const TICK_CANDIDATES = [
  ...[goldenUpper, civil, goldenLower, astronomical, nautical].map((altitudeDeg) => ({
    altitudeDeg,
    minimumSpacing: 9.5,
  })),
  ...[30, 60, 90, 15, -30, -60].map((altitudeDeg) => ({ altitudeDeg, minimumSpacing: 22 })),
];

/** Widens the twilight bands and keeps the curve smooth. */
function scaleAltitude(altitudeDeg: number): number {
  return Math.asinh((altitudeDeg - goldenLower) / LINEAR_RANGE_DEG);
}

/** Returns an axis that spans `altitudesDeg`. Golden and blue hour are always included, as a reference. */
export function createAltitudeAxis(altitudesDeg: readonly number[], height: number): ValueAxis {
  const highest = scaleAltitude(Math.max(goldenUpper, ...altitudesDeg));
  const lowest = scaleAltitude(Math.min(civil, ...altitudesDeg));
  const getY = (altitudeDeg: number): number => {
    const fraction = (highest - scaleAltitude(altitudeDeg)) / (highest - lowest);
    return interpolateNumber(VERTICAL_PADDING, height - VERTICAL_PADDING, fraction);
  };

  const ticks: ValueTick[] = [];
  for (const { altitudeDeg, minimumSpacing } of TICK_CANDIDATES) {
    const y = getY(altitudeDeg);
    const isInPlot = y >= LABEL_HEIGHT / 2 && y <= height - LABEL_HEIGHT / 2;
    if (isInPlot && ticks.every((tick) => Math.abs(tick.y - y) >= minimumSpacing)) {
      ticks.push({ text: `${formatInteger(altitudeDeg)}°`, y });
    }
  }
  return { getY, ticks };
}
