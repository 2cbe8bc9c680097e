import { useMemo } from 'react';

import {
  findTrackableGoldenHour,
  getTrackingAvailableMs,
  type TrackableGoldenHour,
} from '@/domain/live-session/trackableGoldenHour';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { MINUTE_MS } from '@/domain/time/units';
import { useClockSelector, useTodayIsoDate } from '@/state/hooks/useClock';
import { useLastTransitionMs, useLightTimeline } from '@/state/hooks/useLightDay';

/** Returns the golden hour in progress, else the next one, and whether a session for it can start now. */
export function useTrackableGoldenHour(location: ZonedCoordinates): {
  goldenHour: TrackableGoldenHour;
  isAvailable: boolean;
} {
  const timeline = useLightTimeline(location, useTodayIsoDate(location.timeZone), 1);
  const transitionMs = useLastTransitionMs(timeline);
  const goldenHour = useMemo(() => findTrackableGoldenHour(timeline, transitionMs), [timeline, transitionMs]);
  const isAvailable = useClockSelector(MINUTE_MS, (nowMs) => nowMs >= getTrackingAvailableMs(goldenHour));
  return { goldenHour, isAvailable };
}
