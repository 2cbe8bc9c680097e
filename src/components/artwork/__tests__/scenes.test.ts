import { FAMOUS_LOCATIONS } from '@/content/famous-locations';
import { INSPIRATION_CARDS } from '@/content/inspiration';

import { ARTICLE_SCENES } from '../scenes/articleScenes';
import { FAMOUS_LOCATION_SCENES } from '../scenes/famousLocationScenes';
import { INSPIRATION_SCENES } from '../scenes/inspirationScenes';

/** From the SVG path grammar. */
const ARGUMENT_COUNTS = { m: 2, l: 2, h: 1, v: 1, c: 6, s: 4, q: 4, t: 2, a: 7 };
const NUMBER_PATTERN = /-?(\d*\.\d+|\d+)(e-\d+)?/g;

function isValidSegment(segment) {
  if (segment === 'z') return true;
  const argumentCount = segment.match(NUMBER_PATTERN)?.length;
  return argumentCount % ARGUMENT_COUNTS[segment[0].toLowerCase()] === 0;
}

/** Returns the `cards` that have the same sky as the card `distance` positions before. */
function listRepeatedSkies(cards, scenes, distance) {
  const skies = cards.map(({ id }) => scenes[id]().sky);
  return cards.filter((_, index) => skies[index] === skies[index - distance]);
}

describe('scenes', () => {
  // A browser draws malformed path data up to the error, but the native parsers throw.
  it.each(Object.entries({ ...FAMOUS_LOCATION_SCENES, ...INSPIRATION_SCENES, ...ARTICLE_SCENES }))(
    'draws %s with well-formed path data',
    (_id, createScene) => {
      const segments = createScene()
        .layers.flat()
        .flatMap(({ pathData }) => pathData.split(/(?=[a-df-z])/i));

      expect(segments.filter((segment) => !isValidSegment(segment))).toEqual([]);
    },
  );

  it.each([
    ['row', 1],
    ['column', 2],
  ])('gives famous locations that are adjacent in a grid %s different skies', (_direction, distance) => {
    expect(listRepeatedSkies(FAMOUS_LOCATIONS, FAMOUS_LOCATION_SCENES, distance)).toEqual([]);
  });

  it('gives consecutive inspiration cards different skies', () => {
    expect(listRepeatedSkies(INSPIRATION_CARDS, INSPIRATION_SCENES, 1)).toEqual([]);
  });
});
