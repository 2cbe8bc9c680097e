import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { StatTile } from '@/components/StatTile';
import { Text } from '@/components/Text';
import { WrapRow } from '@/components/WrapRow';
import { findHalfDayBandPeriod } from '@/domain/light-times/bandPeriods';
import { getHighLatitudeState } from '@/domain/light-times/highLatitudeState';
import { formatBearing } from '@/domain/location/bearing';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { attachLastWord, attachUnits } from '@/domain/text/lineBreaks';
import { formatClockTime } from '@/domain/time/formatClockTime';
import { formatDate } from '@/domain/time/formatDate';
import { useLightDay } from '@/state/hooks/useLightDay';
import { useTodaySunset } from '@/state/hooks/useTodaySunset';

/** This evening's light at `location`. */
export function TodayCard({ location }: { location: ZonedCoordinates }): ReactElement {
  const { sunDay, sunsetText } = useTodaySunset(location);
  const day = useLightDay(location, sunDay.isoDate);
  const { period, occurs } = findHalfDayBandPeriod(day, 'golden', 'evening');
  const highLatitudeState = useMemo(() => getHighLatitudeState(day), [day]);

  return (
    <Card title={`Today there · ${formatDate(sunDay.isoDate, 'weekdayDayMonth')}`}>
      <View accessible>
        <Text variant="title" isTabular>
          {attachLastWord(sunsetText.title)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {sunsetText.detail || 'Local time'}
        </Text>
      </View>
      {highLatitudeState && <Text color="textSecondary">{attachUnits(highLatitudeState.message)}</Text>}
      {occurs && (
        <WrapRow>
          <StatTile label="Golden hour from" value={formatClockTime(period.startMs, day.clockFormat)} />
          {sunDay.sunsetAzimuthDeg !== null && (
            <StatTile label="Sunset direction" value={formatBearing(sunDay.sunsetAzimuthDeg)} />
          )}
        </WrapRow>
      )}
    </Card>
  );
}
