import { createStore, type StoreApi } from 'zustand';

import type { Repositories } from '@/data/repositories/createRepositories';
import type { NamedLocation } from '@/domain/location/location';
import type { Spot } from '@/domain/spots/spot';

import type { AppDependencies } from '../AppDependencies';
import { createTaskQueue } from '../createTaskQueue';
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
  /**
   * Resolves to the ids of the photos that were unlinked, or to null if the spot is already deleted.
   * Screens call `deleteSpotWithUndo`, which reloads the photos.
   */
  deleteSpot(spotId: string): Promise<string[] | null>;
  restoreSpot(spot: Spot, photoIds: readonly string[]): Promise<void>;
}

function buildSpot(draft: SpotDraft, id: string, nowMs: number): Spot {
  return {
    id,
    name: draft.name,
    latitude: draft.latitude,
    longitude: draft.longitude,
    timeZone: draft.timeZone,
    note: draft.note ?? null,
    source: draft.famousId ? 'famous' : 'user',
    famousId: draft.famousId ?? null,
    eastRidgeDeg: draft.eastRidgeDeg ?? null,
    westRidgeDeg: draft.westRidgeDeg ?? null,
    createdAtMs: nowMs,
    updatedAtMs: nowMs,
  };
}

export function createSpotStore(
  { clock, createId }: AppDependencies,
  repositories: Repositories,
): StoreApi<SpotsState> {
  // An update writes the whole row, so a zone correction that overlapped an edit or a deletion would revert it.
  const enqueueTask = createTaskQueue();

  return createStore<SpotsState>((set, get) => ({
    spots: [],
    loadStatus: 'loading',

    loadSpots: () =>
      enqueueTask(async () => {
        try {
          set({ spots: await repositories.spots.listSpots(), loadStatus: 'ready' });
        } catch (error) {
          set({ loadStatus: toLoadFailure(error) });
        }
      }),

    addSpot: (draft) =>
      enqueueTask(async () => {
        const spot = buildSpot(draft, createId(), clock.getNowMs());
        await repositories.spots.saveSpot(spot);
        set({ spots: [spot, ...get().spots] });
        return spot;
      }),

    updateSpot: (spotId, changes) =>
      enqueueTask(async () => {
        const storedSpot = get().spots.find((spot) => spot.id === spotId);
        if (!storedSpot) throw new Error(`spotId must identify a stored spot, received ${spotId}`);
        const updatedSpot = { ...storedSpot, ...changes, updatedAtMs: clock.getNowMs() };
        await repositories.spots.saveSpot(updatedSpot);
        set({ spots: get().spots.map((spot) => (spot.id === spotId ? updatedSpot : spot)) });
      }),

    deleteSpot: (spotId) =>
      enqueueTask(async () => {
        if (!get().spots.some((spot) => spot.id === spotId)) return null;
        const photoIds = await repositories.spots.deleteSpot(spotId);
        set({ spots: get().spots.filter((spot) => spot.id !== spotId) });
        return photoIds;
      }),

    restoreSpot: (spot, photoIds) =>
      enqueueTask(async () => {
        await repositories.spots.restoreSpot(spot, photoIds);
        set({ spots: await repositories.spots.listSpots() });
      }),
  }));
}
