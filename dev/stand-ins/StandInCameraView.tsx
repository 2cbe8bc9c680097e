import { Image } from 'expo-image';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraHandle, CameraViewProps } from '@/services/camera/CameraViewProps';

import { drawSampleScene, type SampleScene } from '../sample-data/photos/sampleScenes';

export interface SimulatedCamera extends CameraHandle {
  scene: SampleScene;
  /** False makes the view report an error when it mounts. */
  isAvailable: boolean;
  /** Turns the camera on, and returns the function that turns it off. */
  startSession(): () => void;
}

export function StandInCameraView({
  camera,
  ref,
  facing,
  onReady,
  onError,
}: CameraViewProps & { camera: SimulatedCamera }): ReactElement {
  const reportStartResult = useEffectEvent(() => (camera.isAvailable ? onReady() : onError()));
  useImperativeHandle(ref, () => camera);
  useEffect(() => {
    reportStartResult();
    return camera.startSession();
  }, [camera]);

  return (
    <Image
      source={`data:image/svg+xml,${encodeURIComponent(drawSampleScene(camera.scene))}`}
      accessibilityLabel="Sample camera preview"
      style={[StyleSheet.absoluteFill, facing === 'front' && { transform: [{ scaleX: -1 }] }]}
    />
  );
}
