import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import type { ActiveLocation } from '@/domain/location/location';
import { useAppStore } from '@/state/AppContext';

import { ChoosePlacePrompt } from './ChoosePlacePrompt';
import { LocationHeader } from './LocationHeader';

interface LocationScreenProps {
  /** Defaults to the location header of the tabs. */
  header?: ReactNode;
  children(location: ActiveLocation): ReactNode;
}

/** A screen that needs the active location, and asks for one while there is none. */
export function LocationScreen({ header = <LocationHeader />, children }: LocationScreenProps): ReactElement {
  const location = useAppStore('location', (state) => state.activeLocation);
  return (
    <Screen>
      {header}
      {location ? children(location) : <ChoosePlacePrompt />}
    </Screen>
  );
}
