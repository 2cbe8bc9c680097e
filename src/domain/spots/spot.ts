import type { NamedLocation } from '../location/location';

export const NO_SPOTS_MESSAGE = 'No saved spots yet. Save one from Horizon.';

export interface Spot extends NamedLocation {
  id: string;
  note: string | null;
  source: 'user' | 'famous';
  famousId: string | null;
  /** Angular height of the terrain where the sun rises; null for a flat horizon. */
  eastRidgeDeg: number | null;
  /** Angular height of the terrain where the sun sets; null for a flat horizon. */
  westRidgeDeg: number | null;
  createdAtMs: number;
  updatedAtMs: number;
}
