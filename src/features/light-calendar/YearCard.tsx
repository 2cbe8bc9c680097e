import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { YearLightChart } from '@/components/charts/YearLightChart';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { getYear } from '@/domain/light-calendar/calendarDates';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { DaySummaryTiles } from '@/features/golden-hour/light-times/DaySummaryTiles';
import { useTodayIsoDate } from '@/state/hooks/useClock';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { useSunDay } from '@/state/hooks/useSunDays';
import { SPACING } from '@/theme';

import { CalendarStepper } from './CalendarStepper';
import type { CalendarStore } from './calendarStore';
import { CursorDayHeading } from './CursorDayHeading';
import { YearCursor } from './YearCursor';

interface YearCardProps {
  location: ZonedCoordinates;
  store: CalendarStore;
}

/** The drag hint while the cursor is on today, and the way back once it has moved. */
function TodayShortcut({ location, store }: YearCardProps): ReactElement {
  const todayIsoDate = useTodayIsoDate(location.timeZone);
  const isToday = useStore(store, (state) => state.isoDate === todayIsoDate);
  return isToday ? (
    <Text variant="caption" color="textSecondary" align="right" style={styles.hint}>
      Drag to choose a day
    </Text>
  ) : (
    <TextButton
      label="Today"
      accessibilityLabel="Back to today"
      onPress={() => store.setState({ isoDate: todayIsoDate })}
    />
  );
}

function CursorDayTiles({ location, store }: YearCardProps): ReactElement {
  const isoDate = useStore(store, (state) => state.isoDate);
  const sunDay = useSunDay(location, isoDate);
  return <DaySummaryTiles location={location} sunDay={sunDay} />;
}

export function YearCard({ location, store }: YearCardProps): ReactElement {
  const year = useStore(store, (state) => getYear(state.isoDate));
  const { uses24HourClock } = useClockFormat(location.timeZone);
  const renderCursor = useCallback(
    (spokenSummary: string) => <YearCursor store={store} label={spokenSummary} />,
    [store],
  );

  return (
    <Card>
      <View style={styles.header}>
        <CalendarStepper store={store} unit="year" label={String(year)} />
        <TodayShortcut location={location} store={store} />
      </View>
      <CursorDayHeading location={location} store={store} />
      <YearLightChart
        location={location}
        year={year}
        uses24HourClock={uses24HourClock}
        renderOverlay={renderCursor}
      />
      <CursorDayTiles location={location} store={store} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    marginVertical: -SPACING.sm,
  },
  hint: { flexShrink: 1 },
});
