import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { coordinatesSchema } from '../location/location';
import { createCamera, type MapCamera, MAX_ZOOM, MIN_ZOOM } from './mapCamera';

const cameraParamsSchema = coordinatesSchema.extend({ zoom: z.number().min(MIN_ZOOM).max(MAX_ZOOM) });

/** Returns the route parameters that open the full-screen map at `camera`. */
export function toCameraParams({ center, zoom }: MapCamera): z.infer<typeof cameraParamsSchema> {
  return { ...center, zoom };
}

/** The inverse of `toCameraParams`. Returns undefined if a parameter is missing or out of range. */
export function parseCameraParams(params: Record<string, unknown>): MapCamera | undefined {
  const { data } = cameraParamsSchema.safeParse(mapValues(params, Number));
  return data && createCamera(data, data.zoom);
}
