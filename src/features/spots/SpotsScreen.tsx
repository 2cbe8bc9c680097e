import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { StackScreen } from '@/components/StackScreen';
import type { Spot } from '@/domain/spots/spot';
import { formatCount } from '@/domain/units/formatMeasurement';
import { useAppStore } from '@/state/AppContext';

import { usePhonePosition } from '../location/usePhonePosition';
import { useReturnAfterSelection } from '../location/useReturnAfterSelection';
import { EditSpotSheet } from './EditSpotSheet';
import { EmptySpotList } from './EmptySpotList';
import { SpotList } from './SpotList';

export function SpotsScreen(): ReactElement {
  const spots = useAppStore('spots', (state) => state.spots);
  const loadStatus = useAppStore('spots', (state) => state.loadStatus);
  const selectSpot = useAppStore('location', (state) => state.selectSpot);
  const activeLocation = useAppStore('location', (state) => state.activeLocation);
  const phonePosition = usePhonePosition();
  const closeScreen = useReturnAfterSelection();
  const [editedSpot, setEditedSpot] = useState<Spot | null>(null);

  function activateSpot(spot: Spot): void {
    selectSpot(spot);
    closeScreen();
  }

  function getSubtitle(): string {
    const countText = formatCount(spots.length, 'spot');
    if (phonePosition) return `${countText} · distances from you`;
    return activeLocation ? `Distances from ${activeLocation.name}` : countText;
  }

  if (loadStatus !== 'ready' || spots.length === 0) {
    return (
      <StackScreen title="My spots">
        <EmptySpotList loadStatus={loadStatus} />
      </StackScreen>
    );
  }

  return (
    <Screen>
      <StackHeader title="My spots" subtitle={getSubtitle()} />
      <SpotList
        spots={spots}
        origin={phonePosition ?? activeLocation}
        onEdit={setEditedSpot}
        onActivate={activateSpot}
      />
      {editedSpot && <EditSpotSheet spot={editedSpot} onClose={() => setEditedSpot(null)} />}
    </Screen>
  );
}
