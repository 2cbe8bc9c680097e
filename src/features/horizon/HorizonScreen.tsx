import type { ReactElement } from 'react';

import { ScreenScrollView } from '@/components/ScreenScrollView';

import { DateBar } from '../date-selection/DateBar';
import { LocationScreen } from '../location/LocationScreen';

export function HorizonScreen(): ReactElement {
  return (
    <LocationScreen>
      {(location) => (
        <ScreenScrollView>
          <DateBar timeZone={location.timeZone} />
        </ScreenScrollView>
      )}
    </LocationScreen>
  );
}
