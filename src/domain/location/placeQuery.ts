import { collapseWhitespace } from '../text/collapseWhitespace';
import { describeMaxLength } from '../text/textFields';
import type { Coordinates } from './coordinates';
import { parseCoordinates } from './parseCoordinates';

const MAX_PLACE_NAME_QUERY_LENGTH = 200;

/** What the text of the search field means. Only a `name` is ever sent to the search service. */
export type PlaceQuery =
  | { kind: 'empty' }
  | { kind: 'name'; name: string }
  | { kind: 'coordinates'; coordinates: Coordinates }
  | { kind: 'invalid'; message: string };

export function parsePlaceQuery(text: string): PlaceQuery {
  const parsed = parseCoordinates(text);
  if (parsed.status === 'valid') return { kind: 'coordinates', coordinates: parsed.coordinates };
  if (parsed.status === 'invalid') return { kind: 'invalid', message: parsed.message };

  const name = collapseWhitespace(text.normalize('NFC'));
  if (name.length > MAX_PLACE_NAME_QUERY_LENGTH) {
    return {
      kind: 'invalid',
      message: `That is too long to search for. ${describeMaxLength(MAX_PLACE_NAME_QUERY_LENGTH)}`,
    };
  }
  return name === '' ? { kind: 'empty' } : { kind: 'name', name };
}
