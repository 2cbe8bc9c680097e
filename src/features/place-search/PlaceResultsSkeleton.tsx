import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { RADII, SPACING } from '@/theme';

const TITLE_WIDTHS = ['45%', '60%', '38%'] as const;

export function PlaceResultsSkeleton(): ReactElement {
  return (
    <Card title="Searching…">
      {TITLE_WIDTHS.map((titleWidth) => (
        <View key={titleWidth} style={styles.row}>
          <Skeleton width={40} height={40} borderRadius={RADII.pill} />
          <View style={styles.lines}>
            <Skeleton width={titleWidth} height={14} />
            <Skeleton width="80%" height={10} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  lines: { flex: 1, gap: SPACING.sm },
});
