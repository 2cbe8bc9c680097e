import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FAMOUS_LOCATIONS } from '@/content/famous-locations';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { FamousLocationCard } from './FamousLocationCard';

/** One of each landscape. */
const FEATURED_LOCATIONS = FAMOUS_LOCATIONS.slice(0, 6);
const CARD_WIDTH = 154;

export function FamousLocationCarousel(): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.cards}
    >
      {FEATURED_LOCATIONS.map((location) => (
        <FamousLocationCard key={location.id} location={location} width={CARD_WIDTH} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  cards: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
