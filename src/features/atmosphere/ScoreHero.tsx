import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { HeroCard } from '@/components/HeroCard';
import { RingGauge } from '@/components/RingGauge';
import { Text } from '@/components/Text';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { describeOutlookDay, describePassedEvent } from '@/domain/scoring/describeOutlookDay';
import type { OutlookDay } from '@/domain/scoring/outlook';
import { attachLastWord, attachUnits } from '@/domain/text/lineBreaks';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { SPACING, useTheme } from '@/theme';
import { SCORE_APPEARANCES } from '@/theme/weatherColors';

import { EventConditions } from './EventConditions';
import { OutlookSky, SCENERY_HEIGHT } from './OutlookSky';

interface ScoreHeroProps {
  day: OutlookDay;
  /** Today, if its event has passed and `day` follows it. */
  passedDay?: OutlookDay;
  location: ZonedCoordinates;
  nowMs: number;
}

/** At the default text size. On a narrower screen the caption does not fit beside the ring, and is above it. */
const MIN_SCREEN_WIDTH_FOR_SIDE_CAPTION = 375;

export function ScoreHero({ day, passedDay, location, nowMs }: ScoreHeroProps): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < MIN_SCREEN_WIDTH_FOR_SIDE_CAPTION * fontScale;
  const { caption, headline, summary, verdict } = describeOutlookDay(
    day,
    location,
    useClockFormat(location.timeZone),
    nowMs,
  );
  const skyScore = day.status === 'scored' ? day.skyScore : null;
  const captionText = (
    <Text variant="label" color="onSky" style={isNarrow && styles.topCaption}>
      {attachUnits(caption)}
    </Text>
  );

  return (
    <HeroCard>
      <View style={styles.sky}>
        <OutlookSky day={day} />
        {passedDay && (
          <View style={styles.passedBadge}>
            <Badge label={attachLastWord(describePassedEvent(passedDay))} tone="sky" />
          </View>
        )}
        {isNarrow && captionText}
        <View style={styles.header}>
          <View style={styles.titles}>
            {!isNarrow && captionText}
            <Text role="heading" variant="display" color="onSky">
              {headline}
            </Text>
          </View>
          {skyScore && (
            <View accessible role="img" aria-label={`Score ${skyScore.score} out of 100`}>
              <RingGauge
                fraction={skyScore.score / 100}
                size={84}
                strokeWidth={8}
                color={SCORE_APPEARANCES[skyScore.label].ringColor}
                trackColor={colors.skyTrack}
              >
                <Text variant="display" color="onSky" style={styles.score}>
                  {skyScore.score}
                </Text>
              </RingGauge>
            </View>
          )}
        </View>
        <Text color="onSky">{attachLastWord(attachUnits(summary))}</Text>
        {verdict !== undefined && (
          <Text variant="label" color="onSky">
            {attachLastWord(verdict)}
          </Text>
        )}
      </View>
      {skyScore && <EventConditions weather={skyScore.weather} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  sky: { minHeight: 260, padding: 20, paddingBottom: SCENERY_HEIGHT },
  passedBadge: {
    alignSelf: 'flex-start',
    marginTop: -SPACING.xs,
    marginRight: -SPACING.sm,
    marginBottom: SPACING.sm,
  },
  topCaption: { marginBottom: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: 6 },
  titles: { flex: 1, gap: 2, paddingTop: SPACING.xs },
  score: { fontSize: 28, lineHeight: 36 },
});
