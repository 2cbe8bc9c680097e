import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { MonthColumn, MonthRow } from '@/domain/light-calendar/monthTable';
import { attachUnits } from '@/domain/text/lineBreaks';
import { formatDate } from '@/domain/time/formatDate';
import type { IsoDate } from '@/domain/time/isoDate';
import { type ColorName, createThemedStyles, RADII, SPACING } from '@/theme';

import type { CalendarStore } from './calendarStore';
import { tableStyles } from './tableStyles';

interface MonthRowViewProps {
  row: MonthRow;
  store: CalendarStore;
  isToday: boolean;
  onOpen(isoDate: IsoDate): void;
}

const COLUMN_COLORS: Record<MonthColumn, ColorName> = { golden: 'primary', horizon: 'text', blue: 'blue' };
/** Above this, a clock time is wider than its column on a 320 pt screen. */
const MAX_CELL_FONT_SCALE = 1.3;

/** Memoized, since the card renders once with the previous month before the deferred one. */
export const MonthRowView = memo(function MonthRowView({
  row,
  store,
  isToday,
  onOpen,
}: MonthRowViewProps): ReactElement {
  const styles = useStyles();
  const isUnderCursor = useStore(store, (state) => state.isoDate === row.isoDate);
  const hasNotes = row.cells.some((cell) => cell.note);

  return (
    <>
      {row.clockChange && (
        <View aria-hidden style={styles.clockChange}>
          <View style={styles.rule} />
          <Text variant="micro" color="textSecondary">
            {row.clockChange}
          </Text>
          <View style={styles.rule} />
        </View>
      )}
      <Touchable
        aria-label={`${isToday ? 'Today, ' : ''}${formatDate(row.isoDate, 'full')}: ${row.description}`}
        onPress={() => onOpen(row.isoDate)}
        style={[
          tableStyles.columns,
          styles.row,
          hasNotes && styles.rowWithNotes,
          isUnderCursor && styles.cursorRow,
        ]}
      >
        <View style={tableStyles.date}>
          <Text variant="captionBold" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
            {row.dateLabel}
          </Text>
          {isToday && (
            <Text variant="micro" color="primary">
              Today
            </Text>
          )}
        </View>
        {row.cells.map(({ column, value, note, occurs }) => (
          <View key={column} style={tableStyles[column]}>
            <Text
              variant={occurs ? 'captionBold' : 'caption'}
              color={occurs ? COLUMN_COLORS[column] : 'textSecondary'}
              align="center"
              isTabular
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              style={styles.cellText}
            >
              {value}
            </Text>
            {note && (
              <Text variant="micro" color="textSecondary" align="center" style={styles.cellText}>
                {attachUnits(note)}
              </Text>
            )}
          </View>
        ))}
      </Touchable>
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: SPACING.sm, borderRadius: RADII.tile },
  rowWithNotes: { alignItems: 'flex-start' },
  cursorRow: { backgroundColor: colors.surfaceVariant },
  // Fits a range on one line on a 320 pt screen.
  cellText: { letterSpacing: -0.3 },
  clockChange: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.outline },
}));
