import { z } from 'zod';

import { createRangeSchema } from '../math/createRangeSchema';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { formatInteger } from '../units/formatMeasurement';

const MAX_TITLE_LENGTH = 80;
export const MAX_EQUIPMENT_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2000;

export function describeMaxLength(fieldLabel: string, maxLength: number): string {
  return `${fieldLabel} must be ${formatInteger(maxLength)} characters or fewer`;
}

export const titleSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .min(1, 'Title required')
  .max(MAX_TITLE_LENGTH, describeMaxLength('Title', MAX_TITLE_LENGTH));

export const focalMmSchema = createRangeSchema(1, 5000, 'Focal length must be between 1 and 5000 mm');
export const apertureSchema = createRangeSchema(0.7, 64, 'Aperture must be between 0.7 and 64');
export const isoSchema = createRangeSchema(25, 409_600, 'ISO must be between 25 and 409600');
