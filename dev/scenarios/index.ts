import { CORE_SCENARIOS } from './coreScenarios';

export const SCENARIOS = {
  ...CORE_SCENARIOS,
};

export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: string): name is ScenarioName {
  return Object.hasOwn(SCENARIOS, name);
}
