import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A control or caption at the trailing edge. It wraps below the title when both do not fit. */
  accessory?: ReactNode;
}

export function SectionHeader({ title, accessory }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      {/* On a phone, a row with growing children takes the full width unless it is wrapped. */}
      {accessory ? <View>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
