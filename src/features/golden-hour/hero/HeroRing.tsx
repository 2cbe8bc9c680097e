import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RingGauge } from '@/components/RingGauge';
import { Text } from '@/components/Text';
import type { RingCaption, RingReading } from '@/domain/light-times/heroRings';
import { joinTimeText } from '@/domain/light-times/timeText';
import { attachUnits } from '@/domain/text/lineBreaks';
import { useTheme } from '@/theme';
import { RING_COLORS } from '@/theme/ringColors';

const RING_SIZE = 76;
/** The ring does not grow with the text size, so the text inside it has a lower limit than other text. */
const MAX_READING_FONT_SCALE = 1.15;
/** Above this, a 12-hour time is wider than its column on a 320 pt screen. */
const MAX_TIME_FONT_SCALE = 1.3;
/** Below this `width / fontScale` some labels wrap, so all get two lines to keep the times aligned. */
const MIN_WIDTH_FOR_ONE_LINE_LABELS = 350;

export function HeroRing({ caption, reading }: { caption: RingCaption; reading: RingReading }): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { label, time, accent } = caption;
  const { fraction, primaryText, secondaryText, spokenText } = reading;

  return (
    <View
      accessible
      role="img"
      testID="hero-ring"
      aria-label={`${label}, ${spokenText}, ${joinTimeText(time)}`}
      style={styles.column}
    >
      <RingGauge
        fraction={fraction}
        size={RING_SIZE}
        strokeWidth={6}
        color={RING_COLORS[accent]}
        trackColor={colors.skyTrack}
      >
        <Text
          variant={secondaryText ? 'title' : 'heading'}
          color="onSky"
          isTabular
          maxFontSizeMultiplier={MAX_READING_FONT_SCALE}
          style={secondaryText ? styles.digits : undefined}
        >
          {primaryText}
        </Text>
        {secondaryText && (
          <Text variant="micro" color="onSkySecondary" isTabular>
            {secondaryText}
          </Text>
        )}
      </RingGauge>
      <Text variant="captionBold" color="onSky" align="center" style={styles.label}>
        {width / fontScale < MIN_WIDTH_FOR_ONE_LINE_LABELS ? label.replace(' ', '\n') : label}
      </Text>
      <Text
        variant="caption"
        color="onSkySecondary"
        align="center"
        isTabular
        maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
      >
        {attachUnits(time.value)}
      </Text>
      {time.note && (
        <Text variant="micro" color="onSkySecondary" align="center">
          {attachUnits(time.note)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '33%', alignItems: 'center' },
  digits: { fontSize: 20, lineHeight: 23 },
  label: { marginTop: 6 },
});
