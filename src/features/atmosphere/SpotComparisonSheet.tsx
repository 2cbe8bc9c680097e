import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Sheet } from '@/components/sheet/Sheet';
import type { HorizonEventKind } from '@/domain/horizon/horizonEvents';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import type { Spot } from '@/domain/spots/spot';
import { MINUTE_MS } from '@/domain/time/units';
import { useAppStore } from '@/state/AppContext';
import { useNowMs } from '@/state/hooks/useClock';

import { JournalUnavailable } from '../shell/JournalUnavailable';
import { SpotRanking } from './SpotRanking';

interface SpotComparisonSheetProps {
  origin: ZonedCoordinates;
  event: HorizonEventKind;
  onClose(): void;
}

export function SpotComparisonSheet({ origin, event, onClose }: SpotComparisonSheetProps): ReactElement {
  const nowMs = useNowMs(MINUTE_MS);
  const loadStatus = useAppStore('spots', (state) => state.loadStatus);
  const hasSpots = useAppStore('spots', (state) => state.spots.length > 0);
  const selectSpot = useAppStore('location', (state) => state.selectSpot);

  function showSpot(spot: Spot): void {
    onClose();
    selectSpot(spot);
  }

  function openHorizon(): void {
    onClose();
    router.navigate('/horizon');
  }

  function renderContent(): ReactElement {
    if (loadStatus === 'failed' || loadStatus === 'newer-version')
      return <JournalUnavailable failure={loadStatus} />;
    if (loadStatus === 'ready' && !hasSpots) {
      return (
        <EmptyState
          icon="bookmark-outline"
          title="Nothing to compare"
          message="No saved spots yet. Save one from Horizon."
        >
          <Button label="Open Horizon" icon="compass-outline" onPress={openHorizon} />
        </EmptyState>
      );
    }
    return <SpotRanking origin={origin} event={event} nowMs={nowMs} onSpotPress={showSpot} />;
  }

  return (
    <Sheet title="Compare spots" onClose={onClose}>
      {renderContent()}
    </Sheet>
  );
}
