import { THRESHOLDS_DEG } from '../solar';
import { formatInteger } from '../units/formatMeasurement';
import { LIGHT_SOURCE_LABELS, type LightEstimate } from './lightEstimate';

/** The losses at about 90% and 65% cloud cover. */
const OVERCAST_CLOUD_LOSS = 0.55;
const MOSTLY_CLOUDY_CLOUD_LOSS = 0.2;

const HIGH_SUN_DEG = 45;
const LOW_SUN_DEG = 20;

/** Returns two significant digits: "17,000", "3.4" or "0.0081". */
export function formatLuxDigits(lux: number): string {
  if (lux === 0) return '0';
  const digits = lux.toPrecision(2);
  return Number(digits) >= 10 ? formatInteger(Number(digits)) : digits;
}

export function formatLux(lux: number): string {
  return `${formatLuxDigits(lux)} lux`;
}

/** Returns "Sunlight 17,000 lux", "Twilight 30 lux" or "Night". The model has no moon, so night has no figure. */
export function formatLightEstimate({ source, lux }: LightEstimate): string {
  const label = LIGHT_SOURCE_LABELS[source];
  return source === 'night' ? label : `${label} ${formatLux(lux)}`;
}

function describeSunlight(altitudeDeg: number, cloudLoss: number): string {
  if (cloudLoss >= OVERCAST_CLOUD_LOSS) return 'Overcast, flat and even light';
  if (cloudLoss >= MOSTLY_CLOUDY_CLOUD_LOSS) return 'Mostly cloudy, soft shadows';
  if (altitudeDeg >= HIGH_SUN_DEG) return 'High sun, short hard shadows';
  if (altitudeDeg >= LOW_SUN_DEG) return 'Full daylight, crisp shadows';
  if (altitudeDeg >= THRESHOLDS_DEG.goldenUpper) return 'Low sun, long shadows';
  return 'Very low sun, warm and soft';
}

function describeTwilight(lux: number): string {
  if (lux >= 300) return 'Like a bright office';
  if (lux >= 50) return 'Like a living room';
  if (lux >= 5) return 'Like a lit street';
  if (lux >= 0.5) return 'Like candlelight';
  if (lux >= 0.05) return 'Like a full moon';
  if (lux >= 0.005) return 'Like a half moon';
  return 'Like starlight';
}

/** Describes `light` in everyday words. The estimate is for open ground, which matters if `isBehindRidge`. */
export function describeLight(light: LightEstimate, isBehindRidge: boolean): string {
  switch (light.source) {
    case 'sunlight':
      if (isBehindRidge) return 'In the open; less in the ridge’s shade';
      return describeSunlight(light.altitudeDeg, light.cloudLoss ?? 0);
    case 'twilight':
      return describeTwilight(light.lux);
    case 'night':
      return 'Lit by the moon and stars';
  }
}
