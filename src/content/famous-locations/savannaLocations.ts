import type { FamousLocationEntry } from './FamousLocation';

export const SAVANNA_LOCATIONS = [
  {
    id: 'avenue-of-the-baobabs',
    name: 'Baobab Avenue',
    country: 'Madagascar',
    continent: 'Africa',
    latitude: -20.2508,
    longitude: 44.4183,
    timeZone: 'Indian/Antananarivo',
    viewpoint: 'Allée des Baobabs, near Morondava',
    blurb:
      'Step off to the east of the road to set the whole row against the sunset, and move until no two trunks overlap. Passing carts raise dust that glows in the backlight. In the dry season, about May to October, the branches are bare.',
  },
  {
    id: 'amboseli',
    name: 'Amboseli',
    country: 'Kenya',
    continent: 'Africa',
    latitude: -2.6724,
    longitude: 37.2386,
    timeZone: 'Africa/Nairobi',
    viewpoint: 'Observation Hill',
    blurb:
      'One of the few places in the park where you may leave the vehicle. Kilimanjaro, to the south, tends to shed its cloud early and late in the day. This near the equator golden hour lasts only about 40 minutes, so choose your frame beforehand.',
  },
  {
    id: 'chobe-river',
    name: 'Chobe River',
    country: 'Botswana',
    continent: 'Africa',
    latitude: -17.805,
    longitude: 25.146,
    timeZone: 'Africa/Gaborone',
    viewpoint: 'The waterfront at Kasane',
    blurb:
      'Boats leave from here and head upstream into the evening light. In the dry season, about May to October, elephants come down to drink and cross. Sit low to lift them above the horizon, and keep the shutter fast on a moving deck.',
  },
] as const satisfies readonly FamousLocationEntry[];
