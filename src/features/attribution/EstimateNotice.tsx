import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { DATA_SOURCES } from '@/content/dataSources';
import { SPACING } from '@/theme';

import { AttributionLink } from './AttributionLink';

/** Belongs on every screen that shows a score. */
export function EstimateNotice(): ReactElement {
  return (
    <View style={styles.notice}>
      <Text variant="caption" color="textSecondary" align="center">
        Estimate — use your own judgment outdoors
      </Text>
      <AttributionLink source={DATA_SOURCES.weather} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: SPACING.xs } });
