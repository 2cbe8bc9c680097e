import { useMemo } from 'react';

import { useAppStore } from '../AppContext';
import { type PlanningState, resolvePlanningState, type SpotSettingKey } from '../planningState';
import { useSetting } from './usePreferences';

/** Returns what reminders or widgets are planned from, so that a screen can show the same plan. */
export function usePlanningState(settingKey: SpotSettingKey): PlanningState {
  const [chosenSpotId] = useSetting(settingKey);
  const activeLocation = useAppStore('location', (state) => state.activeLocation);
  const spots = useAppStore('spots', (state) => state.spots);
  const loadStatus = useAppStore('spots', (state) => state.loadStatus);
  const uses24HourClock = useAppStore('device', (state) => state.uses24HourClock);
  const remoteByKey = useAppStore('sunTimes', (state) => state.remoteByKey);
  return useMemo(
    () =>
      resolvePlanningState({ chosenSpotId, activeLocation, spots, loadStatus, uses24HourClock, remoteByKey }),
    [chosenSpotId, activeLocation, spots, loadStatus, uses24HourClock, remoteByKey],
  );
}
