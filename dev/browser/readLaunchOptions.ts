import { coordinatesSchema } from '@/domain/location/location';

import { isScenarioName, SCENARIOS } from '../scenarios';
import type { LaunchOptions } from '../scenarios/prepareLaunch';

/** Reads `scenario`, `now`, `lat` and `lon` from the query of the launch URL. */
export function readLaunchOptions(query: URLSearchParams): LaunchOptions {
  const scenario = query.get('scenario');
  if (scenario !== null && !isScenarioName(scenario)) {
    throw new Error(`scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${scenario}`);
  }

  const hasPosition = query.has('lat') && query.has('lon');
  return {
    scenario,
    // A query decodes the unescaped "+" of a UTC offset as a space.
    now: query.get('now')?.replace(' ', '+'),
    position: hasPosition
      ? coordinatesSchema.parse({ latitude: Number(query.get('lat')), longitude: Number(query.get('lon')) })
      : undefined,
  };
}
