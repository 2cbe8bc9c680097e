import type { FamousLocationId } from '@/content/famous-locations';

import type { SceneFactory } from '../scene';
import { CITY_SCENES } from './cityScenes';
import { DESERT_SCENES } from './desertScenes';
import { MOUNTAIN_SCENES } from './mountainScenes';
import { SAVANNA_SCENES } from './savannaScenes';
import { SEA_SCENES } from './seaScenes';
import { TEMPLE_SCENES } from './templeScenes';

export const FAMOUS_LOCATION_SCENES: Record<FamousLocationId, SceneFactory> = {
  ...CITY_SCENES,
  ...DESERT_SCENES,
  ...MOUNTAIN_SCENES,
  ...SAVANNA_SCENES,
  ...SEA_SCENES,
  ...TEMPLE_SCENES,
};
