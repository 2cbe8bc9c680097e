import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { RADII, SCREEN_MARGIN } from '@/theme';

import { TILE_GAP } from './PhotoGridRow';

export function GridSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading your photos" style={styles.grid}>
      {[0, 1, 2, 3].map((index) => (
        <Skeleton key={index} width="48.5%" height={220} borderRadius={RADII.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: TILE_GAP,
    padding: SCREEN_MARGIN,
  },
});
