import { type ReactElement, useState } from 'react';
import { RefreshControl } from 'react-native';

import { Button } from '@/components/Button';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { getLocationKey, type ZonedCoordinates } from '@/domain/location/coordinates';
import { useForecast } from '@/state/hooks/useForecast';
import { useTheme } from '@/theme';

import { EstimateNotice } from '../attribution/EstimateNotice';
import { ForecastAgeBar } from './ForecastAgeBar';
import { ForecastUnavailable } from './ForecastUnavailable';
import { Outlook } from './Outlook';
import { OutlookSkeleton } from './OutlookSkeleton';
import { SpotComparisonSheet } from './SpotComparisonSheet';
import { useForecastRefresh } from './useForecastRefresh';
import { useOutlookEvent } from './useOutlookEvent';

export function AtmosphereContent({ location }: { location: ZonedCoordinates }): ReactElement {
  const { colors } = useTheme();
  const [event, setEvent] = useOutlookEvent();
  const [isComparisonOpen, setIsComparisonOpen] = useState(false);
  const { isRefreshing, refreshForecast } = useForecastRefresh(location);
  const forecastState = useForecast(location);
  const isReady = forecastState.status === 'ready';
  const ageBar = isReady && <ForecastAgeBar location={location} forecastState={forecastState} />;
  const isAgeBarFirst = isReady && forecastState.hasRefreshFailed;

  return (
    <>
      <ScreenScrollView
        // Another location starts at the top.
        key={getLocationKey(location)}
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
        {isAgeBarFirst && ageBar}
        {forecastState.status === 'loading' && <OutlookSkeleton />}
        {forecastState.status === 'unavailable' && <ForecastUnavailable location={location} />}
        {isReady && (
          <Outlook
            location={location}
            forecast={forecastState.forecast}
            event={event}
            onEventChange={setEvent}
          />
        )}
        <Button
          label="Compare my spots"
          icon="podium-outline"
          variant="tonal"
          onPress={() => setIsComparisonOpen(true)}
        />
        {!isAgeBarFirst && ageBar}
        {isReady && <EstimateNotice />}
      </ScreenScrollView>
      {isComparisonOpen && (
        <SpotComparisonSheet origin={location} event={event} onClose={() => setIsComparisonOpen(false)} />
      )}
    </>
  );
}
