import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { ListCell } from '@/components/ListCell';
import { SectionHeader } from '@/components/SectionHeader';
import { useScreenBottomPadding } from '@/components/useScreenBottomPadding';
import type { Spot } from '@/domain/spots/spot';
import { filterSpots } from '@/domain/spots/spotLists';
import { useAppStore } from '@/state/AppContext';
import { createThemedStyles, RADII, SCREEN_MARGIN, SPACING } from '@/theme';

import { SpotChoiceRow } from '../spots/SpotChoiceRow';

interface SavedSpotChoicesProps extends PropsWithChildren {
  query: string;
  onSelect(spot: Spot): void;
}

/** Scrolls `children`, then the spots that match `query`. If none does, all are listed, so a failed search hides none. */
export function SavedSpotChoices({ query, onSelect, children }: SavedSpotChoicesProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useScreenBottomPadding();
  const spots = useAppStore('spots', (state) => state.spots);
  const activeSpotId = useAppStore('location', (state) => state.activeLocation?.spotId);
  const matchingSpots = filterSpots(spots, query);
  const listedSpots = matchingSpots.length > 0 ? matchingSpots : spots;
  const listRef = useRef<FlashListRef<Spot>>(null);

  // The results of a new query are in the header.
  useEffect(() => listRef.current?.scrollToTop(), [query]);

  return (
    <FlashList
      ref={listRef}
      data={listedSpots}
      keyExtractor={(spot) => spot.id}
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {spots.length > 0 && (
            <View style={styles.cardTop}>
              <SectionHeader title={listedSpots.length < spots.length ? 'Matching spots' : 'Saved spots'} />
            </View>
          )}
        </View>
      }
      renderItem={({ item: spot, index }) => (
        <View style={[styles.row, index === listedSpots.length - 1 && styles.lastRow]}>
          <SpotChoiceRow spot={spot} isSelected={spot.id === activeSpotId} onSelect={onSelect} />
        </View>
      )}
    />
  );
}

// Virtualised rows have no common parent, so the heading and the rows each draw a part of one card.
const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: SPACING.md, paddingTop: SPACING.xs },
  cardTop: {
    padding: SPACING.lg,
    paddingBottom: 0,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  // Rows overlap by 1 pt, so that a fractional height leaves no gap in the card.
  row: {
    marginTop: -1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md + 1,
    backgroundColor: colors.surface,
  },
  lastRow: {
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
