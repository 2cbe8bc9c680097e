import type { ReactElement } from 'react';

import { StatTile } from '@/components/StatTile';
import { WrapRow } from '@/components/WrapRow';
import {
  computeDayLengthChangeMs,
  formatDayLength,
  formatDayLengthChange,
} from '@/domain/light-times/dayLength';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import type { SunDay } from '@/domain/solar';
import { formatClockTime } from '@/domain/time/formatClockTime';
import { useTodayIsoDate } from '@/state/hooks/useClock';
import { useClockFormat } from '@/state/hooks/usePreferences';

export function DaySummaryTiles({
  location,
  sunDay,
}: {
  location: ZonedCoordinates;
  sunDay: SunDay;
}): ReactElement {
  const clockFormat = useClockFormat(location.timeZone);
  const isToday = useTodayIsoDate(location.timeZone) === sunDay.isoDate;
  return (
    <WrapRow>
      <StatTile label="Solar noon" value={formatClockTime(sunDay.solarNoonMs, clockFormat)} />
      <StatTile label="Day length" value={formatDayLength(sunDay)} />
      <StatTile
        label={isToday ? 'vs yesterday' : 'vs day before'}
        value={formatDayLengthChange(computeDayLengthChangeMs(location, sunDay.isoDate))}
      />
    </WrapRow>
  );
}
