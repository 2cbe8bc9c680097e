import { placeSearchCache } from '@/data/storage/serviceCaches';
import type { Place } from '@/domain/location/place';
import { DAY_MS } from '@/domain/time/units';
import type { AppDependencies } from '@/state/AppDependencies';

const MAX_CACHE_AGE_MS = 30 * DAY_MS;

/** Answers a repeated query from the cache. An expired entry is requested again, and still serves if that fails. */
export async function searchPlacesWithCache(
  { placeSearchService, keyValueStore, clock }: AppDependencies,
  query: string,
  serverUrl: string,
): Promise<Place[]> {
  const key = `${serverUrl} ${query.toLowerCase()}`;
  const entries = await placeSearchCache.readEntries(keyValueStore);
  const cachedEntry = entries[key];
  if (cachedEntry && clock.getNowMs() - cachedEntry.fetchedAtMs < MAX_CACHE_AGE_MS) return cachedEntry.places;

  try {
    const places = await placeSearchService.searchPlaces(query, serverUrl);
    placeSearchCache.addEntries(keyValueStore, entries, { [key]: { places, fetchedAtMs: clock.getNowMs() } });
    return places;
  } catch (error) {
    if (cachedEntry) return cachedEntry.places;
    throw error;
  }
}
