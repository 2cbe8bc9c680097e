import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';
import { MAX_FONT_SCALE, Text } from '@/components/Text';
import { addSelectableMonths } from '@/domain/light-calendar/calendarDates';
import { SPACING } from '@/theme';

import type { CalendarStore } from './calendarStore';

interface CalendarStepperProps {
  store: CalendarStore;
  unit: 'month' | 'year';
  label: string;
}

/** Fits "September", so that the next button does not move between months. */
const MONTH_LABEL_WIDTH = 94;

export function CalendarStepper({ store, unit, label }: CalendarStepperProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const stepMonths = unit === 'year' ? 12 : 1;
  const isFirst = useStore(store, (state) => addSelectableMonths(state.isoDate, -stepMonths) === null);
  const isLast = useStore(store, (state) => addSelectableMonths(state.isoDate, stepMonths) === null);

  function shiftDate(monthCount: number): void {
    store.setState(({ isoDate }) => ({ isoDate: addSelectableMonths(isoDate, monthCount) ?? isoDate }));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        variant="plain"
        isDisabled={isFirst}
        onPress={() => shiftDate(-stepMonths)}
      />
      <Text
        role="heading"
        variant="heading"
        align="center"
        isTabular
        style={unit === 'month' && { minWidth: MONTH_LABEL_WIDTH * fontScale }}
      >
        {label}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        variant="plain"
        isDisabled={isLast}
        onPress={() => shiftDate(stepMonths)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.md,
  },
});
