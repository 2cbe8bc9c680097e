/** Converts typographic variants, words and labels to the upper-case ASCII notation that `parseAngle` reads. */
export function normalizeCoordinateText(text: string): string {
  return (
    text
      // NFKC would decompose these into letters and combining marks.
      .replace(/[º˚]/g, '°')
      .replace(/[′‘’´`]/g, "'")
      .replace(/[″“”]|''/g, '"')
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[−‐–—]/g, '-')
      .replace(/\b(?:NORTH|SOUTH|EAST|WEST)\b/g, (word) => word.charAt(0))
      .replace(/DEG(?:REES)?\b/g, '°')
      // Brackets, line breaks, and the invisible direction marks of copied text.
      .replace(/[()[\]{}<>\s\u200B-\u200F\u202A-\u202E\u2066-\u2069]+/g, ' ')
      .trim()
      .replace(/^"(.*)"$/, '$1')
      .replace(/^LAT(?:ITUDE)?[ :=]+(.+?)[ ,;]+(?:LNG|LON|LONG|LONGITUDE)[ :=]+(.+)$/, '$1; $2')
      .replace(/^(?:LNG|LON|LONG|LONGITUDE)[ :=]+(.+?)[ ,;]+LAT(?:ITUDE)?[ :=]+(.+)$/, '$2; $1')
      .replace(/[.,;]$/, '')
      // Two numbers with decimal commas, which could otherwise be read as 46° and 59° 7.91′: `46,59 7,91`.
      .replace(/^([^ ,]+),(\d[^ ,]*) ([^ ,]+),(\d[^ ,]*)$/, '$1.$2 $3.$4')
  );
}

const COORDINATE_CHARACTERS_PATTERN = /^[\d .,;:/°'"+\-NSEW]+$/;

/** Notation that no postcode or house number has. */
const COORDINATE_NOTATION_PATTERNS = [
  /\d ?[°,;]/, // degree sign, decimal comma or separator
  /\d\.\d+(?:$|[ NSEW/])/, // decimal point, except in a Brazilian postcode (01.310-100)
  /(?:^| )[+-]\d/, // sign
  /^[NS][\d :]+,? ?[EW][\d :]+$|^[\d :]+[NS],?[\d :]+[EW]$/, // both hemispheres
  /^\d+(?:[ :]\d+){5}$/, // degrees, minutes and seconds without symbols
];

const PRECISE_ANGLE_PATTERN = /\d(?:[.,]\d{3}| ?°)/g;

/** Returns whether `normalizedText` is meant as coordinates, even if it cannot be parsed. */
export function resemblesCoordinates(normalizedText: string): boolean {
  const preciseAngleCount = normalizedText.match(PRECISE_ANGLE_PATTERN)?.length ?? 0;
  if (preciseAngleCount >= 2) return true;
  return (
    COORDINATE_CHARACTERS_PATTERN.test(normalizedText) &&
    COORDINATE_NOTATION_PATTERNS.some((pattern) => pattern.test(normalizedText))
  );
}
