import type { StandIns } from '../stand-ins/createStandIns';

/** A state to launch the app in. It starts from completed onboarding, granted location access and empty storage. */
export interface Scenario {
  description: string;
  prepareStandIns(standIns: StandIns): void | Promise<void>;
}
