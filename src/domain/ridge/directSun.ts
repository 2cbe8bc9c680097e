import { type Coordinates, findAltitudeCrossings, findEventMs, type SunDay, type SunEvent } from '../solar';
import type { Spot } from '../spots/spot';

export type RidgeAngles = Pick<Spot, 'eastRidgeDeg' | 'westRidgeDeg'>;

/** What the sun does at one ridge on one day. */
export type RidgeCrossing = { ridgeDeg: number } & (
  { status: 'crosses'; timestampMs: number } | { status: 'never-clears' } | { status: 'stays-above' }
);

/** Each side is null where no ridge is set. */
export interface DirectSun {
  first: RidgeCrossing | null;
  last: RidgeCrossing | null;
}

function findRidgeCrossing(coordinates: Coordinates, sunDay: SunDay, event: SunEvent): RidgeCrossing {
  const ridgeDeg = event.thresholdDeg;
  const timestampMs = findEventMs(findAltitudeCrossings(coordinates, sunDay, [ridgeDeg]), event);
  if (timestampMs !== null) return { ridgeDeg, status: 'crosses', timestampMs };
  return { ridgeDeg, status: sunDay.noonAltitudeDeg < ridgeDeg ? 'never-clears' : 'stays-above' };
}

/** Returns when the sun's centre clears the eastern ridge and meets the western one. A 0° ridge is a flat horizon. */
export function computeDirectSun(spot: (Coordinates & RidgeAngles) | null, sunDay: SunDay): DirectSun {
  return {
    first: spot?.eastRidgeDeg
      ? findRidgeCrossing(spot, sunDay, { thresholdDeg: spot.eastRidgeDeg, direction: 'rising' })
      : null,
    last: spot?.westRidgeDeg
      ? findRidgeCrossing(spot, sunDay, { thresholdDeg: spot.westRidgeDeg, direction: 'setting' })
      : null,
  };
}
