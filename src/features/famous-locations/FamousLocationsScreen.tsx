import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChipRow } from '@/components/FilterChipRow';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import { useScreenBottomPadding } from '@/components/useScreenBottomPadding';
import { type Continent, CONTINENTS, FAMOUS_LOCATIONS } from '@/content/famous-locations';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { FamousLocationCard } from './FamousLocationCard';

const COLUMN_COUNT = 2;
const CARD_GAP = SPACING.md;
const INITIAL_GRID_WIDTH = 370;

export function FamousLocationsScreen(): ReactElement {
  const paddingBottom = useScreenBottomPadding();
  const { width: gridWidth, onLayout } = useMeasuredWidth(INITIAL_GRID_WIDTH);
  const [continent, setContinent] = useState<Continent | null>(null);
  const locations = FAMOUS_LOCATIONS.filter(
    (location) => continent === null || location.continent === continent,
  );

  return (
    <Screen>
      <StackHeader title="Famous sunsets" subtitle={`${locations.length} viewpoints · local times`} />
      <FilterChipRow
        label="Continent"
        options={CONTINENTS}
        selectedOption={continent}
        onSelect={setContinent}
      />
      <View onLayout={onLayout} style={styles.grid}>
        <FlashList
          // A new filter starts at the top.
          key={continent}
          data={locations}
          numColumns={COLUMN_COUNT}
          keyExtractor={({ id }) => id}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ paddingBottom }}
          renderItem={({ item: location }) => (
            <View style={styles.cell}>
              <FamousLocationCard location={location} width={gridWidth / COLUMN_COUNT - CARD_GAP} />
            </View>
          )}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: SCREEN_MARGIN - CARD_GAP / 2 },
  cell: { flexGrow: 1, alignItems: 'center', paddingBottom: CARD_GAP },
});
