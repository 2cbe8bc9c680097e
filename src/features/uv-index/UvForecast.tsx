import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { formatClockRange } from '@/domain/time/formatClockTime';
import { containsTimestamp } from '@/domain/time/interval';
import { DAY_MS, MINUTE_MS } from '@/domain/time/units';
import { describeComingUvPeak, findUvPeak } from '@/domain/weather/describeUv';
import type { Forecast } from '@/domain/weather/forecast';
import { listUvHours, selectComingUvHours, selectMiddayUvHours } from '@/domain/weather/uvIndex';
import { useNowMs } from '@/state/hooks/useClock';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';
import { useSunDay } from '@/state/hooks/useSunDays';

import { UvChart } from './UvChart';
import { UvHeadline } from './UvHeadline';

interface UvForecastProps {
  location: ZonedCoordinates;
  forecast: Forecast;
}

/** Local hours begin on a multiple of this in every zone. */
const TICK_PERIOD_MS = 15 * MINUTE_MS;

/** Leads with the current index on today, and with the day's peak on another date. */
export function UvForecast({ location, forecast }: UvForecastProps): ReactElement {
  const { isoDate, isToday } = useSelectedDate(location.timeZone);
  const clockFormat = useClockFormat(location.timeZone);
  const nowMs = useNowMs(TICK_PERIOD_MS);
  const sunDay = useSunDay(location, isoDate);
  const hours = listUvHours(forecast, location, isToday ? { startMs: nowMs, endMs: nowMs + DAY_MS } : sunDay);
  const referenceMs = isToday ? nowMs : sunDay.solarNoonMs;
  const referenceUvIndex = hours.find((hour) => containsTimestamp(hour, referenceMs))?.uvIndex ?? null;

  if (referenceUvIndex === null) {
    return (
      <Notice
        icon="sunny-outline"
        title="No UV data"
        message="The forecast has no UV index for these hours. Check again later."
      />
    );
  }

  const peak = findUvPeak(hours);
  return (
    <>
      {isToday ? (
        <UvHeadline uvIndex={referenceUvIndex} peakText={describeComingUvPeak(hours, isoDate, clockFormat)} />
      ) : (
        <UvHeadline
          uvIndex={peak?.uvIndex ?? 0}
          peakText={peak ? `Strongest ${formatClockRange(peak, clockFormat)}.` : 'It stays at 0 all day.'}
        />
      )}
      {hours.some((hour) => hour.isSunUp) && (
        <UvChart
          selectHours={(maxCount) =>
            isToday
              ? selectComingUvHours(hours, maxCount)
              : selectMiddayUvHours(hours, sunDay.solarNoonMs, maxCount)
          }
          startsNow={isToday}
          clockFormat={clockFormat}
        />
      )}
    </>
  );
}
