import sumBy from 'lodash/sumBy';

import type { Size } from './geometry';

export const LABEL_HEIGHT = 12;

/** Advance widths, rounded up, of Manrope Bold at 11 pt, the font of every chart label. */
const CHARACTER_WIDTHS = [
  { characters: ' .:il', width: 3.6 },
  { characters: '1rt', width: 5 },
  { characters: 'MWmw', width: 10.6 },
];
const DEFAULT_CHARACTER_WIDTH = 7.3;

function getCharacterWidth(character: string): number {
  const widthClass = CHARACTER_WIDTHS.find(({ characters }) => characters.includes(character));
  return widthClass?.width ?? DEFAULT_CHARACTER_WIDTH;
}

/** SVG text cannot be measured before it is drawn, so layout uses this slight overestimate. */
export function estimateLabelSize(text: string): Size {
  return { width: sumBy([...text], getCharacterWidth), height: LABEL_HEIGHT };
}
