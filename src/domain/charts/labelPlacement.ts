import minBy from 'lodash/minBy';
import range from 'lodash/range';

import { clampNumber } from '../math/interpolation';
import {
  type Box,
  createCenteredBox,
  type HorizontalSpan,
  type Point,
  type Size,
  type VerticalSpan,
} from './geometry';
import { estimateLabelSize } from './labelSize';

export interface LabelRequest<Kind> {
  kind: Kind;
  text: string;
  /** Defaults to the size of `text`. */
  size?: Size;
  /** The area within which the label can move. */
  region: Box;
  /** Preferred x positions of the label's centre, best first. */
  anchorXs: readonly number[];
  /** Preferred y position of the label's centre. It is tried even where `region` is thinner than the label. */
  anchorY: number;
}

export interface PlacedLabel<Kind> {
  kind: Kind;
  text: string;
  box: Box;
}

const HORIZONTAL_CLEARANCE = 5;
/** More than half the width of the widest curve stroke. */
const CURVE_VERTICAL_CLEARANCE = 3;
const ROW_STEP = 4;

function listSegmentBoxes(curve: readonly Point[]): Box[] {
  return curve.map((end, index) => {
    const start = curve[index - 1] ?? end;
    return {
      left: start.x,
      right: end.x,
      top: Math.min(start.y, end.y) - CURVE_VERTICAL_CLEARANCE,
      bottom: Math.max(start.y, end.y) + CURVE_VERTICAL_CLEARANCE,
    };
  });
}

/** Returns the parts of `bounds` in which `row` is clear of all `obstacles`. */
function listFreeSpans(
  bounds: HorizontalSpan,
  row: VerticalSpan,
  obstacles: readonly Box[],
): HorizontalSpan[] {
  const rowObstacles = obstacles
    .filter((obstacle) => obstacle.top < row.bottom && obstacle.bottom > row.top)
    .sort((first, second) => first.left - second.left);

  const freeSpans: HorizontalSpan[] = [];
  let left = bounds.left;
  for (const obstacle of rowObstacles) {
    const right = Math.min(bounds.right, obstacle.left - HORIZONTAL_CLEARANCE);
    if (right > left) freeSpans.push({ left, right });
    left = Math.max(left, obstacle.right + HORIZONTAL_CLEARANCE);
  }
  if (bounds.right > left) freeSpans.push({ left, right: bounds.right });
  return freeSpans;
}

function findLabelBox<Kind>(request: LabelRequest<Kind>, obstacles: readonly Box[]): Box | null {
  const { text, size = estimateLabelSize(text), region, anchorXs, anchorY } = request;
  const halfWidth = size.width / 2;
  const halfHeight = size.height / 2;
  const rowYs = [anchorY, ...range(region.top + halfHeight, region.bottom - halfHeight, ROW_STEP)];

  const candidates = rowYs.flatMap((y) => {
    const row = { top: y - halfHeight, bottom: y + halfHeight };
    const spans = listFreeSpans(region, row, obstacles).filter(
      ({ left, right }) => right - left >= size.width,
    );
    return anchorXs.flatMap((anchorX) =>
      spans.map(({ left, right }) => {
        const x = clampNumber(anchorX, left + halfWidth, right - halfWidth);
        return { x, y, distance: Math.hypot(x - anchorX, y - anchorY) };
      }),
    );
  });
  const center = minBy(candidates, 'distance');
  return center ? createCenteredBox(center, size) : null;
}

/**
 * Puts each label as near to one of its anchors as it can be without touching `curve`, `fixedObstacles` or an
 * earlier label. A label with no free position in its region is omitted.
 */
export function placeLabels<Kind>(
  requests: readonly LabelRequest<Kind>[],
  curve: readonly Point[],
  fixedObstacles: readonly Box[],
): PlacedLabel<Kind>[] {
  const obstacles = [...listSegmentBoxes(curve), ...fixedObstacles];
  const labels: PlacedLabel<Kind>[] = [];
  for (const request of requests) {
    const box = findLabelBox(request, obstacles);
    if (!box) continue;
    labels.push({ kind: request.kind, text: request.text, box });
    obstacles.push(box);
  }
  return labels;
}
