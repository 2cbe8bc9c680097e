import { z } from 'zod';

import { createRangeSchema } from '../math/createRangeSchema';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { describeMaxLength } from '../text/textFields';

const MAX_TITLE_LENGTH = 80;
export const MAX_EQUIPMENT_NAME_LENGTH = 100;

export const titleSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .min(1, 'Title required')
  .max(MAX_TITLE_LENGTH, describeMaxLength(MAX_TITLE_LENGTH));

export const focalMmSchema = createRangeSchema(1, 5000, 'Focal length must be between 1 and 5000 mm');
export const apertureSchema = createRangeSchema(0.7, 64, 'Aperture must be between 0.7 and 64');
export const isoSchema = createRangeSchema(25, 409_600, 'ISO must be between 25 and 409600');
