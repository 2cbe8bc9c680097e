import { useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Size } from '@/domain/charts/geometry';
import {
  clampTransform,
  IDENTITY_TRANSFORM,
  scaleTransform,
  type ZoomTransform,
} from '@/domain/photos/zoomTransform';

const TOGGLE_SCALE = 2.5;

interface PhotoZoom {
  transform: SharedValue<ZoomTransform>;
  gesture: ComposedGesture;
  isZoomed: boolean;
  /** Zooms in at `focus`, which defaults to the centre, or back out. */
  toggleZoom(focus?: Point): void;
}

/** Pinch, drag and double-tap zoom for an image of `aspectRatio` that fits `frame`. */
export function usePhotoZoom(frame: Size, aspectRatio: number): PhotoZoom {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const [isZoomed, setIsZoomed] = useState(false);

  function toggleZoom(focus = { x: frame.width / 2, y: frame.height / 2 }): void {
    const target = isZoomed
      ? IDENTITY_TRANSFORM
      : scaleTransform(IDENTITY_TRANSFORM, TOGGLE_SCALE, focus, frame);
    transform.set(withTiming({ ...clampTransform(target, frame, aspectRatio) }));
    setIsZoomed(!isZoomed);
  }

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scaledTransform = scaleTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, frame);
      transform.set(clampTransform(scaledTransform, frame, aspectRatio));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, transform.get().scale > 1));

  // At scale 1 a drag belongs to the scroll view and to the back gesture.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, frame, aspectRatio));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => scheduleOnRN(toggleZoom, { x, y }));

  return { transform, gesture: Gesture.Simultaneous(pinch, pan, doubleTap), isZoomed, toggleZoom };
}
