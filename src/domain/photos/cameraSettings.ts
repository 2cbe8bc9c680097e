import round from 'lodash/round';

import { parseDecimal } from '../text/parseDecimal';

const MAX_SHUTTER_SECONDS = 86_400;
const MIN_SHUTTER_SECONDS = 1 / 1_000_000;
const SHUTTER_PATTERN = /^([\d.,]+)(?:\/([\d.,]+)(?:th)?)?(s|secs?|seconds?|["”]|''|′′|m|mins?|minutes?)?$/;

/** Removes spaces and letter case, and replaces full-width digits and fraction characters such as "½". */
function normalizeSetting(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s/g, '').replace('⁄', '/');
}

/** Like `parseDecimal`, except that a separator before exactly three digits separates thousands: "12,800". */
function parseGroupedNumber(text: string): number | null {
  return parseDecimal(text.replace(/^([1-9]\d{0,2})[.,'’](\d{3})$/, '$1$2'));
}

/** Parses "24", "24mm" or "4,25 mm" to whole millimetres. Returns null for any other `text`. */
export function parseFocalLengthMm(text: string): number | null {
  const focalMm = parseGroupedNumber(normalizeSetting(text).replace(/mm$/, ''));
  return focalMm === null ? null : Math.round(focalMm);
}

/** Parses "2.8", "2,8", "f/2.8", "F2.8" or "1:2.8". Returns null for any other `text`. */
export function parseAperture(text: string): number | null {
  return parseDecimal(normalizeSetting(text).replace(/^([fƒ][/:]?|1:)/, ''));
}

/** Parses "400", "ISO 400" or "12,800". Returns null for any other `text`. */
export function parseIso(text: string): number | null {
  const iso = parseGroupedNumber(normalizeSetting(text).replace(/^iso[:-]?|iso$/, ''));
  return Number.isInteger(iso) ? iso : null;
}

/** Returns "1/250", "1/3", "0.4s" or "30s". */
export function formatShutter(exposureSeconds: number): string {
  const denominator = 1 / exposureSeconds;
  const isFraction = exposureSeconds < 0.3 || round(denominator, 1) === 3;
  return isFraction ? `1/${Math.round(denominator)}` : `${round(exposureSeconds, 1)}s`;
}

type ParsedShutter = { status: 'valid'; shutter: string } | { status: 'ambiguous' | 'invalid' };

/**
 * Parses "1/250", "0.5s", '2"' or "4 min" to the format of `formatShutter`. An integer above 1 without a unit is
 * ambiguous, because cameras display 1/30 s as "30".
 */
export function parseShutter(text: string): ParsedShutter {
  const normalizedText = normalizeSetting(text);
  if (normalizedText === 'b' || normalizedText === 'bulb') return { status: 'valid', shutter: 'Bulb' };

  const [, numeratorText = '', denominatorText = '1', unit] = SHUTTER_PATTERN.exec(normalizedText) ?? [];
  const numerator = parseDecimal(numeratorText);
  const denominator = parseGroupedNumber(denominatorText);
  if (!numerator || !denominator) return { status: 'invalid' };
  if (numerator > 1 && /^\d+$/.test(normalizedText)) return { status: 'ambiguous' };

  const exposureSeconds = (numerator / denominator) * (unit?.startsWith('m') ? 60 : 1);
  const isInRange = exposureSeconds >= MIN_SHUTTER_SECONDS && exposureSeconds <= MAX_SHUTTER_SECONDS;
  return isInRange ? { status: 'valid', shutter: formatShutter(exposureSeconds) } : { status: 'invalid' };
}

/** Returns "f/2.8" or "f/0.95". */
export function formatAperture(aperture: number): string {
  return `f/${round(aperture, 2)}`;
}
