import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { RingGauge } from '@/components/RingGauge';
import { Text } from '@/components/Text';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { describeOutlookDay, describePassedEvent } from '@/domain/scoring/describeOutlookDay';
import type { OutlookDay } from '@/domain/scoring/outlook';
import { attachUnits } from '@/domain/text/attachUnits';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { createThemedStyles, RADII, SPACING, useTheme } from '@/theme';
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

export function ScoreHero({ day, passedDay, location, nowMs }: ScoreHeroProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { caption, headline, summary, verdict } = describeOutlookDay(
    day,
    location,
    useClockFormat(location.timeZone),
    nowMs,
  );
  const skyScore = day.status === 'scored' ? day.skyScore : null;

  return (
    <View style={styles.hero}>
      <View style={styles.sky}>
        <OutlookSky day={day} />
        {passedDay && (
          <View style={styles.passedBadge}>
            <Badge label={describePassedEvent(passedDay)} tone="sky" />
          </View>
        )}
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text variant="label" color="onSky">
              {attachUnits(caption)}
            </Text>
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
        <Text color="onSky">{attachUnits(summary)}</Text>
        {verdict !== undefined && (
          <Text variant="label" color="onSky">
            {verdict}
          </Text>
        )}
      </View>
      {skyScore && <EventConditions weather={skyScore.weather} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { borderRadius: RADII.hero, overflow: 'hidden', backgroundColor: colors.ground },
  sky: { minHeight: 260, padding: 20, paddingBottom: SCENERY_HEIGHT },
  passedBadge: { alignSelf: 'flex-start', marginTop: -SPACING.xs, marginBottom: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm, marginBottom: 6 },
  titles: { flex: 1, gap: 2, paddingTop: SPACING.xs },
  score: { fontSize: 28, lineHeight: 36 },
}));
