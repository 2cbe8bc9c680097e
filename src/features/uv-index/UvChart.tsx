import max from 'lodash/max';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import { type ClockFormat, formatClockTime } from '@/domain/time/formatClockTime';
import type { UvHour } from '@/domain/weather/uvIndex';

import { UvHourColumn } from './UvHourColumn';

interface UvChartProps {
  /** Returns the hours to draw, given how many columns fit. */
  selectHours(maxCount: number): UvHour[];
  /** Whether the first hour is the current one. */
  startsNow: boolean;
  clockFormat: ClockFormat;
}

const MIN_COLUMN_WIDTH = 25;
/** Keeps the bars of a weak sun short. */
const MIN_FULL_SCALE_UV_INDEX = 6;

export function UvChart({ selectHours, startsNow, clockFormat }: UvChartProps): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  const hours = selectHours(Math.floor(width / MIN_COLUMN_WIDTH));
  const maxUvIndex = Math.max(MIN_FULL_SCALE_UV_INDEX, max(hours.map((hour) => hour.uvIndex)) ?? 0);

  const columns = hours.map((hour, index) => {
    const isCurrent = startsNow && index === 0;
    const clockTime = formatClockTime(hour.startMs, clockFormat);
    const [hourText = '', , meridiem = null] = clockTime.split(/[: ]/);
    return { hour, isCurrent, clockTime, hourText, meridiem: hour.isSunUp && !isCurrent ? meridiem : null };
  });
  const spokenValues = columns.flatMap(({ hour: { isSunUp, uvIndex }, clockTime }) =>
    isSunUp && uvIndex !== null ? [`${Math.round(uvIndex)} from ${clockTime}`] : [],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`UV index by hour: ${spokenValues.join(', ')}`}
      onLayout={onLayout}
      style={styles.chart}
    >
      {columns.map(({ hour, isCurrent, hourText, meridiem }, index) => (
        <UvHourColumn
          key={hour.startMs}
          hour={hour}
          maxUvIndex={maxUvIndex}
          isCurrent={isCurrent}
          hourText={hourText}
          meridiem={meridiem === columns[index - 1]?.meridiem ? null : meridiem}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { flexDirection: 'row' } });
