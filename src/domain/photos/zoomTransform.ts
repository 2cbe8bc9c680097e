import type { Point, Size } from '../charts/geometry';

/** Scales about the centre of the frame, then translates by `x` and `y` points. */
export interface ZoomTransform {
  scale: number;
  x: number;
  y: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;

/** Multiplies the scale by `factor`, and keeps the image fixed at `focus`, which is measured from the frame's corner. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focus: Point,
  frame: Size,
): ZoomTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, transform.scale * factor));
  const appliedFactor = scale / transform.scale;
  const focusX = focus.x - frame.width / 2;
  const focusY = focus.y - frame.height / 2;
  return {
    scale,
    x: focusX + (transform.x - focusX) * appliedFactor,
    y: focusY + (transform.y - focusY) * appliedFactor,
  };
}

/** Limits the translation to the overflow of an image of `aspectRatio` that fits `frame` at scale 1. */
export function clampTransform(
  { scale, x, y }: ZoomTransform,
  frame: Size,
  aspectRatio: number,
): ZoomTransform {
  'worklet';
  const imageWidth = Math.min(frame.width, frame.height * aspectRatio) * scale;
  const maxX = Math.max(0, (imageWidth - frame.width) / 2);
  const maxY = Math.max(0, (imageWidth / aspectRatio - frame.height) / 2);
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
}
