import deburr from 'lodash/deburr';

/** Returns whether `text` contains every word of `query`, ignoring letter case, diacritics and word order. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = deburr(text).toLowerCase();
  const queryWords = deburr(query)
    .toLowerCase()
    .split(/[\s,]+/);
  return queryWords.every((word) => normalizedText.includes(word));
}
