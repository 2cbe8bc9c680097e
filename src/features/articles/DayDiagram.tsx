import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AltitudeChart } from '@/components/charts/AltitudeChart';
import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import { formatAltitude } from '@/domain/location/bearing';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { computeSunPosition } from '@/domain/solar';
import { formatClockTime } from '@/domain/time/formatClockTime';
import type { IsoDate } from '@/domain/time/isoDate';
import { DAY_MS } from '@/domain/time/units';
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
  // The chart is centred on the sun's closest approach to the horizon, which in polar day is at solar midnight.
  const interval = useMemo(
    () =>
      sunDay.polarState === 'polar-day'
        ? { startMs: sunDay.solarNoonMs, endMs: sunDay.solarNoonMs + DAY_MS }
        : sunDay,
    [sunDay],
  );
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
        interval={interval}
        clockFormat={clockFormat}
        width={width}
        height={CHART_HEIGHT}
      />
    </View>
  );
}
