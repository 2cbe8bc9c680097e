import type { FamousLocationEntry } from './FamousLocation';

export const SEA_LOCATIONS = [
  {
    id: 'oia',
    name: 'Oia',
    country: 'Greece',
    continent: 'Europe',
    latitude: 36.4601,
    longitude: 25.3727,
    timeZone: 'Europe/Athens',
    viewpoint: 'The castle ruins',
    blurb:
      'White houses and windmills step down the cliff north of the castle, and take warm side light as the sun drops towards the Aegean. In summer the walls fill up long before sunset. Stay for blue hour, when the lamps come on and the crowd thins.',
  },
  {
    id: 'peggys-cove',
    name: 'Peggy’s Cove',
    country: 'Canada',
    continent: 'North America',
    latitude: 44.4918,
    longitude: -63.918,
    timeZone: 'America/Halifax',
    viewpoint: 'The rocks east of the lighthouse',
    blurb:
      'A white lighthouse on smooth granite, with the sun setting across St Margarets Bay behind it. Rain pools in the rock give reflections from a low angle. Keep off the dark, wet rocks: waves sweep them even on calm days.',
  },
  {
    id: 'cliffs-of-moher',
    name: 'Cliffs of Moher',
    country: 'Ireland',
    continent: 'Europe',
    latitude: 52.973,
    longitude: -9.4305,
    timeZone: 'Europe/Dublin',
    viewpoint: 'O’Brien’s Tower',
    blurb:
      'The headlands recede south-west towards Hag’s Head. In summer the sun sets in the north-west and lights their faces; in midwinter it sets just to the right of the last one, leaving layered silhouettes. Stay behind the walls, as the gusts are fierce.',
  },
  {
    id: 'twelve-apostles',
    name: 'Twelve Apostles',
    country: 'Australia',
    continent: 'Oceania',
    latitude: -38.6655,
    longitude: 143.1046,
    timeZone: 'Australia/Melbourne',
    viewpoint: 'The main boardwalk',
    blurb:
      'The limestone stacks line up to the north-west, so the sun sets closest to them around June and out at sea around December. Backlit spray separates one from the next. Footsteps shake the boardwalk, so time long exposures between them.',
  },
  {
    id: 'bloubergstrand',
    name: 'Table Mountain',
    country: 'South Africa',
    continent: 'Africa',
    latitude: -33.8102,
    longitude: 18.4695,
    timeZone: 'Africa/Johannesburg',
    viewpoint: 'Bloubergstrand beach',
    blurb:
      'The classic flat-topped profile lies to the south, across Table Bay. The sun sets over the Atlantic on your right all year, raking the mountain with side light. Wait for a wave to draw back and leave a mirror on the sand.',
  },
  {
    id: 'north-cape',
    name: 'North Cape',
    country: 'Norway',
    continent: 'Europe',
    latitude: 71.171,
    longitude: 25.7837,
    timeZone: 'Europe/Oslo',
    viewpoint: 'The globe monument',
    blurb:
      'A cliff some 300 m high, with open sea to the north. From about 12 May to the end of July the sun does not set, and you can line it up with the steel globe around midnight. Sea fog is common, so allow a second night.',
  },
] as const satisfies readonly FamousLocationEntry[];
