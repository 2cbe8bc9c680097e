import { type ReactElement, useState } from 'react';
import { RefreshControl } from 'react-native';

import { ScreenScrollView } from '@/components/ScreenScrollView';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import type { SkyEvent } from '@/domain/scoring/outlook';
import { useForecast } from '@/state/hooks/useForecast';
import { useTheme } from '@/theme';

import { EstimateNotice } from '../attribution/EstimateNotice';
import { ForecastAgeBar } from './ForecastAgeBar';
import { ForecastUnavailable } from './ForecastUnavailable';
import { Outlook } from './Outlook';
import { OutlookSkeleton } from './OutlookSkeleton';
import { useForecastRefresh } from './useForecastRefresh';

export function AtmosphereContent({ location }: { location: ZonedCoordinates }): ReactElement {
  const { colors } = useTheme();
  const [event, setEvent] = useState<SkyEvent>('sunset');
  const forecastState = useForecast(location);
  const { isRefreshing, refreshForecast } = useForecastRefresh(location);

  return (
    <ScreenScrollView
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshForecast}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
    >
      {forecastState.status === 'loading' && <OutlookSkeleton />}
      {forecastState.status === 'unavailable' && <ForecastUnavailable location={location} />}
      {forecastState.status === 'ready' && (
        <>
          {/* The age of the forecast comes first only when it cannot be refreshed. */}
          {forecastState.hasRefreshFailed && (
            <ForecastAgeBar location={location} forecastState={forecastState} />
          )}
          <Outlook
            location={location}
            forecast={forecastState.forecast}
            event={event}
            onEventChange={setEvent}
          />
          {!forecastState.hasRefreshFailed && (
            <ForecastAgeBar location={location} forecastState={forecastState} />
          )}
          <EstimateNotice />
        </>
      )}
    </ScreenScrollView>
  );
}
