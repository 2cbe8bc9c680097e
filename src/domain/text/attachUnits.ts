const NO_BREAK_SPACE = '\u00A0';

/** Prevents a line break between a number in `text` and the word after it: "6:27 PM", "52 min" or "261° W". */
export function attachUnits(text: string): string {
  return text.replace(/(\d°?) (?=[a-z])/gi, `$1${NO_BREAK_SPACE}`);
}
