import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AltitudeChart } from '@/components/charts/AltitudeChart';
import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import { formatAltitude } from '@/domain/location/bearing';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { computeSunPosition } from '@/domain/solar';
import { formatClockTime } from '@/domain/time/formatClockTime';
import type { IsoDate } from '@/domain/time/isoDate';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { useSunDay } from '@/state/hooks/useSunDays';

const CHART_HEIGHT = 240;

export function DayDiagram({
  location,
  isoDate,
}: {
  location: ZonedCoordinates;
  isoDate: IsoDate;
}): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  const clockFormat = useClockFormat(location.timeZone);
  const sunDay = useSunDay(location, isoDate);
  const describeAltitudeAt = (timestampMs: number): string =>
    `${formatAltitude(computeSunPosition(location, timestampMs).altitudeDeg)} at ${formatClockTime(timestampMs, clockFormat)}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Sun altitude chart. Highest ${describeAltitudeAt(sunDay.solarNoonMs)}, lowest ${describeAltitudeAt(sunDay.endMs)}.`}
      onLayout={onLayout}
    >
      <AltitudeChart
        coordinates={location}
        interval={sunDay}
        clockFormat={clockFormat}
        width={width}
        height={CHART_HEIGHT}
      />
    </View>
  );
}
