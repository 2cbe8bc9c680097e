import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { RADII, SPACING } from '@/theme';

interface BearingReadoutProps {
  /** Of the matching mark on the dial. */
  color: string;
  label: string;
  clockTime?: string;
  value: string;
  note?: string | null;
}

const NO_BREAK_SPACE = '\u00A0';

export function BearingReadout({ color, label, clockTime, value, note }: BearingReadoutProps): ReactElement {
  return (
    <View accessible testID="bearing-readout" style={styles.readout}>
      <View style={styles.labelRow}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {label}
          {clockTime !== undefined && ` ${clockTime.replace(' ', NO_BREAK_SPACE)}`}
        </Text>
      </View>
      <Text variant="heading" isTabular>
        {value}
      </Text>
      {Boolean(note) && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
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
  labelRow: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  swatch: { width: 9, height: 9, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
