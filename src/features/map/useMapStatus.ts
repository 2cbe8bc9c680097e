import { useCallback, useEffect, useState } from 'react';

import type { Coordinates } from '@/domain/location/coordinates';
import { MAX_MAP_LATITUDE } from '@/domain/map/mapCamera';
import { useDependencies } from '@/state/AppContext';
import { useIsScreenActive } from '@/state/hooks/useIsScreenActive';

export type MapProblem = 'no-key' | 'timed-out' | 'out-of-range';
export type MapStatus = 'loading' | 'ready' | MapProblem;

const LOAD_TIMEOUT_MS = 8000;

export function isMapVisible(status: MapStatus): status is Exclude<MapStatus, MapProblem> {
  return status === 'loading' || status === 'ready';
}

/** The map has no error event, so a failure is a timeout. A late `markLoaded` still makes the map ready. */
export function useMapStatus({ latitude }: Coordinates): { status: MapStatus; markLoaded(): void } {
  const { MapView } = useDependencies();
  const isScreenActive = useIsScreenActive();
  const [loadStatus, setLoadStatus] = useState<MapStatus>(MapView ? 'loading' : 'no-key');
  const markLoaded = useCallback(() => setLoadStatus('ready'), []);

  useEffect(() => {
    // A map that is not on screen draws no tiles.
    if (loadStatus !== 'loading' || !isScreenActive) return undefined;
    const timeoutId = setTimeout(() => setLoadStatus('timed-out'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isScreenActive, loadStatus]);

  return { status: Math.abs(latitude) > MAX_MAP_LATITUDE ? 'out-of-range' : loadStatus, markLoaded };
}
