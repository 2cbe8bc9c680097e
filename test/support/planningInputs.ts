import type { BackgroundLocation } from '@/domain/background/backgroundLocation';
import type { PlanningInput } from '@/domain/background/planningInput';
import type { LiveSession } from '@/domain/live-session/liveSession';
import type { NamedLocation } from '@/domain/location/location';

import { LISBON, LISBON_EVENING } from '../../dev/sample-data/locations';

/** Returns the input for a chosen place with a flat horizon, a 24-hour clock and no remote records. */
export function createPlanningInput(location: NamedLocation & Partial<BackgroundLocation>): PlanningInput {
  return {
    location: { source: 'place', spotId: null, eastRidgeDeg: null, westRidgeDeg: null, ...location },
    uses24HourClock: true,
    remoteByKey: {},
  };
}

/** Started at 18:15 for the golden hour of 18:27–19:19. */
export const LISBON_SESSION: LiveSession = {
  id: 'session-1',
  location: { ...LISBON, source: 'spot', spotId: 'spot-1' },
  startedAtMs: Date.parse(LISBON_EVENING),
  goldenStartMs: Date.parse('2027-10-12T18:27+01:00'),
  endsAtMs: Date.parse('2027-10-12T19:19+01:00'),
  sunEvent: { name: 'sunset', timestampMs: Date.parse('2027-10-12T19:03+01:00') },
  state: 'active',
};
