import compact from 'lodash/compact';
import unzip from 'lodash/unzip';

import { CITY_LOCATIONS } from './cityLocations';
import { DESERT_LOCATIONS } from './desertLocations';
import type { FamousLocationEntry } from './FamousLocation';
import { MOUNTAIN_LOCATIONS } from './mountainLocations';
import { SAVANNA_LOCATIONS } from './savannaLocations';
import { SEA_LOCATIONS } from './seaLocations';
import { TEMPLE_LOCATIONS } from './templeLocations';

export { type Continent, CONTINENTS } from './FamousLocation';

const LANDSCAPE_GROUPS = [
  SEA_LOCATIONS,
  DESERT_LOCATIONS,
  TEMPLE_LOCATIONS,
  MOUNTAIN_LOCATIONS,
  SAVANNA_LOCATIONS,
  CITY_LOCATIONS,
];

export type FamousLocationId = (typeof LANDSCAPE_GROUPS)[number][number]['id'];
export type FamousLocation = FamousLocationEntry<FamousLocationId>;

/** One location of each landscape in turn, so that neighbouring cards differ. */
export const FAMOUS_LOCATIONS: readonly FamousLocation[] = compact(
  unzip<FamousLocation>(LANDSCAPE_GROUPS).flat(),
);
