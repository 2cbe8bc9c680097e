import { useState } from 'react';

import { useAppStore, useStores } from '@/state/AppContext';

export type PositionProblem = 'no-permission' | 'no-fix';

interface PositionRequest {
  isLocating: boolean;
  problem: PositionProblem | null;
  /** Requests the permission, then the position. Resolves to whether the position became the active location. */
  requestPosition(): Promise<boolean>;
}

/** State and action of a "Use my location" control. */
export function usePositionRequest(): PositionRequest {
  const stores = useStores();
  const positionStatus = useAppStore('location', (state) => state.positionStatus);
  const isGranted = useAppStore('location', (state) => state.permission === 'granted');
  const [wasRefused, setWasRefused] = useState(false);

  async function requestPosition(): Promise<boolean> {
    const { requestPermission, selectPosition } = stores.location.getState();
    const permission = await requestPermission();
    setWasRefused(permission !== 'granted');
    return permission === 'granted' && selectPosition();
  }

  function getProblem(): PositionProblem | null {
    if (!isGranted && (wasRefused || positionStatus === 'no-permission')) return 'no-permission';
    return positionStatus === 'failed' ? 'no-fix' : null;
  }

  return { isLocating: positionStatus === 'locating', problem: getProblem(), requestPosition };
}
