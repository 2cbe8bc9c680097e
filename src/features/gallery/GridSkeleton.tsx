import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { RADII, SCREEN_MARGIN, SPACING } from '@/theme';

import { TILE_GAP } from './PhotoGridRow';

/** The outline of the filter chips, a month heading and four tiles. */
export function GridSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading your photos" style={styles.content}>
      <Skeleton width={238} height={36} borderRadius={RADII.pill} />
      <Skeleton width={100} height={16} borderRadius={RADII.pill} />
      <View style={styles.grid}>
        {[0, 1, 2, 3].map((index) => (
          <Skeleton key={index} width="48.5%" height={220} borderRadius={RADII.card} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: TILE_GAP },
});
