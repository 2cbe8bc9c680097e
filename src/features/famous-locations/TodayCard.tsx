import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { StatTile } from '@/components/StatTile';
import { Text } from '@/components/Text';
import { WrapRow } from '@/components/WrapRow';
import { formatBearing } from '@/domain/location/bearing';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { findDayHalfPeriod } from '@/domain/solar';
import { formatClockTime } from '@/domain/time/formatClockTime';
import { formatDate } from '@/domain/time/formatDate';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { useTodaySunset } from '@/state/hooks/useTodaySunset';

/** This evening's light at `location`. */
export function TodayCard({ location }: { location: ZonedCoordinates }): ReactElement {
  const { sunDay, sunsetText } = useTodaySunset(location);
  const clockFormat = useClockFormat(location.timeZone);
  const goldenHour = findDayHalfPeriod(sunDay.periods, sunDay, 'evening', 'golden');

  return (
    <Card title={`Today there · ${formatDate(sunDay.isoDate, 'weekdayDayMonth')}`}>
      <View accessible>
        <Text variant="title" isTabular>
          {sunsetText.title}
        </Text>
        {sunsetText.detail !== '' && (
          <Text variant="caption" color="textSecondary">
            {sunsetText.detail}
          </Text>
        )}
      </View>
      {goldenHour && (
        <WrapRow>
          <StatTile label="Golden hour from" value={formatClockTime(goldenHour.startMs, clockFormat)} />
          {sunDay.sunsetAzimuthDeg !== null && (
            <StatTile label="Sunset direction" value={formatBearing(sunDay.sunsetAzimuthDeg)} />
          )}
        </WrapRow>
      )}
    </Card>
  );
}
