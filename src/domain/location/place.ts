import { z } from 'zod';

import { coordinatesSchema } from './location';

export const placeSchema = coordinatesSchema.extend({ name: z.string(), region: z.string() });

/** A place search result. `region` is empty where the service gives none. */
export type Place = z.infer<typeof placeSchema>;
