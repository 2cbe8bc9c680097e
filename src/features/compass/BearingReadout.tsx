import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { RADII } from '@/theme';

interface BearingReadoutProps {
  /** Of the matching mark on the dial. */
  color: string;
  label: string;
  value: string;
  note?: string | null;
}

export function BearingReadout({ color, label, value, note }: BearingReadoutProps): ReactElement {
  return (
    <View accessible testID="bearing-readout">
      <View style={styles.labelRow}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      </View>
      <Text variant="heading" isTabular>
        {value}
      </Text>
      {Boolean(note) && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 9, height: 9, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
