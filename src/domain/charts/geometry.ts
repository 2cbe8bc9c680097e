import type { TimeInterval } from '../time/interval';

/** Chart geometry is in points, measured from the top left corner of the plot. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface HorizontalSpan {
  left: number;
  right: number;
}

export interface VerticalSpan {
  top: number;
  bottom: number;
}

export type Box = HorizontalSpan & VerticalSpan;

/** The area inside a chart's axes. `curve` runs from its left edge to its right edge. */
export interface Plot extends Size {
  curve: Point[];
}

export function getBoxCenter(box: Box): Point {
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

export function createCenteredBox(center: Point, size: Size): Box {
  return {
    left: center.x - size.width / 2,
    right: center.x + size.width / 2,
    top: center.y - size.height / 2,
    bottom: center.y + size.height / 2,
  };
}

/** Returns the bounding box of each segment of `polyline`, which must run from left to right. */
export function listSegmentBoxes(polyline: readonly Point[]): Box[] {
  return polyline.map((end, index) => {
    const start = polyline[index - 1] ?? end;
    return { left: start.x, right: end.x, top: Math.min(start.y, end.y), bottom: Math.max(start.y, end.y) };
  });
}

/** Returns the corner on `side` of `plot` that is farther from the curve. */
export function getFreeCorner({ curve, height }: Plot, side: keyof HorizontalSpan): keyof VerticalSpan {
  const curveEnd = curve.at(side === 'left' ? 0 : -1);
  return curveEnd && curveEnd.y < height / 2 ? 'bottom' : 'top';
}

/** Returns 0 at the start of `interval` and 1 at its end, without clamping. */
export function getTimeFraction(interval: TimeInterval, timestampMs: number): number {
  return (timestampMs - interval.startMs) / (interval.endMs - interval.startMs);
}

/** A power of two: the division is then exact, so the last sample falls on the end of the interval. */
const CURVE_SEGMENT_COUNT = 256;

export function getCurveStepMs(interval: TimeInterval): number {
  return (interval.endMs - interval.startMs) / CURVE_SEGMENT_COUNT;
}

/** Returns the horizontal extent of each run of consecutive `points` that satisfy `isIncluded`. */
export function listPointRuns<Item extends Point>(
  points: readonly Item[],
  isIncluded: (point: Item) => boolean,
): HorizontalSpan[] {
  const runs: HorizontalSpan[] = [];
  let currentRun: HorizontalSpan | null = null;
  for (const point of points) {
    if (!isIncluded(point)) {
      currentRun = null;
    } else if (currentRun) {
      currentRun.right = point.x;
    } else {
      currentRun = { left: point.x, right: point.x };
      runs.push(currentRun);
    }
  }
  return runs;
}
