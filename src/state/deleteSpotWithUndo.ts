import isMatch from 'lodash/isMatch';

import type { Spot } from '@/domain/spots/spot';

import type { AppStores } from './createAppStores';

interface SpotDeletion {
  spot: Spot;
  photoIds: string[];
  wasActive: boolean;
}

/** Links the active location to `spot` again, unless the user has chosen another location since the deletion. */
function reactivateSpot(stores: AppStores, spot: Spot): void {
  const { activeLocation, selectSpot } = stores.location.getState();
  const { name, latitude, longitude } = spot;
  if (activeLocation && isMatch(activeLocation, { source: 'place', name, latitude, longitude }))
    selectSpot(spot);
}

async function undoDeletion(stores: AppStores, deletion: SpotDeletion): Promise<void> {
  const { spot, photoIds, wasActive } = deletion;
  try {
    await stores.spots.getState().restoreSpot(spot, photoIds);
    if (wasActive) reactivateSpot(stores, spot);
    if (photoIds.length > 0) await stores.photos.getState().loadPhotos();
  } catch {
    stores.snackbar.getState().showSnackbar({
      text: `Couldn’t restore “${spot.name}”. Your phone may be out of storage.`,
      action: { label: 'Try again', onPress: () => undoDeletion(stores, deletion) },
    });
  }
}

/** Deletes `spot` and offers Undo. It reports a failure in the snackbar, and never rejects. */
export async function deleteSpotWithUndo(stores: AppStores, spot: Spot): Promise<void> {
  const { showSnackbar } = stores.snackbar.getState();
  const wasActive = stores.location.getState().activeLocation?.spotId === spot.id;
  try {
    const photoIds = await stores.spots.getState().deleteSpot(spot.id);
    // After a double tap, only the Undo of the first deletion has the photo ids.
    if (photoIds === null) return;
    showSnackbar({
      text: `Deleted “${spot.name}”`,
      action: { label: 'Undo', onPress: () => undoDeletion(stores, { spot, photoIds, wasActive }) },
    });
    // The foreign key has cleared `spotId` in the database only.
    if (photoIds.length > 0) await stores.photos.getState().loadPhotos();
  } catch {
    showSnackbar({ text: `Couldn’t delete “${spot.name}”. Your phone may be out of storage.` });
  }
}
