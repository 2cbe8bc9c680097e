import type { Place } from '@/domain/location/place';

export interface PlaceSearchService {
  /** `serverUrl` is the base URL of a Nominatim server, without a trailing slash. */
  searchPlaces(query: string, serverUrl: string): Promise<Place[]>;
}
