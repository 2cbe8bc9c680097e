import { getDistance } from 'geolib';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/Notice';
import type { ActiveLocation } from '@/domain/location/location';
import { formatDistance } from '@/domain/units/formatMeasurement';
import { useUnitSystem } from '@/state/hooks/usePreferences';

import { usePhonePosition } from '../location/usePhonePosition';
import type { CompassStore } from './compassStore';

interface DistantLocationNoticeProps {
  store: CompassStore;
  location: ActiveLocation;
}

/** Within this distance the sun's bearings differ by less than a phone's compass can resolve. */
const MAX_NEARBY_DISTANCE_METERS = 50_000;

/** Warns when a live dial combines the phone's heading with the bearings of a location that is far away. */
export function DistantLocationNotice({ store, location }: DistantLocationNoticeProps): ReactElement | null {
  const unitSystem = useUnitSystem();
  const needsPosition = useStore(store, (state) => state.status === 'live') && location.source !== 'position';
  const phonePosition = usePhonePosition(needsPosition);

  if (!needsPosition || !phonePosition) return null;
  const distanceMeters = getDistance(phonePosition, location);
  if (distanceMeters <= MAX_NEARBY_DISTANCE_METERS) return null;

  return (
    <Notice
      icon="navigate-outline"
      tone="blue"
      message={`You’re ${formatDistance(distanceMeters, unitSystem)} from this place. These bearings apply there, not here.`}
    />
  );
}
