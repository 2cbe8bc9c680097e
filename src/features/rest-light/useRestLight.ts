import { useMemo } from 'react';

import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { describeRestLight, type RestLightSummary } from '@/domain/rest-light/describeRestLight';
import { resolveRestLightState } from '@/domain/rest-light/restLightState';
import { MINUTE_MS } from '@/domain/time/units';
import { useAppStore } from '@/state/AppContext';
import { useNowMs } from '@/state/hooks/useClock';
import { useClockFormat } from '@/state/hooks/usePreferences';

export function useRestLight(location: ZonedCoordinates): RestLightSummary {
  const nowMs = useNowMs(MINUTE_MS);
  const clockFormat = useClockFormat(location.timeZone);
  const remoteByKey = useAppStore('sunTimes', (state) => state.remoteByKey);
  return useMemo(
    () => describeRestLight(resolveRestLightState(location, nowMs, remoteByKey), nowMs, clockFormat),
    [location, nowMs, remoteByKey, clockFormat],
  );
}
