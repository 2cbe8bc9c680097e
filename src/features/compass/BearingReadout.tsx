import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { attachUnits } from '@/domain/text/lineBreaks';
import { RADII, SPACING } from '@/theme';

interface BearingReadoutProps {
  /** Of the matching mark on the dial. */
  color: string;
  label: string;
  clockTime?: string;
  value: string;
  note?: string | null;
  /** Whether it spans the card below the dial, with the value beside the label instead of below it. */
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
    <View accessible testID="bearing-readout" style={isFullWidth && styles.fullWidthReadout}>
      <View style={[styles.labelRow, isFullWidth && styles.fullWidthLabelRow]}>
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
        <Text variant="caption" color="textSecondary" style={isFullWidth && styles.fullWidthNote}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidthReadout: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  fullWidthLabelRow: { flexGrow: 1, flexBasis: '50%' },
  fullWidthNote: { width: '100%', paddingLeft: SWATCH_SIZE + SWATCH_GAP },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SWATCH_GAP },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
