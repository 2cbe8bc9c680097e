import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { StackScreen } from '@/components/StackScreen';
import type { Spot } from '@/domain/spots/spot';
import { formatCount } from '@/domain/units/formatMeasurement';
import { useAppStore } from '@/state/AppContext';

import { useReturnAfterSelection } from '../location/useReturnAfterSelection';
import { EditSpotSheet } from './EditSpotSheet';
import { EmptySpotList } from './EmptySpotList';
import { SpotList } from './SpotList';
import { useDistanceOrigin } from './useDistanceOrigin';

export function SpotsScreen(): ReactElement {
  const spots = useAppStore('spots', (state) => state.spots);
  const loadStatus = useAppStore('spots', (state) => state.loadStatus);
  const selectSpot = useAppStore('location', (state) => state.selectSpot);
  const origin = useDistanceOrigin();
  const closeScreen = useReturnAfterSelection();
  const [editedSpot, setEditedSpot] = useState<Spot | null>(null);

  function activateSpot(spot: Spot): void {
    selectSpot(spot);
    closeScreen();
  }

  if (loadStatus !== 'ready' || spots.length === 0) {
    return (
      <StackScreen title="My spots">
        <EmptySpotList loadStatus={loadStatus} />
      </StackScreen>
    );
  }

  const spotCount = formatCount(spots.length, 'spot');
  return (
    <Screen>
      <StackHeader
        title="My spots"
        subtitle={origin ? `${spotCount} · distances from ${origin.name}` : spotCount}
      />
      <SpotList spots={spots} origin={origin} onEdit={setEditedSpot} onActivate={activateSpot} />
      {editedSpot && <EditSpotSheet spot={editedSpot} onClose={() => setEditedSpot(null)} />}
    </Screen>
  );
}
