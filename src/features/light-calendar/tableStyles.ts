import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

const PERIOD_COLUMN = { flexBasis: 85, flexGrow: 1.5, flexShrink: 1, paddingHorizontal: 3 };

/** The column widths that the month table's header and rows share, by `MonthColumn`. */
export const tableStyles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.sm, paddingRight: SPACING.xs },
  date: { flexBasis: 50, flexGrow: 1 },
  golden: PERIOD_COLUMN,
  horizon: { flexBasis: 48, flexGrow: 1 },
  blue: PERIOD_COLUMN,
});
