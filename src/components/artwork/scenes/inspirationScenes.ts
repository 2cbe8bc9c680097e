import type { InspirationCard } from '@/content/inspiration';

import type { SceneFactory } from '../scene';
import { COMPOSITION_SCENES } from './compositionScenes';
import { LIGHT_SCENES } from './lightScenes';
import { MOOD_SCENES } from './moodScenes';
import { TECHNIQUE_SCENES } from './techniqueScenes';

export const INSPIRATION_SCENES: Record<InspirationCard['id'], SceneFactory> = {
  ...COMPOSITION_SCENES,
  ...LIGHT_SCENES,
  ...MOOD_SCENES,
  ...TECHNIQUE_SCENES,
};
