import { ATMOSPHERE_SCENARIOS } from './atmosphereScenarios';
import { BACKGROUND_SCENARIOS } from './backgroundScenarios';
import { BACKUP_SCENARIOS } from './backupScenarios';
import { CORE_SCENARIOS } from './coreScenarios';
import { EXPLORE_SCENARIOS } from './exploreScenarios';
import { GALLERY_SCENARIOS } from './galleryScenarios';
import { HORIZON_SCENARIOS } from './horizonScenarios';
import { SPOT_SCENARIOS } from './spotScenarios';

export const SCENARIOS = {
  ...CORE_SCENARIOS,
  ...ATMOSPHERE_SCENARIOS,
  ...BACKGROUND_SCENARIOS,
  ...BACKUP_SCENARIOS,
  ...EXPLORE_SCENARIOS,
  ...GALLERY_SCENARIOS,
  ...HORIZON_SCENARIOS,
  ...SPOT_SCENARIOS,
};

export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: string): name is ScenarioName {
  return Object.hasOwn(SCENARIOS, name);
}
