import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';

import type { Coordinates } from './coordinates';
import { normalizeCoordinateText, resemblesCoordinates } from './coordinateText';
import { coordinatesSchema } from './location';
import { findLink, readLinkCoordinates } from './mapLinks';
import { parseAngle, toSignedDegrees, type WrittenAngle } from './parseAngle';

export type ParsedCoordinates =
  | { status: 'valid'; coordinates: Coordinates }
  | { status: 'invalid'; message: string }
  | { status: 'not-coordinates' };

type AnglePair = [first: WrittenAngle, second: WrittenAngle];

export const EXAMPLE_COORDINATES = '38.716,\u00A0−9.131';
const ERROR_MESSAGES = {
  unreadable: `Couldn’t read these coordinates. Enter only latitude and longitude, like ${EXAMPLE_COORDINATES}`,
  incomplete: `That is only one value. Enter latitude and longitude, like ${EXAMPLE_COORDINATES}`,
  ambiguous: 'It isn’t clear where the latitude ends. Put a comma and a space before the longitude',
  sexagesimalRange: 'Minutes and seconds must be below 60',
  signAndHemisphere: 'Use either a minus sign or a letter (N, S, E, W), not both',
  sameAxis: 'One value must be north or south, and the other east or west',
  linkWithoutCoordinates: 'Couldn’t find coordinates in this link. Open it and copy them from the map',
};

const HEMISPHERE_AXES = { N: 'latitude', S: 'latitude', E: 'longitude', W: 'longitude' } as const;

/** Matches each separator, and the empty string between a letter and a number, as in `38.7N9.1W`. */
const BOUNDARY_PATTERN = /[ ,;/]+|(?=[NSEW])|(?<=[NSEW])/g;

function createFailure(cause: keyof typeof ERROR_MESSAGES): ParsedCoordinates {
  return { status: 'invalid', message: ERROR_MESSAGES[cause] };
}

function validateRange(coordinates: Coordinates): ParsedCoordinates {
  const issue = coordinatesSchema.safeParse(coordinates).error?.issues[0];
  return issue ? { status: 'invalid', message: issue.message } : { status: 'valid', coordinates };
}

/** Commas and spaces also occur within an angle, so this tries every boundary of `text`. */
function listAnglePairs(text: string): AnglePair[] {
  return [...text.matchAll(BOUNDARY_PATTERN)].flatMap((boundary): AnglePair[] => {
    const first = parseAngle(text.slice(0, boundary.index));
    const second = parseAngle(text.slice(boundary.index + boundary[0].length));
    return first && second ? [[first, second]] : [];
  });
}

/** Latitude comes first, unless a hemisphere letter says otherwise. */
function resolveAnglePair(pair: AnglePair): ParsedCoordinates {
  if (pair.some((angle) => angle.minutes >= 60 || angle.seconds >= 60))
    return createFailure('sexagesimalRange');
  if (pair.some((angle) => angle.hasMinusSign && angle.hemisphere)) return createFailure('signAndHemisphere');

  const [firstAxis, secondAxis] = pair.map(({ hemisphere }) => hemisphere && HEMISPHERE_AXES[hemisphere]);
  if (firstAxis && firstAxis === secondAxis) return createFailure('sameAxis');

  const firstDeg = toSignedDegrees(pair[0]);
  const secondDeg = toSignedDegrees(pair[1]);
  return firstAxis === 'longitude' || secondAxis === 'latitude'
    ? validateRange({ latitude: secondDeg, longitude: firstDeg })
    : validateRange({ latitude: firstDeg, longitude: secondDeg });
}

/** Parses typed or pasted coordinates, or a map link. `invalid` has a message for the user that names the cause. */
export function parseCoordinates(text: string): ParsedCoordinates {
  const link = findLink(text);
  if (link !== null) {
    const coordinates = readLinkCoordinates(link);
    return coordinates ? validateRange(coordinates) : createFailure('linkWithoutCoordinates');
  }

  const normalizedText = normalizeCoordinateText(text);
  if (!resemblesCoordinates(normalizedText)) return { status: 'not-coordinates' };

  // `38,7` is one number, not 38 and 7; `38 9.1` is two numbers, not 38° 9.1′.
  if (parseAngle(normalizedText) && !/\d \d/.test(normalizedText)) return createFailure('incomplete');

  const [pair, alternativePair] = uniqWith(listAnglePairs(normalizedText), isEqual);
  if (!pair) return createFailure('unreadable');
  return alternativePair ? createFailure('ambiguous') : resolveAnglePair(pair);
}
