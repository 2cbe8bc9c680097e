import { matchesQuery } from '@/domain/text/matchesQuery';

import { SEARCHABLE_PLACES } from '../../sample-data/searchablePlaces';

/** Returns the body of Nominatim's `/search?format=jsonv2` for the fixed list of sample places. */
export function buildPlaceSearchBody(query: URLSearchParams): unknown {
  return SEARCHABLE_PLACES.map(([name, state, country, latitude, longitude]) => ({
    name,
    display_name: `${name}, ${state}, ${country}`,
    lat: String(latitude),
    lon: String(longitude),
    address: { state, country },
  }))
    .filter((result) => matchesQuery(result.display_name, query.get('q') ?? ''))
    .slice(0, Number(query.get('limit')));
}
