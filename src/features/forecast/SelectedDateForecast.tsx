import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { attachUnits } from '@/domain/text/lineBreaks';
import { formatDate } from '@/domain/time/formatDate';
import { addDays } from '@/domain/time/isoDate';
import { type Forecast, FORECAST_DAY_COUNT } from '@/domain/weather/forecast';
import { formatFetchTime } from '@/domain/weather/formatFetchTime';
import { useForecast } from '@/state/hooks/useForecast';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';

import { LastUpdatedLine } from './LastUpdatedLine';

interface SelectedDateForecastProps {
  location: ZonedCoordinates;
  /** What `children` show, as the subject of a sentence: "The UV index". */
  subject: string;
  children(forecast: Forecast): ReactNode;
}

const SKELETON_HEIGHT = 148;

/** The body of a card that needs the forecast for the selected date. Without one it says why. */
export function SelectedDateForecast({
  location,
  subject,
  children,
}: SelectedDateForecastProps): ReactElement {
  const { isoDate, todayIsoDate } = useSelectedDate(location.timeZone);
  const clockFormat = useClockFormat(location.timeZone);
  const forecastState = useForecast(location);
  const availableFromIsoDate = addDays(isoDate, 1 - FORECAST_DAY_COUNT);

  if (isoDate < todayIsoDate) {
    return (
      <Notice
        icon="calendar-outline"
        title="No forecast for a past date"
        message={`${subject} can be shown for today and the next ${FORECAST_DAY_COUNT - 1} days.`}
      />
    );
  }
  if (availableFromIsoDate > todayIsoDate) {
    return (
      <Notice
        icon="calendar-outline"
        title="No forecast this far ahead"
        message={`${subject} will appear from ${attachUnits(formatDate(availableFromIsoDate, 'dayMonthYear'))}.`}
      />
    );
  }

  switch (forecastState.status) {
    case 'loading':
      return (
        <View accessible role="progressbar" aria-label="Loading the forecast">
          <Skeleton height={SKELETON_HEIGHT} />
        </View>
      );
    case 'unavailable':
      return (
        <Notice
          icon="cloud-offline-outline"
          title="Forecast unavailable offline"
          message={`${subject} will appear once you’re online.`}
        />
      );
    case 'ready':
      return (
        <>
          {children(forecastState.forecast)}
          {forecastState.isStale && (
            <LastUpdatedLine
              fetchTimeText={formatFetchTime(forecastState.forecast.fetchedAtMs, todayIsoDate, clockFormat)}
            />
          )}
        </>
      );
  }
}
