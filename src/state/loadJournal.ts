import type { AppStores } from './createAppStores';

/** Reads everything that the database holds into the stores. A failure becomes each store's `loadStatus`. */
export async function loadJournal(stores: AppStores): Promise<void> {
  await stores.spots.getState().loadSpots();
}
