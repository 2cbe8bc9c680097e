import { useCallback, useEffect, useMemo, useState } from 'react';

import type { HorizonEventKind } from '@/domain/horizon/horizonEvents';
import type { Coordinates } from '@/domain/location/coordinates';
import { listNearestSpots, type RankedSpot, rankSpots } from '@/domain/scoring/spotRanking';
import { useAppStore } from '@/state/AppContext';

interface SpotComparison {
  /** After a failed request, the scores come from the cache. */
  rankedSpots: RankedSpot[];
  requestStatus: 'pending' | 'succeeded' | 'failed';
  retryRequest(): void;
}

/** Fetches the outdated forecasts of the spots nearest to `origin` in one request, and ranks those spots. */
export function useSpotComparison(
  origin: Coordinates,
  event: HorizonEventKind,
  nowMs: number,
): SpotComparison {
  const spots = useAppStore('spots', (state) => state.spots);
  const forecastsByKey = useAppStore('forecasts', (state) => state.forecastsByKey);
  const fetchOutdatedForecasts = useAppStore('forecasts', (state) => state.fetchOutdatedForecasts);
  const remoteByKey = useAppStore('sunTimes', (state) => state.remoteByKey);
  const nearestSpots = useMemo(() => listNearestSpots(spots, origin), [spots, origin]);
  const [requestStatus, setRequestStatus] = useState<SpotComparison['requestStatus']>('pending');

  const requestForecasts = useCallback(() => {
    void fetchOutdatedForecasts(nearestSpots.map(({ spot }) => spot)).then((hasSucceeded) =>
      setRequestStatus(hasSucceeded ? 'succeeded' : 'failed'),
    );
  }, [fetchOutdatedForecasts, nearestSpots]);
  useEffect(requestForecasts, [requestForecasts]);

  return {
    rankedSpots: rankSpots(nearestSpots, { event, forecastsByKey, remoteByKey }, nowMs),
    requestStatus,
    retryRequest() {
      setRequestStatus('pending');
      requestForecasts();
    },
  };
}
