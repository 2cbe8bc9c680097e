export interface DataSource {
  credit: string;
  url: string;
}

export const DATA_SOURCES = {
  weather: { credit: 'Weather data by Open-Meteo.com', url: 'https://open-meteo.com/' },
  sunTimes: { credit: 'Sun times from sunrise-sunset.org', url: 'https://sunrise-sunset.org/' },
  placeSearch: {
    credit: 'Search data © OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
  map: { credit: 'Maps by Google', url: 'https://maps.google.com/help/terms_maps/' },
} as const satisfies Record<string, DataSource>;

export const NOMINATIM_POLICY_URL = 'https://operations.osmfoundation.org/policies/nominatim/';
