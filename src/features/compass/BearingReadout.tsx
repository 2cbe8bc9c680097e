import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { attachUnits } from '@/domain/text/attachUnits';
import { RADII, SPACING } from '@/theme';

interface BearingReadoutProps {
  /** Of the matching mark on the dial. */
  color: string;
  label: string;
  clockTime?: string;
  value: string;
  note?: string | null;
  /** Whether it spans the card below the dial. */
  isFullWidth: boolean;
}

const SWATCH_SIZE = 9;
const SWATCH_GAP = 6;

export function BearingReadout({
  color,
  label,
  clockTime,
  value,
  note,
  isFullWidth,
}: BearingReadoutProps): ReactElement {
  return (
    <View accessible testID="bearing-readout" style={styles.readout}>
      <View style={styles.labelRow}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {label}
          {clockTime !== undefined && ` ${attachUnits(clockTime)}`}
        </Text>
      </View>
      <Text variant="heading" isTabular>
        {value}
      </Text>
      {Boolean(note) && (
        <Text
          variant="caption"
          color="textSecondary"
          style={[styles.note, isFullWidth && styles.indentedNote]}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The value is beside the label across a whole card, and wraps below it in the column beside the dial.
  readout: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  note: { width: '100%' },
  indentedNote: { paddingLeft: SWATCH_SIZE + SWATCH_GAP },
  labelRow: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SWATCH_GAP,
  },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
