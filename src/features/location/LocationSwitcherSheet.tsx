import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Sheet } from '@/components/sheet/Sheet';
import { TextButton } from '@/components/TextButton';
import type { Spot } from '@/domain/spots/spot';
import { limitSpots } from '@/domain/spots/spotLists';
import { useAppStore } from '@/state/AppContext';

import { SpotChoiceRow } from '../spots/SpotChoiceRow';
import { CurrentPositionRow } from './CurrentPositionRow';

const MAX_LISTED_SPOT_COUNT = 5;

export function LocationSwitcherSheet({ onClose }: { onClose(): void }): ReactElement {
  const spots = useAppStore('spots', (state) => state.spots);
  const activeSpotId = useAppStore('location', (state) => state.activeLocation?.spotId ?? null);
  const selectSpot = useAppStore('location', (state) => state.selectSpot);

  function openRoute(route: string): void {
    onClose();
    router.navigate(route);
  }

  function handleSpotPress(spot: Spot): void {
    selectSpot(spot);
    onClose();
  }

  return (
    <Sheet title="Change location" onClose={onClose}>
      <CurrentPositionRow onSelected={onClose} />
      <ListRow
        icon="search-outline"
        title="Search for a place"
        subtitle="By name or coordinates"
        onPress={() => openRoute('/place-search')}
      />
      {spots.length > 0 && (
        <SectionHeader
          title="Saved spots"
          accessory={<TextButton label="See all" onPress={() => openRoute('/spots')} />}
        />
      )}
      {limitSpots(spots, MAX_LISTED_SPOT_COUNT, activeSpotId).map((spot) => (
        <SpotChoiceRow
          key={spot.id}
          spot={spot}
          isSelected={spot.id === activeSpotId}
          onSelect={handleSpotPress}
        />
      ))}
    </Sheet>
  );
}
