import type { NamedLocation } from '../location/location';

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
