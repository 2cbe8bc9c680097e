import type { ReactElement } from 'react';

import { Sheet } from '@/components/sheet/Sheet';
import type { ActiveLocation } from '@/domain/location/location';
import type { SpotDetails } from '@/domain/spots/spotForm';
import { useAppStore, useStores } from '@/state/AppContext';

import { JournalUnavailable } from '../shell/JournalUnavailable';
import { SpotFormSheet } from './SpotFormSheet';
import { useSettledLocation } from './useSettledLocation';

interface SaveSpotSheetProps {
  location: ActiveLocation;
  onClose(): void;
}

const TITLE = 'Save this spot';

/** Saves `location` as a spot, which becomes the active location. */
export function SaveSpotSheet({ location: activeLocation, onClose }: SaveSpotSheetProps): ReactElement {
  const { location, positionStatus } = useSettledLocation(activeLocation);
  const stores = useStores();
  const loadStatus = useAppStore('spots', (state) => state.loadStatus);

  async function saveSpot(details: SpotDetails): Promise<void> {
    const spot = await stores.spots.getState().addSpot({ ...location, ...details });
    stores.location.getState().selectSpot(spot);
    stores.snackbar.getState().showSnackbar({ text: `Saved “${spot.name}” to your spots` });
  }

  if (loadStatus === 'failed' || loadStatus === 'newer-version') {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <JournalUnavailable failure={loadStatus} />
      </Sheet>
    );
  }
  return (
    <SpotFormSheet
      title={TITLE}
      location={location}
      positionStatus={positionStatus}
      // A position or a pin has only a generated name.
      initialDetails={location.source === 'place' ? { name: location.name } : {}}
      onSave={saveSpot}
      onClose={onClose}
    />
  );
}
