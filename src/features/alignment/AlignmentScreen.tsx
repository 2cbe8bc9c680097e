import type { ReactElement } from 'react';

import { StackHeader } from '@/components/StackHeader';
import { useAppStore } from '@/state/AppContext';

import { LocationScreen } from '../location/LocationScreen';
import { AlignmentFinder } from './AlignmentFinder';

export function AlignmentScreen(): ReactElement {
  const viewpointName = useAppStore('location', (state) => state.activeLocation?.name);
  return (
    <LocationScreen header={<StackHeader title="Alignment finder" subtitle={viewpointName} />}>
      {(location) => <AlignmentFinder location={location} />}
    </LocationScreen>
  );
}
