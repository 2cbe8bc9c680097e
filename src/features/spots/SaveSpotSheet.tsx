import type { ReactElement } from 'react';

import type { ActiveLocation } from '@/domain/location/location';
import type { SpotDetails } from '@/domain/spots/spotForm';
import { useStores } from '@/state/AppContext';

import { SpotFormSheet } from './SpotFormSheet';

interface SaveSpotSheetProps {
  location: ActiveLocation;
  onClose(): void;
}

/** Saves `location` as a spot, which becomes the active location. */
export function SaveSpotSheet({ location, onClose }: SaveSpotSheetProps): ReactElement {
  const stores = useStores();

  async function saveSpot(details: SpotDetails): Promise<void> {
    const spot = await stores.spots.getState().addSpot({ ...location, ...details });
    stores.location.getState().selectSpot(spot);
    stores.snackbar.getState().showSnackbar({ text: `Saved “${spot.name}” to your spots` });
  }

  return (
    <SpotFormSheet
      title="Save this spot"
      location={location}
      // A position or a pin has only a generated name.
      initialDetails={location.source === 'place' ? { name: location.name } : {}}
      onSave={saveSpot}
      onClose={onClose}
    />
  );
}
