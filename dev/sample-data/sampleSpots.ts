import range from 'lodash/range';

import { addTimeZone, type NamedLocation } from '@/domain/location/location';
import type { Spot } from '@/domain/spots/spot';
import { HOUR_MS } from '@/domain/time/units';

import { LISBON, REINE } from './locations';
import { SEARCHABLE_PLACES } from './searchablePlaces';

const NEWEST_CREATION_MS = Date.UTC(2026, 11, 1);

/** Returns a spot with a stable id. A higher `index` is older, so it is listed later. */
export function createSampleSpot(index: number, fields: NamedLocation & Partial<Spot>): Spot {
  const createdAtMs = NEWEST_CREATION_MS - index * HOUR_MS;
  return {
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    note: null,
    source: 'user',
    famousId: null,
    eastRidgeDeg: null,
    westRidgeDeg: null,
    createdAtMs,
    updatedAtMs: createdAtMs,
    ...fields,
  };
}

export const GRACA_SPOT = createSampleSpot(0, {
  ...LISBON,
  note: 'Castle on the left, bridge behind. Arrive early for the wall.',
});

export const DEMO_SPOTS: readonly Spot[] = [
  GRACA_SPOT,
  createSampleSpot(1, {
    name: 'Cabo da Roca',
    latitude: 38.7804,
    longitude: -9.4989,
    timeZone: 'Europe/Lisbon',
    note: 'Windy. Weigh the tripod down.',
  }),
  createSampleSpot(2, REINE),
];

/** Returns `spotCount` spots near the searchable places. */
export function createSampleSpots(spotCount: number): Spot[] {
  return range(Math.ceil(spotCount / SEARCHABLE_PLACES.length))
    .flatMap((roundIndex) =>
      SEARCHABLE_PLACES.map(([name, , , latitude, longitude]) => ({
        ...addTimeZone({ latitude: latitude + roundIndex * 0.01, longitude }),
        name: `${name} viewpoint ${roundIndex + 1}`,
      })),
    )
    .slice(0, spotCount)
    .map((location, index) => createSampleSpot(index, location));
}
