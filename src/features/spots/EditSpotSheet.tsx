import type { ReactElement } from 'react';

import type { Spot } from '@/domain/spots/spot';
import { useStores } from '@/state/AppContext';
import { deleteSpotWithUndo } from '@/state/deleteSpotWithUndo';

import { SpotFormSheet } from './SpotFormSheet';

interface EditSpotSheetProps {
  spot: Spot;
  onClose(): void;
}

export function EditSpotSheet({ spot, onClose }: EditSpotSheetProps): ReactElement {
  const stores = useStores();

  function handleDelete(): void {
    onClose();
    void deleteSpotWithUndo(stores, spot);
  }

  return (
    <SpotFormSheet
      title="Edit spot"
      location={spot}
      initialDetails={spot}
      onSave={(details) => stores.spots.getState().updateSpot(spot.id, details)}
      onDelete={handleDelete}
      onClose={onClose}
    />
  );
}
