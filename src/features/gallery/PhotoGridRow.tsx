import range from 'lodash/range';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader';
import { getCaptureIsoDate } from '@/domain/photos/captureTime';
import { type GalleryRow, GRID_COLUMN_COUNT } from '@/domain/photos/galleryRows';
import { formatDate } from '@/domain/time/formatDate';
import { SPACING } from '@/theme';

import { PhotoTile } from './PhotoTile';

export const TILE_GAP = 10;

export function PhotoGridRow({ row: { photos, startsMonth } }: { row: GalleryRow }): ReactElement {
  return (
    <View>
      {startsMonth && photos[0] && (
        <View style={styles.month}>
          <SectionHeader title={formatDate(getCaptureIsoDate(photos[0]), 'monthYear')} />
        </View>
      )}
      <View style={styles.tiles}>
        {/* The key is the column, so that a recycled row reuses its image views. */}
        {range(GRID_COLUMN_COUNT).map((columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            {photos[columnIndex] && <PhotoTile photo={photos[columnIndex]} />}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  tiles: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  column: { flex: 1 },
});
