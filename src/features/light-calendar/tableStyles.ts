import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

/** The column widths that the month table's header and rows share, by `MonthColumn`. */
export const tableStyles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  date: { flexBasis: 52, flexGrow: 1 },
  golden: { flexBasis: 81, flexGrow: 1.5, flexShrink: 1 },
  horizon: { flexBasis: 50, flexGrow: 1 },
  blue: { flexBasis: 81, flexGrow: 1.5, flexShrink: 1 },
});
