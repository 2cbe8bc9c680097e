import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { ZonedCoordinates } from '@/domain/location/coordinates';
import {
  pickRemoteRecords,
  type RemoteSunTimesByKey,
  resolveSunDay,
  resolveSunDays,
  type SunDay,
} from '@/domain/solar';
import { type IsoDate, listIsoDates } from '@/domain/time/isoDate';

import { useAppStore } from '../AppContext';
import { useRunWhileActive } from './useRunWhileActive';

/** Stepping through dates requests only the last one, which stays within the service's 5 requests a second. */
const REQUEST_DEBOUNCE_MS = 300;

/** Subscribes to the records of `isoDates` alone, so that a response for another date or location renders nothing. */
function useRemoteRecords(location: ZonedCoordinates, isoDates: readonly IsoDate[]): RemoteSunTimesByKey {
  return useAppStore(
    'sunTimes',
    useShallow((state) => pickRemoteRecords(state.remoteByKey, location, isoDates)),
  );
}

/** Returns the merged `SunDay` at once. It makes no request. */
export function useSunDay(location: ZonedCoordinates, isoDate: IsoDate): SunDay {
  const remoteByKey = useRemoteRecords(location, [isoDate]);
  return useMemo(() => resolveSunDay(location, isoDate, remoteByKey), [location, isoDate, remoteByKey]);
}

/** Like `useSunDay`, for `dayCount` consecutive days. */
export function useSunDays(location: ZonedCoordinates, firstIsoDate: IsoDate, dayCount: number): SunDay[] {
  const remoteByKey = useRemoteRecords(location, listIsoDates(firstIsoDate, dayCount));
  return useMemo(
    () => resolveSunDays(location, firstIsoDate, dayCount, remoteByKey),
    [location, firstIsoDate, dayCount, remoteByKey],
  );
}

/** Requests the remote times of the active location and selected date whenever the screen becomes active. */
export function useSunTimesRequest(activeLocation: ZonedCoordinates, selectedIsoDate: IsoDate): void {
  const runWhileActive = useRunWhileActive();
  const requestSunTimes = useAppStore('sunTimes', (state) => state.requestSunTimes);

  useEffect(
    () =>
      runWhileActive(() => {
        const timeoutId = setTimeout(
          () => requestSunTimes(activeLocation, selectedIsoDate),
          REQUEST_DEBOUNCE_MS,
        );
        return () => clearTimeout(timeoutId);
      }),
    [activeLocation, selectedIsoDate, requestSunTimes, runWhileActive],
  );
}
