import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { SkyScene } from '@/components/sky/SkyScene';
import { Text } from '@/components/Text';
import type { AlignmentHeadline } from '@/domain/alignment/describeAlignments';
import { attachUnits } from '@/domain/text/lineBreaks';
import { SKIES } from '@/theme/skyColors';

import { Lighthouse, LIGHTHOUSE_WIDTH } from './Lighthouse';

interface AlignmentHeroProps {
  headline: AlignmentHeadline;
  /** Draws the sun behind the lighthouse rather than beside it. */
  isAligned: boolean;
}

const LIGHTHOUSE_X = 0.8;
const UNALIGNED_SUN_X = 0.42;

export function AlignmentHero({ headline, isAligned }: AlignmentHeroProps): ReactElement {
  return (
    <HeroCard>
      <SkyScene
        skyColors={isAligned ? SKIES.sunset : SKIES.blue}
        sunAltitudeDeg={isAligned ? 2 : 0}
        sunX={isAligned ? LIGHTHOUSE_X : UNALIGNED_SUN_X}
        sunRadius={isAligned ? 30 : 18}
        ridgeHeight={36}
        groundHeight={4}
        textExtent={0.6}
      />
      <View aria-hidden style={styles.lighthouse}>
        <Lighthouse />
      </View>
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="overline" color="onSkySecondary">
          {headline.overline}
        </Text>
        <Text variant="title" color="onSky">
          {headline.title}
        </Text>
        <Text color="onSky">{attachUnits(headline.detail)}</Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  lighthouse: {
    position: 'absolute',
    bottom: 4,
    left: `${LIGHTHOUSE_X * 100}%`,
    marginLeft: -LIGHTHOUSE_WIDTH / 2,
  },
  // On a phone, padding on the card would shift the lighthouse's percentage offset away from the sun.
  texts: { gap: 2, padding: 20, paddingBottom: 100 },
});
