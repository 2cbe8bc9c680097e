import type { ReactElement } from 'react';

import { AlignmentLinkCard } from '../alignment/AlignmentLinkCard';
import { EstimateNotice } from '../attribution/EstimateNotice';
import { CompassCard } from '../compass/CompassCard';
import { DateBar } from '../date-selection/DateBar';
import { SunTimesRequest } from '../date-selection/SunTimesRequest';
import { LocationScreen } from '../location/LocationScreen';
import { CountdownCard } from './CountdownCard';
import { DirectSunCard } from './DirectSunCard';
import { HorizonScrollView } from './HorizonScrollView';
import { MapCard } from './MapCard';
import { SpotActions } from './SpotActions';

export function HorizonScreen(): ReactElement {
  return (
    <LocationScreen>
      {(location) => (
        <HorizonScrollView>
          <SunTimesRequest location={location} />
          <DateBar timeZone={location.timeZone} />
          <CountdownCard location={location} />
          <DirectSunCard location={location} />
          <MapCard location={location} />
          <CompassCard location={location} />
          <SpotActions location={location} />
          <AlignmentLinkCard />
          <EstimateNotice />
        </HorizonScrollView>
      )}
    </LocationScreen>
  );
}
