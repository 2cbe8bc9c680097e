import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { ScrubArea } from '@/components/ScrubArea';
import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import {
  countDaysInYear,
  getDateAtDayIndex,
  getDayIndex,
  getMonthStart,
  getYear,
} from '@/domain/light-calendar/calendarDates';
import { clampNumber } from '@/domain/math/interpolation';
import { formatDate } from '@/domain/time/formatDate';
import { playSelectionHaptic } from '@/services/haptics/haptics';
import { createThemedStyles, RADII } from '@/theme';

import type { CalendarStore } from './calendarStore';

const HANDLE_SIZE = 18;

function CursorLine({ x }: { x: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() - HANDLE_SIZE / 2 }] }));
  return (
    <Animated.View style={[styles.cursor, positionStyle]}>
      <View style={styles.line} />
      <View style={styles.handle} />
      <View style={styles.line} />
    </Animated.View>
  );
}

/** Lies over the year chart's plot and selects the day under the finger. */
export function YearCursor({ store, label }: { store: CalendarStore; label: string }): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  const isoDate = useStore(store, (state) => state.isoDate);
  const year = getYear(isoDate);
  const lastDayIndex = countDaysInYear(year) - 1;

  const selectDayIndex = useCallback(
    (dayIndex: number) => {
      const nextIsoDate = getDateAtDayIndex(year, clampNumber(dayIndex, 0, lastDayIndex));
      if (getMonthStart(nextIsoDate) !== getMonthStart(store.getState().isoDate)) playSelectionHaptic();
      store.setState({ isoDate: nextIsoDate });
    },
    [lastDayIndex, store, year],
  );
  const handleScrub = useCallback(
    (fraction: number) => selectDayIndex(Math.round(fraction * lastDayIndex)),
    [lastDayIndex, selectDayIndex],
  );

  return (
    <View onLayout={onLayout} style={styles.fill}>
      <ScrubArea
        label={label}
        valueText={formatDate(isoDate, 'full')}
        testID="year-chart"
        width={width}
        fraction={getDayIndex(isoDate) / lastDayIndex}
        onScrub={handleScrub}
        onStep={(direction) => selectDayIndex(getDayIndex(isoDate) + direction)}
        style={styles.fill}
      >
        {(cursorX) => <CursorLine x={cursorX} />}
      </ScrubArea>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  cursor: { flex: 1, width: HANDLE_SIZE, alignItems: 'center', pointerEvents: 'none' },
  line: { flex: 1, width: 2, backgroundColor: colors.onSky },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 2.5,
    borderColor: colors.ground,
    backgroundColor: colors.onSky,
  },
}));
