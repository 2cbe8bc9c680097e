/** Prevents a line break within the phrase after the last "·" of `caption`, so that it wraps as a whole. */
export function joinLastPhrase(caption: string): string {
  return caption.replace(/· ([^·]+)$/, (_match, phrase: string) => `· ${phrase.replaceAll(' ', '\u00A0')}`);
}
