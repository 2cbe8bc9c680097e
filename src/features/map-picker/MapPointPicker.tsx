import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { Coordinates } from '@/domain/location/coordinates';
import { useDependencies } from '@/state/AppContext';

import { PointForm } from './PointForm';
import { PointMap } from './PointMap';

interface MapPointPickerProps {
  title: string;
  /** The marker's first position. */
  initialCoordinates: Coordinates | null;
  /** Where the point is seen from. The map draws the line of sight, and opens here if there is no marker yet. */
  viewpoint?: Coordinates | null;
  onConfirm(coordinates: Coordinates): void;
  /** Called for the back button, for Android back and after `onConfirm`. The parent then unmounts the picker. */
  onClose(): void;
}

/** Covers the screen that mounts it as its last child. Without a map, or a position to open it at, it takes typed coordinates. */
export function MapPointPicker({
  title,
  initialCoordinates,
  viewpoint = null,
  onConfirm,
  onClose,
}: MapPointPickerProps): ReactElement {
  const { MapView } = useDependencies();
  const [point, setPoint] = useState(initialCoordinates);
  const [isTyping, setIsTyping] = useState(false);
  const homeCoordinates = point ?? viewpoint;

  function goBack(): void {
    if (isTyping) setIsTyping(false);
    else onClose();
  }

  const handleBackPress = useEffectEvent(() => {
    goBack();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => backSubscription.remove();
  }, []);

  function confirmPoint({ latitude, longitude }: Coordinates): void {
    onConfirm({ latitude, longitude });
    onClose();
  }

  function showOnMap(typedPoint: Coordinates): void {
    setPoint(typedPoint);
    setIsTyping(false);
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={goBack}
      style={StyleSheet.absoluteFill}
    >
      <Screen>
        <StackHeader title={title} onBack={goBack} />
        {isTyping || !MapView || !homeCoordinates ? (
          <PointForm
            initialPoint={point}
            viewpoint={viewpoint}
            onConfirm={confirmPoint}
            onShowOnMap={showOnMap}
          />
        ) : (
          <PointMap
            homeCoordinates={homeCoordinates}
            viewpoint={viewpoint}
            point={point}
            onPointChange={setPoint}
            onConfirm={confirmPoint}
            onTypeCoordinates={() => setIsTyping(true)}
          />
        )}
      </Screen>
    </View>
  );
}
