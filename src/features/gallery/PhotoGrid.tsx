import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { ListCell } from '@/components/ListCell';
import { type GalleryRow, listGalleryRows } from '@/domain/photos/galleryRows';
import type { Photo } from '@/domain/photos/photo';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { ADD_BUTTON_SIZE } from './AddPhotoButton';
import { PhotoGridRow } from './PhotoGridRow';

const renderRow: ListRenderItem<GalleryRow> = ({ item }) => <PhotoGridRow row={item} />;
const getRowKey = (row: GalleryRow): string => row.key;
const getRowType = (row: GalleryRow): string => (row.startsMonth ? 'month-start' : 'tiles');

export function PhotoGrid({ photos }: { photos: readonly Photo[] }): ReactElement {
  const rows = useMemo(() => listGalleryRows(photos), [photos]);
  const listRef = useRef<FlashListRef<GalleryRow>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      CellRendererComponent={ListCell}
      getItemType={getRowType}
      // By default the list would scroll to keep a newly added month out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: ADD_BUTTON_SIZE + SPACING.xl },
});
