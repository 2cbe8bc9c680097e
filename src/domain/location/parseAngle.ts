type Hemisphere = 'N' | 'S' | 'E' | 'W';

/** A latitude or longitude as it was written, before range checks. */
export interface WrittenAngle {
  degrees: number;
  minutes: number;
  seconds: number;
  hasMinusSign: boolean;
  hemisphere: Hemisphere | null;
}

const HEMISPHERES: readonly Hemisphere[] = ['N', 'S', 'E', 'W'];

/** Degrees; degrees and minutes; degrees, minutes and seconds. Only the last number can have a fraction. */
const NOTATION_PATTERNS = [
  /^(\d+(?:[.,]\d+)?) ?°?$/,
  /^(\d+)[°: ]+(\d+(?:[.,]\d+)?) ?'?$/,
  /^(\d+)[°: ]+(\d+)[': ]+(\d+(?:[.,]\d+)?) ?"?$/,
];

/** Parses upper-case `text` with ASCII quotes and signs. Returns null unless it is exactly one angle. */
export function parseAngle(text: string): WrittenAngle | null {
  const hemisphere = HEMISPHERES.find((letter) => text.startsWith(letter) || text.endsWith(letter)) ?? null;
  const signedText = hemisphere ? text.replace(hemisphere, '').trim() : text;
  const unsignedText = signedText.replace(/^[+-]/, '');

  const match = NOTATION_PATTERNS.map((pattern) => pattern.exec(unsignedText)).find(Boolean);
  if (!match) return null;

  const [degrees = 0, minutes = 0, seconds = 0] = match
    .slice(1)
    .map((digits) => Number(digits.replace(',', '.')));
  return { degrees, minutes, seconds, hasMinusSign: signedText.startsWith('-'), hemisphere };
}

/** Returns decimal degrees, negative to the south and west. */
export function toSignedDegrees({
  degrees,
  minutes,
  seconds,
  hasMinusSign,
  hemisphere,
}: WrittenAngle): number {
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  return hasMinusSign || hemisphere === 'S' || hemisphere === 'W' ? -magnitudeDeg : magnitudeDeg;
}
