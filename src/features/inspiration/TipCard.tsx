import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FullWidthArtwork } from '@/components/artwork/FullWidthArtwork';
import { INSPIRATION_SCENES } from '@/components/artwork/scenes/inspirationScenes';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { InspirationCard } from '@/content/inspiration';
import { attachLastWord, attachUnits } from '@/domain/text/lineBreaks';
import { RADII, SPACING } from '@/theme';

interface TipCardProps {
  card: InspirationCard;
  isPickOfTheDay: boolean;
}

export function TipCard({ card, isPickOfTheDay }: TipCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.illustration}>
        <FullWidthArtwork key={card.id} createScene={INSPIRATION_SCENES[card.id]} />
      </View>
      <View style={styles.texts}>
        <Text variant="overline" color="primary">
          {isPickOfTheDay ? `Pick of the day · ${card.tag}` : card.tag}
        </Text>
        <Text variant="heading">{attachLastWord(card.title)}</Text>
        <Text color="textSecondary">{attachUnits(card.tip)}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the card's padding.
  illustration: {
    marginTop: -SPACING.lg,
    marginHorizontal: -SPACING.lg,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    overflow: 'hidden',
  },
  texts: { gap: SPACING.xs, paddingTop: 2 },
});
