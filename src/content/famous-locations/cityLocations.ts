import type { FamousLocationEntry } from './FamousLocation';

export const CITY_LOCATIONS = [
  {
    id: 'manhattan',
    name: 'Manhattan',
    country: 'United States',
    continent: 'North America',
    latitude: 40.7454,
    longitude: -73.9587,
    timeZone: 'America/New_York',
    viewpoint: 'Gantry Plaza State Park, Queens',
    blurb:
      'Midtown fills the western horizon across the East River. Around the end of May and 12 July the sun sets in line with the street grid: walk along the shore until you can see straight down 42nd Street. On a clear evening, the windows balance the sky about 25 minutes after sunset.',
  },
  {
    id: 'sydney-harbour',
    name: 'Sydney Harbour',
    country: 'Australia',
    continent: 'Oceania',
    latitude: -33.8594,
    longitude: 151.2222,
    timeZone: 'Australia/Sydney',
    viewpoint: 'Mrs Macquarie’s Point',
    blurb:
      'From the west side of the point, the Opera House sits in front of the Harbour Bridge. The sun sets behind the pair from May to July. A short telephoto holds both, and in blue hour the ferries draw lines of light across the water.',
  },
  {
    id: 'rio-de-janeiro',
    name: 'Rio de Janeiro',
    country: 'Brazil',
    continent: 'South America',
    latitude: -22.99,
    longitude: -43.1911,
    timeZone: 'America/Sao_Paulo',
    viewpoint: 'Arpoador rock',
    blurb:
      'The view runs west along Ipanema beach to the twin peaks of Dois Irmãos. Around December the sun sets in the sea to their left, often to applause from the rock. Near the equinoxes it drops behind the peaks themselves.',
  },
  {
    id: 'florence',
    name: 'Florence',
    country: 'Italy',
    continent: 'Europe',
    latitude: 43.7629,
    longitude: 11.265,
    timeZone: 'Europe/Rome',
    viewpoint: 'Piazzale Michelangelo',
    blurb:
      'The terrace looks north-west over the cathedral dome, the tower of Palazzo Vecchio and the Arno. From mid-May to late July the sun sets beyond the Ponte Vecchio and turns the river gold. Bring a telephoto to stack the bridges.',
  },
] as const satisfies readonly FamousLocationEntry[];
