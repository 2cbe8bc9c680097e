import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ActiveLocation } from '@/domain/location/location';
import { parseCameraParams } from '@/domain/map/cameraParams';
import { createThemedStyles, SCREEN_MARGIN, SPACING } from '@/theme';

import { DateBar } from '../date-selection/DateBar';
import { SunTimesRequest } from '../date-selection/SunTimesRequest';
import { PinHint } from './PinHint';
import { SunMap } from './SunMap';
import { TargetRow } from './TargetRow';
import { TimeSlider } from './TimeSlider';
import { useFollowingCamera } from './useFollowingCamera';
import { isMapVisible, useMapStatus } from './useMapStatus';

export function FullScreenMap({ location }: { location: ActiveLocation }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [camera, setCamera] = useFollowingCamera(location, parseCameraParams(useLocalSearchParams()));
  const { status, markLoaded } = useMapStatus(location);

  return (
    <>
      <SunTimesRequest location={location} />
      <View style={styles.dateBar}>
        <DateBar timeZone={location.timeZone} />
      </View>
      <SunMap
        location={location}
        camera={camera}
        status={status}
        onCameraChange={setCamera}
        onLoad={markLoaded}
      />
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <TargetRow location={location} />
        <TimeSlider location={location} />
        {isMapVisible(status) && <PinHint />}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dateBar: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  footer: { backgroundColor: colors.surface },
}));
