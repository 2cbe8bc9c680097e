import { z } from 'zod';

import { placeSchema } from '@/domain/location/place';
import type { RemoteSunTimes } from '@/domain/solar';
import { forecastSchema } from '@/domain/weather/forecast';

import { defineCache } from './cache';

const remoteSunTimesSchema: z.ZodType<RemoteSunTimes> = z.object({
  timeZone: z.string(),
  solarNoonMs: z.number().nullable(),
  events: z.array(
    z.object({
      thresholdDeg: z.number(),
      direction: z.enum(['rising', 'setting']),
      timestampMs: z.number().nullable(),
    }),
  ),
  fetchedAtMs: z.number(),
});

const placeSearchSchema = z.object({ places: z.array(placeSchema), fetchedAtMs: z.number() });

// AsyncStorage holds 6 MB on Android. A forecast is about 60 kB; the other entries are 1 to 2 kB.
export const forecastCache = defineCache('forecast/v1/', forecastSchema, 20);
export const sunTimesCache = defineCache('sun-times/v1/', remoteSunTimesSchema, 60);
export const placeSearchCache = defineCache('place-search/v1/', placeSearchSchema, 50);
