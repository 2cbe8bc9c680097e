import type { AppStores } from './createAppStores';

/** Reads everything that the database holds into the stores. A failure becomes each store's `loadStatus`. */
export async function loadJournal(stores: AppStores): Promise<void> {
  await Promise.all([
    stores.spots.getState().loadSpots(),
    stores.progress.getState().loadProgress(),
    stores.sunsetScores.getState().loadScores(),
    stores.photos.getState().loadPhotos(),
  ]);
}
