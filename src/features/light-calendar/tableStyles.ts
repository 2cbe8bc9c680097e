import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

/** The column widths that the month table's header and rows share, by `MonthColumn`. */
export const tableStyles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  date: { flex: 0.66 },
  golden: { flex: 1 },
  horizon: { flex: 0.74 },
  blue: { flex: 1 },
});
