import { METERS_PER_FOOT, METERS_PER_MILE } from '../units/formatMeasurement';
import { parseDecimal } from './parseDecimal';

const LENGTH_UNITS = {
  m: { meters: 1, suffixPattern: /^(m|metres?|meters?)$/ },
  km: { meters: 1000, suffixPattern: /^(km|kilometres?|kilometers?)$/ },
  ft: { meters: METERS_PER_FOOT, suffixPattern: /^(ft|foot|feet)$/ },
  yd: { meters: 3 * METERS_PER_FOOT, suffixPattern: /^(yds?|yards?)$/ },
  mi: { meters: METERS_PER_MILE, suffixPattern: /^(mi|miles?)$/ },
};

export type LengthUnit = keyof typeof LENGTH_UNITS;

type ParsedLength = { status: 'valid'; meters: number } | { status: 'ambiguous' } | { status: 'invalid' };

/** `1,200` and `1.200` are each 1200 in some countries and 1.2 in others. */
const AMBIGUOUS_SEPARATOR_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
/** A space or an apostrophe before three digits can only separate thousands. */
const THOUSANDS_SEPARATOR_PATTERN = /[ '’](?=\d{3}(?!\d))/g;

/** Parses a number in `defaultUnit`, or in the unit that follows it, as in "800 m". */
export function parseLength(text: string, defaultUnit: LengthUnit): ParsedLength {
  const normalizedText = text.normalize('NFKC').trim().toLowerCase();
  const [, numberText = '', suffix] = /^(.*?) *([a-z]*)$/.exec(normalizedText) ?? [];
  if (AMBIGUOUS_SEPARATOR_PATTERN.test(numberText)) return { status: 'ambiguous' };

  const value = parseDecimal(numberText.replace(THOUSANDS_SEPARATOR_PATTERN, ''));
  const unit = suffix
    ? Object.values(LENGTH_UNITS).find(({ suffixPattern }) => suffixPattern.test(suffix))
    : LENGTH_UNITS[defaultUnit];
  return value !== null && unit ? { status: 'valid', meters: value * unit.meters } : { status: 'invalid' };
}
