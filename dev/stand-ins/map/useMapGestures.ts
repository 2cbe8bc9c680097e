import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { Point, Size } from '@/domain/charts/geometry';
import type { Coordinates } from '@/domain/location/coordinates';
import { type MapCamera, MAX_ZOOM, MIN_ZOOM } from '@/domain/map/mapCamera';
import { clampNumber } from '@/domain/math/interpolation';
import type { MapViewProps } from '@/services/map/MapViewProps';

import { unprojectFromScreen } from './unprojectFromScreen';

interface MapGestures {
  /** Follows a gesture in progress. As on a phone, the app hears of the camera only when the gesture ends. */
  visibleCamera: MapCamera;
  gesture: ComposedGesture;
}

const WHEEL_DELTA_PER_ZOOM_LEVEL = 100;

export function useMapGestures(
  { camera, onCameraChange, onPress, onLongPress }: MapViewProps,
  { width, height }: Size,
  viewRef: RefObject<unknown>,
): MapGestures {
  const [gestureCamera, setGestureCamera] = useState<MapCamera | null>(null);

  function locateTouch({ x, y }: Point): Coordinates {
    return unprojectFromScreen(camera, { x: x - width / 2, y: y - height / 2 });
  }

  function getPannedCamera(drag: { translationX: number; translationY: number }): MapCamera {
    return {
      ...camera,
      center: unprojectFromScreen(camera, { x: -drag.translationX, y: -drag.translationY }),
    };
  }

  function getZoomedCamera(zoomChange: number): MapCamera {
    return { ...camera, zoom: clampNumber(camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM) };
  }

  function finishGesture(restingCamera: MapCamera): void {
    setGestureCamera(null);
    onCameraChange(restingCamera);
  }

  // A trackpad pinch also arrives as Ctrl + scroll. Plain scrolling is left to the page.
  const handleWheel = useEffectEvent((event: WheelEvent) => {
    if (!event.ctrlKey && !event.metaKey) return;
    event.preventDefault();
    onCameraChange(getZoomedCamera(-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL));
  });

  useEffect(() => {
    const view = viewRef.current;
    // Jest has no DOM.
    if (typeof HTMLElement === 'undefined' || !(view instanceof HTMLElement)) return undefined;
    view.addEventListener('wheel', handleWheel, { passive: false });
    return () => view.removeEventListener('wheel', handleWheel);
  }, [viewRef]);

  return {
    visibleCamera: gestureCamera ?? camera,
    gesture: Gesture.Race(
      Gesture.Pinch()
        .runOnJS(true)
        .onUpdate(({ scale }) => setGestureCamera(getZoomedCamera(Math.log2(scale))))
        .onEnd(({ scale }) => finishGesture(getZoomedCamera(Math.log2(scale)))),
      Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .onUpdate((drag) => setGestureCamera(getPannedCamera(drag)))
        .onEnd((drag) => finishGesture(getPannedCamera(drag))),
      Gesture.LongPress()
        .runOnJS(true)
        .onStart((touch) => onLongPress?.(locateTouch(touch))),
      Gesture.Tap()
        .runOnJS(true)
        .onStart((touch) => onPress?.(locateTouch(touch))),
    ),
  };
}
