import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { WrapRow } from '@/components/WrapRow';
import { getColumnLabel, listMonthRows, MONTH_COLUMNS } from '@/domain/light-calendar/monthTable';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { formatDate } from '@/domain/time/formatDate';
import { DayHalfControl } from '@/features/date-selection/DayHalfControl';
import { useTodayIsoDate } from '@/state/hooks/useClock';
import { useSelectedDayHalf } from '@/state/hooks/useLightDay';
import { SPACING } from '@/theme';

import { CalendarStepper } from './CalendarStepper';
import type { CalendarStore } from './calendarStore';
import { MonthRowView } from './MonthRowView';
import { tableStyles } from './tableStyles';
import { useLightMonth } from './useLightMonth';
import { useOpenDay } from './useOpenDay';

export function MonthCard({
  location,
  store,
}: {
  location: ZonedCoordinates;
  store: CalendarStore;
}): ReactElement {
  const month = useLightMonth(location, store);
  const half = useSelectedDayHalf(location);
  const todayIsoDate = useTodayIsoDate(location.timeZone);
  const openDay = useOpenDay(location);
  const rows = useMemo(() => listMonthRows(month, half), [month, half]);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <WrapRow>
          <CalendarStepper store={store} unit="month" label={formatDate(month.firstIsoDate, 'month')} />
          <DayHalfControl half={half} />
        </WrapRow>
      </View>
      <View aria-hidden style={tableStyles.columns}>
        <View style={tableStyles.date} />
        {MONTH_COLUMNS[half].map((column) => (
          <Text
            key={column}
            variant="micro"
            color="textSecondary"
            align="center"
            style={[tableStyles[column], column === 'golden' && styles.goldenHeading]}
          >
            {getColumnLabel(column, half)}
          </Text>
        ))}
      </View>
      <View>
        {rows.map((row, dayIndex) => (
          // Keyed by index, so that a change of month updates the rows instead of remounting them.
          <MonthRowView
            key={dayIndex}
            row={row}
            store={store}
            isToday={row.isoDate === todayIsoDate}
            onOpen={openDay}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  // With large text, the longest heading wraps instead of touching the next one.
  goldenHeading: { paddingHorizontal: SPACING.sm },
  header: { paddingHorizontal: SPACING.md },
});
