const NO_BREAK_SPACE = '\u00A0';

/** Prevents a line break between a number in `text` and the word after it: "6:27 PM", "52 min" or "261° W". */
export function attachUnits(text: string): string {
  return text.replace(/(\d°?) (?=[a-z])/gi, `$1${NO_BREAK_SPACE}`);
}

/** Prevents a line break between any two words of `text`. */
export function attachWords(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Prevents a line break before the last word of `headline`, so that no word is alone on the last line. */
export function attachLastWord(headline: string): string {
  return headline.replace(/ (?=\S+$)/, NO_BREAK_SPACE);
}

/** Prevents a line break within the phrase after the last "·" of `caption`, so that it wraps as a whole. */
export function attachLastPhrase(caption: string): string {
  return caption.replace(/· ([^·]+)$/, (_match, phrase: string) => `· ${attachWords(phrase)}`);
}
