import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { TabHeader } from '@/components/TabHeader';
import { describeLocationTime } from '@/domain/location/describeLocationTime';
import { MINUTE_MS } from '@/domain/time/units';
import { useAppStore } from '@/state/AppContext';
import { useClockSelector } from '@/state/hooks/useClock';

import { LocationSwitcherSheet } from './LocationSwitcherSheet';

export function LocationHeader(): ReactElement {
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const location = useAppStore('location', (state) => state.activeLocation);
  const positionStatus = useAppStore('location', (state) => state.positionStatus);
  const device = useAppStore('device', (state) => state);
  const caption = useClockSelector(MINUTE_MS, (nowMs) =>
    location ? describeLocationTime(location, positionStatus, device, nowMs) : 'Longlight',
  );
  const title = location?.name ?? 'No place';

  return (
    <>
      <TabHeader
        caption={caption}
        title={title}
        titleAction={{
          accessibilityLabel: `${title}, ${caption}. Change location`,
          onPress: () => setIsSwitcherOpen(true),
        }}
      >
        <IconButton
          icon="search-outline"
          label="Search a place"
          onPress={() => router.navigate('/place-search')}
        />
      </TabHeader>
      {isSwitcherOpen && <LocationSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </>
  );
}
