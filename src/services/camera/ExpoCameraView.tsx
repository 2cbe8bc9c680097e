import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraViewProps } from './CameraViewProps';

export function ExpoCameraView({ ref, facing, onReady, onError }: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      // Without `exif`, the file is written without its exposure data.
      const picture = await cameraRef.current?.takePictureAsync({ exif: true });
      if (!picture?.uri) throw new Error(`picture.uri must be a file URI, received ${picture?.uri}`);
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      ratio="4:3"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
