import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

export function LastUpdatedLine({ fetchTimeText }: { fetchTimeText: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name="time-outline" size={15} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        Last updated {fetchTimeText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
