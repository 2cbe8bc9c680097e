import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListCell } from '@/components/ListCell';
import { Text } from '@/components/Text';
import { useScreenBottomPadding } from '@/components/useScreenBottomPadding';
import type { Coordinates } from '@/domain/location/coordinates';
import type { Spot } from '@/domain/spots/spot';
import { filterSpots, LONG_LIST_SPOT_COUNT, sortSpots, type SpotOrder } from '@/domain/spots/spotLists';
import { MINUTE_MS } from '@/domain/time/units';
import { useNowMs } from '@/state/hooks/useClock';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { SpotCard } from './SpotCard';
import { SpotListControls } from './SpotListControls';

interface SpotListProps {
  spots: readonly Spot[];
  origin: Coordinates | null;
  onEdit(spot: Spot): void;
  onActivate(spot: Spot): void;
}

export function SpotList({ spots, origin, onEdit, onActivate }: SpotListProps): ReactElement {
  const paddingBottom = useScreenBottomPadding();
  const nowMs = useNowMs(MINUTE_MS);
  const listRef = useRef<FlashListRef<Spot>>(null);
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<SpotOrder>('newest');
  const listedSpots = useMemo(
    () => sortSpots(filterSpots(spots, query), order, origin),
    [spots, query, order, origin],
  );

  useEffect(() => listRef.current?.scrollToTop(), [query, order]);

  return (
    <>
      {(spots.length >= LONG_LIST_SPOT_COUNT || query !== '') && (
        <SpotListControls
          query={query}
          order={order}
          hasDistances={origin !== null}
          onQueryChange={setQuery}
          onOrderChange={setOrder}
        />
      )}
      <FlashList
        ref={listRef}
        data={listedSpots}
        keyExtractor={(spot) => spot.id}
        CellRendererComponent={ListCell}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Otherwise a first row that Undo restores is inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingTop: SPACING.xs, paddingBottom }}
        renderItem={({ item: spot }) => (
          <View style={styles.row}>
            <SpotCard spot={spot} origin={origin} nowMs={nowMs} onEdit={onEdit} onActivate={onActivate} />
          </View>
        )}
        ListFooterComponent={
          listedSpots.length > 0 ? (
            <Text variant="caption" color="textSecondary" align="center" style={styles.row}>
              Tap a spot to edit it. Swipe left to delete.
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No spots match"
            message="Try another word from a name or note."
          >
            <Button label="Show all spots" variant="tonal" onPress={() => setQuery('')} />
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md } });
