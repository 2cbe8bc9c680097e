import lookUpTimeZone from '@photostructure/tz-lookup';
import { z } from 'zod';

import { createRangeSchema } from '../math/createRangeSchema';
import type { Coordinates, ZonedCoordinates } from './coordinates';

export const MAX_LOCATION_NAME_LENGTH = 60;

const LATITUDE_RANGE_MESSAGE = 'Latitude must be between −90 and 90';
const LONGITUDE_RANGE_MESSAGE = 'Longitude must be between −180 and 180';

export const coordinatesSchema = z.object({
  latitude: createRangeSchema(-90, 90, LATITUDE_RANGE_MESSAGE),
  longitude: createRangeSchema(-180, 180, LONGITUDE_RANGE_MESSAGE),
});

export interface NamedLocation extends ZonedCoordinates {
  name: string;
}

export const activeLocationSchema = coordinatesSchema.extend({
  name: z.string(),
  timeZone: z.string(),
  /** `position` follows the phone; `place` is any named location that is not a saved spot. */
  source: z.enum(['position', 'spot', 'place', 'pin']),
  spotId: z.string().nullable(),
});

/** The location that every tab shows. */
export type ActiveLocation = z.infer<typeof activeLocationSchema>;

/** Of the latest attempt to make the phone's position the active location. */
export type PositionStatus = 'idle' | 'locating' | 'failed' | 'no-permission';

/** Adds the zone from the offline lookup, which can be wrong near a border. */
export function addTimeZone({ latitude, longitude }: Coordinates): ZonedCoordinates {
  return { latitude, longitude, timeZone: lookUpTimeZone(latitude, longitude) };
}
