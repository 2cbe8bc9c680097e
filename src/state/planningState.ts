import { resolveBackgroundLocation } from '@/domain/background/backgroundLocation';
import { omitUnusedRemoteRecords, type PlanningInput } from '@/domain/background/planningInput';
import type { ActiveLocation } from '@/domain/location/location';

import type { AppRuntime } from './createAppRuntime';
import type { SpotsState } from './stores/spotStore';

/** The setting that holds the spot that reminders or widgets follow. */
export type SpotSettingKey = 'reminderSpotId' | 'widgetSpotId';

export type PlanningState =
  | { status: 'ready'; input: PlanningInput }
  | { status: 'no-location' }
  /** The location depends on spots that are loading or unreadable, so the existing plan must stay in place. */
  | { status: 'unresolved' };

interface PlanningSources extends Pick<SpotsState, 'spots' | 'loadStatus'>, Omit<PlanningInput, 'location'> {
  chosenSpotId: string | null;
  activeLocation: ActiveLocation | null;
}

export function resolvePlanningState(sources: PlanningSources): PlanningState {
  const { chosenSpotId, activeLocation, spots, loadStatus, uses24HourClock, remoteByKey } = sources;
  if (loadStatus === 'loading' || (loadStatus !== 'ready' && chosenSpotId !== null))
    return { status: 'unresolved' };

  const location = resolveBackgroundLocation(chosenSpotId, activeLocation, spots);
  return location
    ? { status: 'ready', input: { location, uses24HourClock, remoteByKey } }
    : { status: 'no-location' };
}

/** Reads the state from the stores. Two results are deeply equal unless a source of the plan has changed. */
export function readPlanningState(
  { dependencies, stores }: AppRuntime,
  settingKey: SpotSettingKey,
): PlanningState {
  const state = resolvePlanningState({
    ...stores.spots.getState(),
    chosenSpotId: stores.settings.getState().settings[settingKey],
    activeLocation: stores.location.getState().activeLocation,
    uses24HourClock: stores.device.getState().uses24HourClock,
    remoteByKey: stores.sunTimes.getState().remoteByKey,
  });
  if (state.status !== 'ready') return state;
  return { ...state, input: omitUnusedRemoteRecords(state.input, dependencies.clock.getNowMs()) };
}
