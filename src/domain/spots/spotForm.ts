import { z } from 'zod';

import { MAX_LOCATION_NAME_LENGTH } from '../location/location';
import { ridgeAngleSchema } from '../ridge/ridgeAngle';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { describeMaxLength, noteSchema } from '../text/textFields';

export const spotFormSchema = z.object({
  name: z
    .string()
    .normalize()
    .overwrite(collapseWhitespace)
    .min(1, 'Name required')
    .max(MAX_LOCATION_NAME_LENGTH, describeMaxLength(MAX_LOCATION_NAME_LENGTH)),
  note: noteSchema,
  eastRidgeDeg: ridgeAngleSchema,
  westRidgeDeg: ridgeAngleSchema,
});

/** The text of each field. */
export type SpotFormValues = z.input<typeof spotFormSchema>;
/** The fields of a spot that the user edits. */
export type SpotDetails = z.output<typeof spotFormSchema>;

export function toSpotFormValues({
  name,
  note,
  eastRidgeDeg,
  westRidgeDeg,
}: Partial<SpotDetails>): SpotFormValues {
  return {
    name: name ?? '',
    note: note ?? '',
    eastRidgeDeg: String(eastRidgeDeg ?? ''),
    westRidgeDeg: String(westRidgeDeg ?? ''),
  };
}
