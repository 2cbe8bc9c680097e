import { z } from 'zod';

import { isTooClose, TOO_CLOSE_MESSAGE } from '../alignment/pointTarget';
import type { Coordinates } from '../location/coordinates';
import { EXAMPLE_COORDINATES, parseCoordinates } from '../location/parseCoordinates';

const FORMAT_MESSAGE = `Enter a latitude and a longitude, such as ${EXAMPLE_COORDINATES}`;

const typedCoordinatesSchema = z.string().transform((text, context) => {
  const parsed = parseCoordinates(text);
  if (parsed.status === 'valid') return parsed.coordinates;
  context.addIssue({
    code: 'custom',
    message: parsed.status === 'invalid' ? parsed.message : FORMAT_MESSAGE,
  });
  return z.NEVER;
});

/** With a `viewpoint`, the point must be far enough from it to have a bearing. */
export function createPointFormSchema(
  viewpoint: Coordinates | null,
): z.ZodType<{ coordinates: Coordinates }, { coordinates: string }> {
  return z.object({
    coordinates: typedCoordinatesSchema.refine((point) => !isTooClose(viewpoint, point), TOO_CLOSE_MESSAGE),
  });
}
