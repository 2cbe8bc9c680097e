import { storedActiveLocation, storedSettings } from '@/data/storage/preferences';
import type { Coordinates } from '@/domain/location/coordinates';
import { addTimeZone } from '@/domain/location/location';

import type { StandIns } from '../stand-ins/createStandIns';
import { type ScenarioName, SCENARIOS } from '.';
import type { Scenario } from './Scenario';
import { seedSettings } from './seedStorage';

export interface LaunchOptions {
  /** Null launches with whatever the storage holds, which is a first launch if it is empty. */
  scenario: ScenarioName | null;
  /** ISO 8601 instant from which the clock runs. */
  now?: string;
  /** The phone's position. It also replaces any active location that the scenario stores. */
  position?: Coordinates;
}

export async function prepareLaunch(
  standIns: StandIns,
  { scenario, now, position }: LaunchOptions,
): Promise<void> {
  const { keyValueStore } = standIns.storage;
  if (now) standIns.clock.setNow(now);
  if (position) {
    standIns.location.position = position;
    standIns.device.locale.timeZone = addTimeZone(position).timeZone;
  }

  if (scenario) await seedSettings(standIns, { hasCompletedOnboarding: true });
  const settings = await storedSettings.readValue(keyValueStore);
  if (settings?.hasCompletedOnboarding) standIns.location.permission.state = 'granted';
  if (!scenario) return;

  const { prepareStandIns }: Scenario = SCENARIOS[scenario];
  await prepareStandIns(standIns);
  if (position) await keyValueStore.removeItem(storedActiveLocation.key);
}
