import sortBy from 'lodash/sortBy';

import { LIGHT_PHASE_LABELS, type LightPhase, THRESHOLDS_DEG } from '../solar';
import { type Box, getBoxCenter, listPointRuns, type Plot, type VerticalSpan } from './geometry';
import { type LabelRequest, type PlacedLabel, placeLabels } from './labelPlacement';
import { estimateLabelSize, LABEL_HEIGHT } from './labelSize';
import type { RidgeShape } from './ridgeShapes';
import type { ValueAxis } from './valueAxis';

export interface PhaseBand extends VerticalSpan {
  phase: LightPhase;
}

/** The box of a `civil` label holds its text and, at the right, the bracket. */
export type AltitudeLabelKind = LightPhase | 'horizon' | 'civil' | 'ridge';

type Request = LabelRequest<AltitudeLabelKind>;

export const SHORT_PHASE_LABELS: Record<LightPhase, string> = {
  ...LIGHT_PHASE_LABELS,
  nautical: 'Nautical',
  astronomical: 'Astronomical',
};

const EDGE_MARGIN = 7;
/** A band of this height covers the capital letters of its label. */
const MIN_LABELLED_BAND_HEIGHT = 9;
const BRACKET_WIDTH = 8;
/** Between the horizon line or a ridge's crest, and the label that names it. */
const LINE_GAP = 2;
const MAX_RIDGE_LABEL_DISTANCE = 70;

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

function listBandRequests(plot: Plot, bands: readonly PhaseBand[], horizonY: number): Request[] {
  const anchorXs = listColumnXs(plot);
  return bands
    .filter((band) => hasRoomForLabel(plot, band))
    .map((band) => ({
      kind: band.phase,
      text: SHORT_PHASE_LABELS[band.phase],
      region: createRowRegion(plot, band),
      anchorXs,
      anchorY: (band.top + (band.phase === 'golden' ? horizonY : band.bottom)) / 2,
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

function createRidgeRequest(plot: Plot, { ridgeDeg, crest, box }: RidgeShape): Request {
  return {
    kind: 'ridge',
    text: `Ridge ${Math.round(ridgeDeg * 10) / 10}°`,
    region: {
      left: Math.max(EDGE_MARGIN, crest.left - MAX_RIDGE_LABEL_DISTANCE),
      right: Math.min(plot.width - EDGE_MARGIN, crest.right + MAX_RIDGE_LABEL_DISTANCE),
      top: Math.max(LINE_GAP, box.top - 3 * LABEL_HEIGHT),
      bottom: box.top,
    },
    anchorXs: [getBoxCenter(box).x],
    anchorY: box.top - LINE_GAP - LABEL_HEIGHT / 2,
  };
}

export function placeAltitudeLabels(
  plot: Plot,
  axis: ValueAxis,
  bands: readonly PhaseBand[],
  ridges: readonly RidgeShape[],
): PlacedLabel<AltitudeLabelKind>[] {
  const horizonY = axis.getY(THRESHOLDS_DEG.horizon);
  const horizonLine = { left: 0, right: plot.width, top: horizonY, bottom: horizonY };
  const requests = [
    ...ridges.map((ridge) => createRidgeRequest(plot, ridge)),
    ...listBandRequests(plot, bands, horizonY),
    createCivilRequest(plot, horizonY, axis.getY(THRESHOLDS_DEG.civil)),
    createHorizonRequest(plot, horizonY),
  ];
  return placeLabels(requests, plot.curve, [horizonLine, ...ridges.map((ridge) => ridge.box)]);
}
