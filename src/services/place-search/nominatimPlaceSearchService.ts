import truncate from 'lodash/truncate';
import { z } from 'zod';

import { MAX_LOCATION_NAME_LENGTH } from '@/domain/location/location';
import { type Place, placeSchema } from '@/domain/location/place';

import { type Fetch, fetchJson } from '../http/fetchJson';
import type { PlaceSearchService } from './PlaceSearchService';

/** Nominatim's usage policy allows at most one request a second. */
const MIN_REQUEST_INTERVAL_MS = 1000;
const MAX_RESULT_COUNT = 10;

const resultSchema = z.object({
  lat: z.string(),
  lon: z.string(),
  name: z.string().nullish(),
  display_name: z.string(),
  address: z.record(z.string(), z.string()).default({}),
});

function toPlace({
  lat,
  lon,
  name,
  display_name: displayName,
  address,
}: z.infer<typeof resultSchema>): Place {
  const placeName = name || displayName.split(',')[0];
  const settlement = address.city ?? address.town ?? address.village ?? address.municipality;
  const regionParts = new Set([settlement, address.state ?? address.county, address.country]);
  return placeSchema.parse({
    name: truncate(placeName, { length: MAX_LOCATION_NAME_LENGTH, omission: '…' }),
    region: [...regionParts].filter((part) => part && part !== placeName).join(', '),
    latitude: Number.parseFloat(lat),
    longitude: Number.parseFloat(lon),
  });
}

export function createNominatimPlaceSearchService(fetch: Fetch): PlaceSearchService {
  let nextRequestSlot = Promise.resolve();

  function waitForRequestSlot(): Promise<void> {
    const requestSlot = nextRequestSlot;
    nextRequestSlot = requestSlot.then(
      () => new Promise((resolve) => setTimeout(resolve, MIN_REQUEST_INTERVAL_MS)),
    );
    return requestSlot;
  }

  return {
    async searchPlaces(query, serverUrl) {
      await waitForRequestSlot();
      const parameters = {
        q: query,
        format: 'jsonv2',
        addressdetails: '1',
        limit: String(MAX_RESULT_COUNT),
        'accept-language': 'en',
      };
      const results = await fetchJson(fetch, `${serverUrl}/search`, parameters, z.array(resultSchema));
      return results.map(toPlace);
    },
  };
}
