import range from 'lodash/range';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { RADII, SPACING } from '@/theme';

const FACTOR_COUNT = 5;

export function OutlookSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading the forecast" style={styles.cards}>
      <Skeleton height={314} borderRadius={RADII.hero} />
      <Card title="Getting the forecast">
        {range(FACTOR_COUNT).map((index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={40} height={40} borderRadius={RADII.pill} />
            <View style={styles.lines}>
              <Skeleton width="40%" height={14} />
              <Skeleton width="75%" height={10} />
            </View>
            <Skeleton width={72} height={26} />
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 2 },
  lines: { flex: 1, gap: SPACING.sm },
});
