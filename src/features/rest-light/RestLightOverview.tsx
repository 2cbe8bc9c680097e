import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { HeroCard } from '@/components/HeroCard';
import { SkyScene } from '@/components/sky/SkyScene';
import { Text } from '@/components/Text';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { computeSunPosition } from '@/domain/solar';
import { attachLastWord, attachUnits } from '@/domain/text/lineBreaks';
import { MINUTE_MS } from '@/domain/time/units';
import { useNowMs } from '@/state/hooks/useClock';

import { StagePreview } from './StagePreview';
import { useRestLight } from './useRestLight';

/** The current advice below the sky as it is now, then the three stages of the evening. */
export function RestLightOverview({ location }: { location: ZonedCoordinates }): ReactElement {
  const { title, detail, schedule } = useRestLight(location);
  const { altitudeDeg } = computeSunPosition(location, useNowMs(MINUTE_MS));

  return (
    <>
      <HeroCard>
        <View style={styles.sky}>
          <SkyScene sunAltitudeDeg={altitudeDeg} />
        </View>
        <View accessible style={styles.advice}>
          <Text variant="title" color="onSky">
            {attachLastWord(title)}
          </Text>
          <Text color="onSkySecondary">{attachUnits(detail)}</Text>
        </View>
      </HeroCard>
      {schedule && (
        <Card title={`Sunset at ${schedule.nightShiftTime}`}>
          <View style={styles.stages}>
            <StagePreview stage="before-sunset" currentStage={schedule.stage} timeText="Until sunset" />
            <StagePreview
              stage="night-shift"
              currentStage={schedule.stage}
              timeText={schedule.nightShiftTime}
            />
            <StagePreview stage="warmer" currentStage={schedule.stage} timeText={schedule.warmerTime} />
          </View>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sky: { height: 148 },
  advice: { gap: 2, paddingHorizontal: 20, paddingBottom: 20 },
  stages: { flexDirection: 'row' },
});
