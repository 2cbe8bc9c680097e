import maxBy from 'lodash/maxBy';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { LIGHT_PHASE_LABELS, type LightPhase, THRESHOLDS_DEG } from '../solar';
import {
  type Box,
  getBoxCenter,
  listPointRuns,
  listSegmentBoxes,
  type Plot,
  type VerticalSpan,
} from './geometry';
import { type LabelRequest, type PlacedLabel, placeLabels } from './labelPlacement';
import { estimateLabelSize, LABEL_HEIGHT } from './labelSize';
import type { RidgeShape } from './ridgeShapes';
import type { ValueAxis } from './valueAxis';

export interface PhaseBand extends VerticalSpan {
  phase: LightPhase;
}

/** The box of a `civil` label holds its text and the bracket. */
export type AltitudeLabelKind = LightPhase | 'horizon' | 'civil' | 'ridge';

type Request = LabelRequest<AltitudeLabelKind>;

export const SHORT_PHASE_LABELS: Record<LightPhase, string> = {
  ...LIGHT_PHASE_LABELS,
  nautical: 'Nautical',
  astronomical: 'Astronomical',
};

const ABBREVIATED_PHASE_LABELS: Partial<Record<LightPhase, string>> = {
  day: 'Day',
  golden: 'Golden',
  blue: 'Blue',
  astronomical: 'Astro',
};

const EDGE_MARGIN = 7;
/** A band of this height covers the capital letters of its label. */
const MIN_LABELLED_BAND_HEIGHT = 9;
const NIGHT_LABEL_OFFSET = 16;
const BRACKET_WIDTH = 8;
/** Between the horizon line or a ridge's summit, and the label that names it. */
const LINE_GAP = 2;
const MAX_RIDGE_LABEL_DISTANCE = 85;

function createRowRegion(plot: Plot, { top, bottom }: VerticalSpan): Box {
  return { left: EDGE_MARGIN, right: plot.width - EDGE_MARGIN, top, bottom };
}

/** Returns the centre of each peak and trough of the curve, widest first. Band labels line up on these columns. */
function listColumnXs({ curve, height }: Plot): number[] {
  const runs = [
    ...listPointRuns(curve, ({ y }) => y < height / 2),
    ...listPointRuns(curve, ({ y }) => y >= height / 2),
  ];
  return sortBy(runs, ({ left, right }) => left - right).map(({ left, right }) => (left + right) / 2);
}

function hasRoomForLabel(plot: Plot, { top, bottom }: PhaseBand): boolean {
  const isAtEdge = top === 0 || bottom === plot.height;
  return bottom - top >= (isAtEdge ? LABEL_HEIGHT + LINE_GAP : MIN_LABELLED_BAND_HEIGHT);
}

/** Golden hour is labelled above the horizon line, and night near its top, where the curve's trough is widest. */
function getBandAnchorY({ phase, top, bottom }: PhaseBand, horizonY: number): number {
  if (phase === 'golden') return (top + horizonY) / 2;
  const centerY = (top + bottom) / 2;
  return phase === 'night' ? Math.min(centerY, top + NIGHT_LABEL_OFFSET) : centerY;
}

function listBandRequests(
  plot: Plot,
  bands: readonly PhaseBand[],
  horizonY: number,
  anchorXs: number[],
): Request[] {
  return bands
    .filter((band) => hasRoomForLabel(plot, band))
    .map((band) => ({
      kind: band.phase,
      text: SHORT_PHASE_LABELS[band.phase],
      shortText: ABBREVIATED_PHASE_LABELS[band.phase],
      region: createRowRegion(plot, band),
      anchorXs,
      anchorY: getBandAnchorY(band, horizonY),
    }));
}

function createHorizonRequest(plot: Plot, horizonY: number): Request {
  const bottom = horizonY - LINE_GAP;
  const region = createRowRegion(plot, { top: bottom - LABEL_HEIGHT, bottom });
  return {
    kind: 'horizon',
    text: 'Horizon',
    region,
    anchorXs: [plot.width, 0],
    anchorY: getBoxCenter(region).y,
  };
}

function createCivilRequest(plot: Plot, horizonY: number, civilY: number): Request {
  const text = 'Civil';
  const region = createRowRegion(plot, { top: horizonY + LINE_GAP, bottom: civilY });
  return {
    kind: 'civil',
    text,
    size: { width: estimateLabelSize(text).width + BRACKET_WIDTH, height: region.bottom - region.top },
    region,
    anchorXs: [plot.width, 0],
    anchorY: getBoxCenter(region).y,
  };
}

function createRidgeRequest(plot: Plot, { ridgeDeg, summit }: RidgeShape): Request {
  const angleText = `${round(ridgeDeg, 1)}°`;
  return {
    kind: 'ridge',
    text: `Ridge ${angleText}`,
    shortText: angleText,
    region: {
      left: Math.max(EDGE_MARGIN, summit.x - MAX_RIDGE_LABEL_DISTANCE),
      right: Math.min(plot.width - EDGE_MARGIN, summit.x + MAX_RIDGE_LABEL_DISTANCE),
      top: Math.max(LINE_GAP, summit.y - 3 * LABEL_HEIGHT),
      bottom: summit.y + LABEL_HEIGHT,
    },
    anchorXs: [summit.x],
    anchorY: summit.y - LINE_GAP - LABEL_HEIGHT / 2,
  };
}

/** Lays the labels out around each candidate column, and returns the layout with the most labels on its column. */
export function placeAltitudeLabels(
  plot: Plot,
  axis: ValueAxis,
  bands: readonly PhaseBand[],
  ridges: readonly RidgeShape[],
): PlacedLabel<AltitudeLabelKind>[] {
  const horizonY = axis.getY(THRESHOLDS_DEG.horizon);
  const horizonLine = { left: 0, right: plot.width, top: horizonY, bottom: horizonY };
  const ridgeBoxes = ridges
    .flatMap(({ outline }) => listSegmentBoxes(outline))
    .map((box) => ({ ...box, bottom: horizonY }));
  // The labels with the least freedom to move come first.
  const annotationRequests = [
    createHorizonRequest(plot, horizonY),
    ...ridges.map((ridge) => createRidgeRequest(plot, ridge)),
    createCivilRequest(plot, horizonY, axis.getY(THRESHOLDS_DEG.civil)),
  ];

  const columnXs = listColumnXs(plot);
  const layouts = columnXs.map((columnX) => {
    const bandRequests = listBandRequests(plot, bands, horizonY, uniq([columnX, ...columnXs]));
    const labels = placeLabels([...annotationRequests, ...bandRequests], plot.curve, [
      horizonLine,
      ...ridgeBoxes,
    ]);
    const alignedLabels = labels.filter(({ box }) => Math.abs(getBoxCenter(box).x - columnX) < 1);
    return { labels, alignedCount: alignedLabels.length };
  });
  return maxBy(layouts, 'alignedCount')?.labels ?? [];
}
