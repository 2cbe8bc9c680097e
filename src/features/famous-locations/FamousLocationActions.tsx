import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { WrapRow } from '@/components/WrapRow';
import type { FamousLocation } from '@/content/famous-locations';
import { useStores } from '@/state/AppContext';

import { useFamousSpot } from './useFamousSpot';

export function FamousLocationActions({ location }: { location: FamousLocation }): ReactElement {
  const stores = useStores();
  const { spot, saveSpot } = useFamousSpot(location);

  function showOnHorizon(): void {
    const { selectPlace, selectSpot } = stores.location.getState();
    if (spot) selectSpot(spot);
    else selectPlace(location);
    stores.selection.getState().selectDate(null);
    router.dismissTo('/horizon');
  }

  return (
    <WrapRow>
      <Button label="Show on Horizon" icon="compass-outline" onPress={showOnHorizon} />
      <Button
        label={spot ? 'Saved' : 'Save spot'}
        icon={spot ? 'bookmark' : 'bookmark-outline'}
        variant="tonal"
        onPress={saveSpot}
      />
    </WrapRow>
  );
}
