import deburr from 'lodash/deburr';

/** Removes letter case and diacritics, and the difference between a typed and a typographic apostrophe. */
export function normalizeForComparison(text: string): string {
  return deburr(text.normalize('NFKD')).toLowerCase().replace(/[‘’]/g, "'");
}

/** Returns whether `text` contains every word of `query`, ignoring letter case, diacritics and word order. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeForComparison(text);
  const queryWords = normalizeForComparison(query).split(/[\s,]+/);
  return queryWords.every((word) => normalizedText.includes(word));
}
