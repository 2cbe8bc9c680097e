import type { ReactElement } from 'react';

import { ScreenScrollView } from '@/components/ScreenScrollView';
import { EstimateNotice } from '@/features/attribution/EstimateNotice';
import { DateBar } from '@/features/date-selection/DateBar';
import { SunTimesRequest } from '@/features/date-selection/SunTimesRequest';
import { LightIntensityCard } from '@/features/light-intensity/LightIntensityCard';
import { LiveTrackingControl } from '@/features/live-tracking/LiveTrackingControl';
import { LocationScreen } from '@/features/location/LocationScreen';
import { ShootWindowCard } from '@/features/shoot-window/ShootWindowCard';
import { SunAltitudeCard } from '@/features/sun-altitude/SunAltitudeCard';
import { UvIndexCard } from '@/features/uv-index/UvIndexCard';

import { GoldenHourHero } from './hero/GoldenHourHero';
import { KeepAwakeCard } from './KeepAwakeCard';
import { LightTimesCard } from './light-times/LightTimesCard';

export function GoldenHourScreen(): ReactElement {
  return (
    <LocationScreen>
      {(location) => (
        <ScreenScrollView>
          <SunTimesRequest location={location} />
          <DateBar timeZone={location.timeZone} />
          <GoldenHourHero location={location} />
          <SunAltitudeCard location={location} />
          <LightTimesCard location={location} />
          <LiveTrackingControl location={location} />
          <LightIntensityCard location={location} />
          <ShootWindowCard location={location} />
          <UvIndexCard location={location} />
          <KeepAwakeCard />
          <EstimateNotice />
        </ScreenScrollView>
      )}
    </LocationScreen>
  );
}
