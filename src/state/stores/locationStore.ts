import { getDistance } from 'geolib';
import { createStore, type StoreApi } from 'zustand';

import { type Coordinates, formatCoordinates } from '@/domain/location/coordinates';
import {
  type ActiveLocation,
  addTimeZone,
  type NamedLocation,
  type PositionStatus,
} from '@/domain/location/location';
import type { Spot } from '@/domain/spots/spot';
import { rejectAfterTimeout } from '@/services/clock/rejectAfterTimeout';
import type { PermissionState } from '@/services/permissions/permissionState';

import type { AppDependencies } from '../AppDependencies';

export const POSITION_TIMEOUT_MS = 15_000;
/** A new fix closer than this to the last one is measurement noise, and would only cause recalculation. */
const MIN_POSITION_CHANGE_METERS = 25;

const LIVE_POSITION_NAME = 'Current location';
const STALE_POSITION_NAME = 'Last position';

export interface LocationState {
  activeLocation: ActiveLocation | null;
  permission: PermissionState;
  positionStatus: PositionStatus;
  selectPlace(place: NamedLocation): void;
  selectSpot(spot: Spot): void;
  selectPin(coordinates: Coordinates): void;
  /** Can show the system dialog, so it is called only from a tap. */
  requestPermission(): Promise<PermissionState>;
  /** Resolves to the phone's position without changing the active location, or to null on failure or timeout. */
  readPosition(): Promise<Coordinates | null>;
  /** Makes the phone's position the active location, and resolves to whether it did. Needs the permission. */
  selectPosition(): Promise<boolean>;
  /** Reads the permission without a dialog, and updates the position unless the user has chosen another location. */
  refreshPosition(): Promise<void>;
  correctTimeZone(timeZone: string): void;
}

export function createLocationStore(
  { locationService }: AppDependencies,
  initialLocation: ActiveLocation | null,
): StoreApi<LocationState> {
  // Incremented by each selection, so that a late position cannot replace a location chosen after it was requested.
  let selectionCount = 0;

  return createStore<LocationState>((set, get) => {
    function activateLocation(
      location: NamedLocation,
      source: ActiveLocation['source'],
      spotId: string | null = null,
    ): void {
      const { name, latitude, longitude, timeZone } = location;
      selectionCount++;
      set({
        activeLocation: { name, latitude, longitude, timeZone, source, spotId },
        positionStatus: 'idle',
      });
    }

    function activatePosition(position: Coordinates): void {
      const { activeLocation } = get();
      const isUnchanged =
        activeLocation?.source === 'position' &&
        activeLocation.name === LIVE_POSITION_NAME &&
        getDistance(activeLocation, position) < MIN_POSITION_CHANGE_METERS;
      if (isUnchanged) set({ positionStatus: 'idle' });
      else activateLocation({ ...addTimeZone(position), name: LIVE_POSITION_NAME }, 'position');
    }

    /** Keeps an earlier position active, but renames it, so that no screen presents it as the live one. */
    function reportPositionFailure(positionStatus: 'failed' | 'no-permission'): void {
      const { activeLocation } = get();
      const wasLive = activeLocation?.source === 'position' && activeLocation.name === LIVE_POSITION_NAME;
      set({
        positionStatus,
        activeLocation: wasLive ? { ...activeLocation, name: STALE_POSITION_NAME } : activeLocation,
      });
    }

    async function updatePermission(response: Promise<PermissionState>): Promise<PermissionState> {
      const permission = await response.catch(() => get().permission);
      set({ permission });
      return permission;
    }

    return {
      activeLocation: initialLocation,
      permission: 'undetermined',
      positionStatus: 'idle',

      selectPlace: (place) => activateLocation(place, 'place'),
      selectSpot: (spot) => activateLocation(spot, 'spot', spot.id),
      selectPin: (coordinates) =>
        activateLocation({ ...addTimeZone(coordinates), name: formatCoordinates(coordinates) }, 'pin'),
      requestPermission: () => updatePermission(locationService.requestPermission()),
      readPosition: () =>
        rejectAfterTimeout(locationService.getCurrentPosition(), POSITION_TIMEOUT_MS).catch(() => null),

      async selectPosition() {
        const selectionIndex = ++selectionCount;
        set({ positionStatus: 'locating' });
        const position = await get().readPosition();
        if (selectionIndex !== selectionCount) return false;

        if (position) activatePosition(position);
        else reportPositionFailure('failed');
        return position !== null;
      },

      async refreshPosition() {
        const permission = await updatePermission(locationService.getPermission());
        const { activeLocation, positionStatus } = get();
        if (activeLocation && activeLocation.source !== 'position') return;
        // Closing Android's permission dialog also resumes the app, and must not cancel the request that the tap started.
        if (positionStatus === 'locating') return;

        if (permission === 'granted') await get().selectPosition();
        else if (activeLocation) reportPositionFailure('no-permission');
      },

      correctTimeZone: (timeZone) =>
        set(({ activeLocation }) => ({ activeLocation: activeLocation && { ...activeLocation, timeZone } })),
    };
  });
}
