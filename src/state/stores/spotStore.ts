import { createStore, type StoreApi } from 'zustand';

import type { Repositories } from '@/data/repositories/createRepositories';
import type { NamedLocation } from '@/domain/location/location';
import type { Spot } from '@/domain/spots/spot';

import type { AppDependencies } from '../AppDependencies';
import { type LoadStatus, toLoadFailure } from './loadStatus';

export type SpotDraft = NamedLocation &
  Partial<Pick<Spot, 'note' | 'famousId' | 'eastRidgeDeg' | 'westRidgeDeg'>>;

/** A write changes `spots` only after the database has accepted it, and rejects otherwise. */
export interface SpotsState {
  /** Newest first. */
  spots: readonly Spot[];
  loadStatus: LoadStatus;
  loadSpots(): Promise<void>;
  addSpot(draft: SpotDraft): Promise<Spot>;
  updateSpot(spotId: string, changes: Partial<SpotDraft>): Promise<void>;
  deleteSpot(spotId: string): Promise<void>;
}

export function createSpotStore(
  { clock, createId }: AppDependencies,
  repositories: Repositories,
): StoreApi<SpotsState> {
  return createStore<SpotsState>((set, get) => ({
    spots: [],
    loadStatus: 'loading',

    async loadSpots() {
      try {
        set({ spots: await repositories.spots.listSpots(), loadStatus: 'ready' });
      } catch (error) {
        set({ loadStatus: toLoadFailure(error) });
      }
    },

    async addSpot({
      name,
      latitude,
      longitude,
      timeZone,
      note = null,
      famousId = null,
      eastRidgeDeg = null,
      westRidgeDeg = null,
    }) {
      const nowMs = clock.getNowMs();
      const spot: Spot = {
        id: createId(),
        name,
        latitude,
        longitude,
        timeZone,
        note,
        source: famousId === null ? 'user' : 'famous',
        famousId,
        eastRidgeDeg,
        westRidgeDeg,
        createdAtMs: nowMs,
        updatedAtMs: nowMs,
      };
      await repositories.spots.saveSpot(spot);
      set({ spots: [spot, ...get().spots] });
      return spot;
    },

    async updateSpot(spotId, changes) {
      const storedSpot = get().spots.find((spot) => spot.id === spotId);
      if (!storedSpot) throw new Error(`spotId must identify a stored spot, received ${spotId}`);
      const updatedSpot = { ...storedSpot, ...changes, updatedAtMs: clock.getNowMs() };
      await repositories.spots.saveSpot(updatedSpot);
      set({ spots: get().spots.map((spot) => (spot.id === spotId ? updatedSpot : spot)) });
    },

    async deleteSpot(spotId) {
      await repositories.spots.deleteSpot(spotId);
      set({ spots: get().spots.filter((spot) => spot.id !== spotId) });
    },
  }));
}
