/** Prevents a line break before the last word of `headline`, so that no word is alone on the last line. */
export function attachLastWord(headline: string): string {
  return headline.replace(/ (?=\S+$)/, '\u00A0');
}
