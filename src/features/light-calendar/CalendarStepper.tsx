import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { addSelectableMonths } from '@/domain/light-calendar/calendarDates';
import { SPACING } from '@/theme';

import type { CalendarStore } from './calendarStore';

interface CalendarStepperProps {
  store: CalendarStore;
  unit: 'month' | 'year';
  label: string;
}

export function CalendarStepper({ store, unit, label }: CalendarStepperProps): ReactElement {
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
        style={unit === 'month' && styles.month}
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
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.md },
  // Fits "September", so that the next button stays under the thumb while stepping.
  month: { minWidth: 94 },
});
