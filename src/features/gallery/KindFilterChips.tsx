import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import type { KindFilter } from '@/domain/photos/galleryRows';
import { PHOTO_KIND_LABELS } from '@/domain/photos/photo';
import { SCREEN_MARGIN, SPACING } from '@/theme';

const KIND_FILTERS: readonly KindFilter[] = ['all', 'sunrise', 'sunset'];

interface KindFilterChipsProps {
  value: KindFilter;
  onChange(kindFilter: KindFilter): void;
}

export function KindFilterChips({ value, onChange }: KindFilterChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Filter photos" style={styles.chips}>
      {KIND_FILTERS.map((kindFilter) => (
        <Chip
          key={kindFilter}
          label={kindFilter === 'all' ? 'All' : PHOTO_KIND_LABELS[kindFilter]}
          isSelected={kindFilter === value}
          onPress={() => onChange(kindFilter)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
});
