import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useScreenBottomPadding } from '@/components/useScreenBottomPadding';
import { describePointTarget, isTooClose, TOO_CLOSE_MESSAGE } from '@/domain/alignment/pointTarget';
import { type Coordinates, formatCoordinates } from '@/domain/location/coordinates';
import { createCamera } from '@/domain/map/mapCamera';
import { buildPickerOverlays } from '@/domain/map/targetOverlays';
import { useUnitSystem } from '@/state/hooks/usePreferences';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { MapSurface } from '../map/MapSurface';
import { isMapVisible, useMapStatus } from '../map/useMapStatus';

interface PointMapProps {
  /** Where the map opens, and where its recentre button returns. */
  homeCoordinates: Coordinates;
  viewpoint: Coordinates | null;
  point: Coordinates | null;
  onPointChange(point: Coordinates): void;
  onConfirm(point: Coordinates): void;
  onTypeCoordinates(): void;
}

export function PointMap({
  homeCoordinates,
  viewpoint,
  point,
  onPointChange,
  onConfirm,
  onTypeCoordinates,
}: PointMapProps): ReactElement {
  const paddingBottom = useScreenBottomPadding();
  const unitSystem = useUnitSystem();
  const [camera, setCamera] = useState(createCamera(homeCoordinates));
  const { status, markLoaded } = useMapStatus(homeCoordinates);
  const overlays = useMemo(() => buildPickerOverlays(viewpoint, point), [viewpoint, point]);

  function getCaption(): string {
    if (!isMapVisible(status)) return 'You can type the coordinates instead.';
    if (!point) return 'Tap the map to set the marker.';
    if (isTooClose(viewpoint, point)) return TOO_CLOSE_MESSAGE;
    return viewpoint ? describePointTarget(viewpoint, point, unitSystem) : 'Tap the map to move the marker.';
  }

  return (
    <>
      <MapSurface
        homeCoordinates={homeCoordinates}
        status={status}
        camera={camera}
        overlays={overlays}
        onCameraChange={setCamera}
        onLoad={markLoaded}
        onPress={onPointChange}
        onLongPress={onPointChange}
      />
      <View style={[styles.footer, { paddingBottom }]}>
        <View accessible aria-live="polite" style={styles.readout}>
          <Text variant="heading" align="center" isTabular>
            {point ? formatCoordinates(point) : 'No point chosen yet'}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {getCaption()}
          </Text>
        </View>
        <Button
          label="Use this point"
          isDisabled={!point || isTooClose(viewpoint, point)}
          onPress={() => point && onConfirm(point)}
        />
        <Button
          label="Type coordinates"
          variant={isMapVisible(status) ? 'plain' : 'tonal'}
          onPress={onTypeCoordinates}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  readout: { gap: 2, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
