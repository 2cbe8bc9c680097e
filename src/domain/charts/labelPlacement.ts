import minBy from 'lodash/minBy';
import range from 'lodash/range';

import { clampNumber } from '../math/interpolation';
import {
  type Box,
  createCenteredBox,
  type HorizontalSpan,
  listSegmentBoxes,
  type Point,
  type Size,
  type VerticalSpan,
} from './geometry';
import { estimateLabelSize } from './labelSize';

export interface LabelRequest<Kind> {
  kind: Kind;
  text: string;
  /** Replaces `text` where that has no free position. */
  shortText?: string;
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
const VERTICAL_CLEARANCE = 3;
const ROW_STEP = 4;
/** A label moves this far from one anchor before it prefers the next. */
const LATER_ANCHOR_COST = 8;

function addVerticalClearance(box: Box): Box {
  return { ...box, top: box.top - VERTICAL_CLEARANCE, bottom: box.bottom + VERTICAL_CLEARANCE };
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

function placeLabel<Kind>(request: LabelRequest<Kind>, obstacles: readonly Box[]): PlacedLabel<Kind> | null {
  const { kind, text, shortText, size = estimateLabelSize(text), region, anchorXs, anchorY } = request;
  const halfWidth = size.width / 2;
  const halfHeight = size.height / 2;
  const rowYs = [anchorY, ...range(region.top + halfHeight, region.bottom - halfHeight, ROW_STEP)];

  const candidates = rowYs.flatMap((y) => {
    const row = { top: y - halfHeight, bottom: y + halfHeight };
    const spans = listFreeSpans(region, row, obstacles).filter(
      ({ left, right }) => right - left >= size.width,
    );
    return anchorXs.flatMap((anchorX, anchorIndex) =>
      spans.map(({ left, right }) => {
        const x = clampNumber(anchorX, left + halfWidth, right - halfWidth);
        return { x, y, cost: Math.hypot(x - anchorX, y - anchorY) + anchorIndex * LATER_ANCHOR_COST };
      }),
    );
  });
  const center = minBy(candidates, 'cost');
  if (center) return { kind, text, box: createCenteredBox(center, size) };
  return shortText ? placeLabel({ ...request, text: shortText, shortText: undefined }, obstacles) : null;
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
  const obstacles = [...listSegmentBoxes(curve).map(addVerticalClearance), ...fixedObstacles];
  const labels: PlacedLabel<Kind>[] = [];
  for (const request of requests) {
    const label = placeLabel(request, obstacles);
    if (!label) continue;
    labels.push(label);
    obstacles.push(addVerticalClearance(label.box));
  }
  return labels;
}
