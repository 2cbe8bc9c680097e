import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/SearchField';
import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl';
import type { SpotOrder } from '@/domain/spots/spotLists';
import { SCREEN_MARGIN, SPACING } from '@/theme';

interface SpotListControlsProps {
  query: string;
  order: SpotOrder;
  hasDistances: boolean;
  onQueryChange(query: string): void;
  onOrderChange(order: SpotOrder): void;
}

const ORDER_OPTIONS: readonly SegmentOption<SpotOrder>[] = [
  { value: 'newest', label: 'Newest' },
  { value: 'nearest', label: 'Nearest' },
  { value: 'name', label: 'A–Z' },
];

export function SpotListControls({
  query,
  order,
  hasDistances,
  onQueryChange,
  onOrderChange,
}: SpotListControlsProps): ReactElement {
  return (
    <View style={styles.controls}>
      <SearchField
        label="Filter spots"
        placeholder="Filter by name or note"
        value={query}
        onChangeText={onQueryChange}
      />
      <SegmentedControl
        label="Sort spots"
        options={ORDER_OPTIONS.filter((option) => hasDistances || option.value !== 'nearest')}
        value={order}
        onChange={onOrderChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
});
