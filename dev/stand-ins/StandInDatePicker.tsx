import { DateTime, type DurationLike } from 'luxon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDate } from '@/domain/time/formatDate';
import { listIsoDates } from '@/domain/time/isoDate';
import type { DatePickerProps } from '@/services/date-picker/DatePickerProps';
import { createThemedStyles, RADII } from '@/theme';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const COLUMN_WIDTH_PERCENT = 14.28;

export function StandInDatePicker({
  isoDate,
  minIsoDate,
  maxIsoDate,
  onChange,
}: DatePickerProps): ReactElement {
  const styles = useStyles();
  const selectedDate = DateTime.fromISO(isoDate, { zone: 'utc' });
  const monthStart = selectedDate.startOf('month');
  const monthIsoDates = listIsoDates(monthStart.toFormat('yyyy-MM-dd'), selectedDate.endOf('month').day);

  function shiftDate(duration: DurationLike): void {
    const shiftedIsoDate = selectedDate.plus(duration).toFormat('yyyy-MM-dd');
    if (shiftedIsoDate >= minIsoDate && shiftedIsoDate <= maxIsoDate) onChange(shiftedIsoDate);
  }

  return (
    <View>
      <View style={styles.row}>
        <Text variant="heading" style={styles.month}>
          {formatDate(isoDate, 'monthYear')}
        </Text>
        <IconButton
          icon="play-back-outline"
          label="Previous year"
          variant="plain"
          onPress={() => shiftDate({ years: -1 })}
        />
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="plain"
          onPress={() => shiftDate({ months: -1 })}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="plain"
          onPress={() => shiftDate({ months: 1 })}
        />
        <IconButton
          icon="play-forward-outline"
          label="Next year"
          variant="plain"
          onPress={() => shiftDate({ years: 1 })}
        />
      </View>
      <View style={styles.grid}>
        {WEEKDAY_LABELS.map((label) => (
          <Text key={label} variant="micro" color="textSecondary" align="center" style={styles.cell}>
            {label}
          </Text>
        ))}
        <View style={{ width: `${(monthStart.weekday - 1) * COLUMN_WIDTH_PERCENT}%` }} />
        {monthIsoDates.map((dayIsoDate, dayIndex) => (
          <Touchable
            key={dayIsoDate}
            aria-label={formatDate(dayIsoDate, 'full')}
            onPress={() => onChange(dayIsoDate)}
            style={[styles.cell, dayIsoDate === isoDate && styles.selectedCell]}
          >
            <Text color={dayIsoDate === isoDate ? 'onPrimary' : 'text'} align="center">
              {dayIndex + 1}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: `${COLUMN_WIDTH_PERCENT}%`,
    minWidth: 0,
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selectedCell: { backgroundColor: colors.primary },
}));
