import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { HeroCard } from '@/components/HeroCard';
import { Text } from '@/components/Text';
import type { HighLatitudeState } from '@/domain/light-times/highLatitudeState';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { attachLastPhrase, attachLastWord, attachUnits } from '@/domain/text/lineBreaks';
import { SPACING } from '@/theme';

import { HeroSky, MAX_TEXT_WIDTH, TEXT_FREE_HEIGHT } from './HeroSky';
import { HighLatitudeNotice } from './HighLatitudeNotice';

interface HeroFrameProps extends PropsWithChildren {
  location: ZonedCoordinates;
  title: string;
  value: ReactNode;
  caption: string;
  badge: string | null;
  highLatitudeState: HighLatitudeState | null;
}

/** The headline on the sky, and the rings (`children`) on the ground below it. */
export function HeroFrame({
  location,
  title,
  value,
  caption,
  badge,
  highLatitudeState,
  children,
}: HeroFrameProps): ReactElement {
  return (
    <HeroCard testID="golden-hour-hero">
      <View style={styles.sky}>
        <HeroSky location={location} />
        <View style={styles.titleRow}>
          <Text role="heading" variant="label" color="onSky" style={styles.title}>
            {attachLastWord(title)}
          </Text>
          {badge && <Badge label={badge} tone="sky" />}
        </View>
        {value}
        <Text variant="captionBold" color="onSky" style={styles.caption}>
          {attachUnits(attachLastPhrase(caption))}
        </Text>
      </View>
      <View style={styles.rings}>{children}</View>
      {highLatitudeState && <HighLatitudeNotice state={highLatitudeState} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  sky: { paddingTop: 18, paddingHorizontal: 20, paddingBottom: TEXT_FREE_HEIGHT },
  // A badge that does not fit moves above the title, so that the title stays next to its value.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: { maxWidth: MAX_TEXT_WIDTH, paddingVertical: 2.5 },
  caption: { maxWidth: MAX_TEXT_WIDTH },
  rings: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
