import type { ReactElement } from 'react';

import { StackHeader } from '@/components/StackHeader';
import { useAppStore } from '@/state/AppContext';

import { LocationScreen } from '../location/LocationScreen';
import { FullScreenMap } from './FullScreenMap';

export function MapScreen(): ReactElement {
  const locationName = useAppStore('location', (state) => state.activeLocation?.name);
  return (
    <LocationScreen header={<StackHeader title="Sun map" subtitle={locationName} />}>
      {(location) => <FullScreenMap location={location} />}
    </LocationScreen>
  );
}
