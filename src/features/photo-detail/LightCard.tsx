import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { SkyScene } from '@/components/sky/SkyScene';
import { StatTile } from '@/components/StatTile';
import { Text } from '@/components/Text';
import { WrapRow } from '@/components/WrapRow';
import { formatAltitude, formatBearing } from '@/domain/location/bearing';
import { formatTimeAtOffset } from '@/domain/photos/captureTime';
import { type Photo, PHOTO_KIND_LABELS } from '@/domain/photos/photo';
import type { PhotoLocation } from '@/domain/photos/photoLocation';
import { LIGHT_PHASE_LABELS } from '@/domain/solar';
import { useAppStore } from '@/state/AppContext';
import { RADII, SPACING } from '@/theme';

import { usePhotoLight } from './usePhotoLight';

export function LightCard({ photo, location }: { photo: Photo; location: PhotoLocation }): ReactElement {
  const uses24HourClock = useAppStore('device', (state) => state.uses24HourClock);
  const { phase, summary, altitudeDeg, azimuthDeg, nearestEvent } = usePhotoLight(photo, location);

  return (
    <Card title="The light">
      <View accessible style={styles.sky}>
        <SkyScene
          sunAltitudeDeg={altitudeDeg}
          sunX={0.86}
          sunRadius={14}
          ridgeHeight={30}
          textExtent={0.62}
        />
        <Text variant="title" color="onSky">
          {LIGHT_PHASE_LABELS[phase]}
        </Text>
        <Text color="onSky">{summary}</Text>
      </View>
      <WrapRow>
        <StatTile label="Sun altitude" value={formatAltitude(altitudeDeg)} />
        <StatTile label="Direction" value={formatBearing(azimuthDeg)} />
        {nearestEvent && (
          <StatTile
            label={PHOTO_KIND_LABELS[nearestEvent.kind]}
            value={formatTimeAtOffset(nearestEvent.timestampMs, photo.utcOffsetMinutes, uses24HourClock)}
          />
        )}
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  sky: {
    padding: SPACING.lg,
    paddingRight: 64,
    paddingBottom: 60,
    borderRadius: RADII.tile,
    overflow: 'hidden',
  },
});
