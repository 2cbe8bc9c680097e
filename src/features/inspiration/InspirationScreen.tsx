import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChipRow } from '@/components/FilterChipRow';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useScreenBottomPadding } from '@/components/useScreenBottomPadding';
import { INSPIRATION_CARDS, INSPIRATION_TAGS, type InspirationTag } from '@/content/inspiration';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { TipCard } from './TipCard';
import { usePickOfTheDay } from './usePickOfTheDay';

export function InspirationScreen(): ReactElement {
  const paddingBottom = useScreenBottomPadding();
  const pickOfTheDay = usePickOfTheDay();
  const [tag, setTag] = useState<InspirationTag | null>(null);
  const orderedCards = [pickOfTheDay, ...INSPIRATION_CARDS.filter((card) => card !== pickOfTheDay)];
  const cards = orderedCards.filter((card) => tag === null || card.tag === tag);

  return (
    <Screen>
      <StackHeader title="Inspiration" subtitle={`${cards.length} ideas to try`} />
      <FilterChipRow label="Tag" options={INSPIRATION_TAGS} selectedOption={tag} onSelect={setTag} />
      <FlashList
        // A new filter starts at the top.
        key={tag}
        data={cards}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item: card }) => (
          <View style={styles.row}>
            <TipCard card={card} isPickOfTheDay={card === pickOfTheDay} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg } });
