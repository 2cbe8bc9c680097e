import { router } from 'expo-router';
import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import type { ActiveLocation } from '@/domain/location/location';
import { toCameraParams } from '@/domain/map/cameraParams';
import { useAppStore } from '@/state/AppContext';

import { PinHint } from '../map/PinHint';
import { SunMap } from '../map/SunMap';
import { TargetRow } from '../map/TargetRow';
import { TimeSlider } from '../map/TimeSlider';
import { useFollowingCamera } from '../map/useFollowingCamera';
import { isMapVisible, useMapStatus } from '../map/useMapStatus';
import { CARD_VIEWPORT } from '../map/useViewportSize';
import { ScrollLockContext } from './ScrollLockContext';

export function MapCard({ location }: { location: ActiveLocation }): ReactElement {
  const lockScrolling = useContext(ScrollLockContext);
  const [camera, setCamera] = useFollowingCamera(location);
  const { status, markLoaded } = useMapStatus(location);
  const hasNoSpots = useAppStore(
    'spots',
    ({ spots, loadStatus }) => loadStatus === 'ready' && spots.length === 0,
  );

  return (
    <Card style={styles.card}>
      <View style={isMapVisible(status) && styles.map}>
        <SunMap
          location={location}
          camera={camera}
          status={status}
          onCameraChange={setCamera}
          onLoad={markLoaded}
          onTouchStart={lockScrolling}
        >
          <IconButton
            icon="expand-outline"
            label="Open the map full screen"
            onPress={() => router.navigate({ pathname: '/map', params: toCameraParams(camera) })}
          />
        </SunMap>
      </View>
      <TargetRow location={location} />
      <TimeSlider location={location} />
      {hasNoSpots && isMapVisible(status) && <PinHint />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { width: '100%', aspectRatio: CARD_VIEWPORT.width / CARD_VIEWPORT.height },
});
