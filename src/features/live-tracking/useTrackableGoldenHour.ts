import { useMemo } from 'react';

import {
  getTrackingAvailableMs,
  listTrackableGoldenHours,
  type TrackableGoldenHour,
} from '@/domain/live-session/trackableGoldenHours';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/units';
import { useAppStore } from '@/state/AppContext';
import { useClockSelector, useTodayIsoDate } from '@/state/hooks/useClock';

/** Returns the golden hour in progress, else the next one, and whether a session for it can start now. */
export function useTrackableGoldenHour(
  location: ZonedCoordinates,
): { goldenHour: TrackableGoldenHour; isAvailable: boolean } | null {
  const todayIsoDate = useTodayIsoDate(location.timeZone);
  const remoteByKey = useAppStore('sunTimes', (state) => state.remoteByKey);
  const goldenHours = useMemo(
    () => listTrackableGoldenHours(location, todayIsoDate, remoteByKey),
    [location, todayIsoDate, remoteByKey],
  );
  const index = useClockSelector(SECOND_MS, (nowMs) => goldenHours.findIndex(({ endMs }) => endMs > nowMs));
  const goldenHour = goldenHours[index];
  const availableMs = goldenHour ? getTrackingAvailableMs(goldenHour) : Infinity;
  const isAvailable = useClockSelector(MINUTE_MS, (nowMs) => nowMs >= availableMs);
  return goldenHour ? { goldenHour, isAvailable } : null;
}
