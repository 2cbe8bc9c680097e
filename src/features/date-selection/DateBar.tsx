import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { Touchable } from '@/components/Touchable';
import { attachUnits } from '@/domain/text/lineBreaks';
import { formatDate } from '@/domain/time/formatDate';
import { addDays, MAX_SELECTABLE_DATE, MIN_SELECTABLE_DATE } from '@/domain/time/isoDate';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';
import { useSelection } from '@/state/hooks/useSelection';
import { createThemedStyles, RADII, SPACING } from '@/theme';

import { DatePickerSheet } from './DatePickerSheet';

export function DateBar({ timeZone }: { timeZone: string }): ReactElement {
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { isoDate, todayIsoDate, isToday, selectDate } = useSelectedDate(timeZone);
  const isStoredDateToday = useSelection((state) => state.isoDate === todayIsoDate);
  const dateLabel = isToday
    ? `Today, ${formatDate(isoDate, 'weekdayDayMonth')}`
    : formatDate(isoDate, 'weekdayDayMonthYear');

  // A selected date that becomes today follows today from then on, as it would if it were selected now.
  useEffect(() => {
    if (isStoredDateToday) selectDate(todayIsoDate);
  }, [isStoredDateToday, selectDate, todayIsoDate]);

  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label="Previous day"
        variant="plain"
        isDisabled={isoDate <= MIN_SELECTABLE_DATE}
        onPress={() => selectDate(addDays(isoDate, -1))}
      />
      <Touchable
        aria-label={`${dateLabel}. Choose a date`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.date}
      >
        {isToday && <Icon name="calendar-outline" size={18} color="primary" />}
        <Text variant="label" align="center" style={[styles.dateLabel, !isToday && styles.plannedDateLabel]}>
          {attachUnits(dateLabel)}
        </Text>
      </Touchable>
      {!isToday && (
        <TextButton
          label="Today"
          accessibilityLabel="Back to today"
          onPress={() => selectDate(todayIsoDate)}
        />
      )}
      <IconButton
        icon="chevron-forward"
        label="Next day"
        variant="plain"
        isDisabled={isoDate >= MAX_SELECTABLE_DATE}
        onPress={() => selectDate(addDays(isoDate, 1))}
      />
      {isPickerOpen && (
        <DatePickerSheet
          initialIsoDate={isoDate}
          todayIsoDate={todayIsoDate}
          onSelect={selectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  date: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  dateLabel: { flexShrink: 1, paddingVertical: SPACING.xs },
  plannedDateLabel: { paddingRight: SPACING.sm },
}));
