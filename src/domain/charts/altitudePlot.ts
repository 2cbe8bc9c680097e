import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { clampNumber } from '../math/interpolation';
import type { RidgeAngles } from '../ridge/directSun';
import { findHidingRidgeDeg } from '../ridge/ridgeShade';
import {
  type AltitudeSample,
  type Coordinates,
  LIGHT_PHASE_BANDS,
  LIGHT_PHASES,
  sampleSunAltitudes,
  type TimeInterval,
} from '../solar';
import { createAltitudeAxis } from './altitudeAxis';
import { type AltitudeLabelKind, type PhaseBand, placeAltitudeLabels } from './altitudeLabels';
import { getCurveStepMs, getTimeFraction, type Plot, type Size } from './geometry';
import type { PlacedLabel } from './labelPlacement';
import { listRidgeShapes, type RidgeShape } from './ridgeShapes';
import type { ValueAxis } from './valueAxis';

export interface AltitudePlot extends Plot {
  axis: ValueAxis;
  bands: PhaseBand[];
  ridges: RidgeShape[];
  labels: PlacedLabel<AltitudeLabelKind>[];
}

interface TerrainSample extends AltitudeSample {
  hidingRidgeDeg: number | null;
}

function addHidingRidges(
  samples: readonly AltitudeSample[],
  ridgeAngles: RidgeAngles | null,
): TerrainSample[] {
  return samples.map((sample, index) => {
    const previous = samples[index - 1] ?? sample;
    const next = samples[index + 1] ?? sample;
    const direction = next.altitudeDeg > previous.altitudeDeg ? 'rising' : 'setting';
    return { ...sample, hidingRidgeDeg: findHidingRidgeDeg(ridgeAngles, sample.altitudeDeg, direction) };
  });
}

function listVisibleBands(axis: ValueAxis, height: number): PhaseBand[] {
  const getClampedY = (altitudeDeg: number): number => clampNumber(axis.getY(altitudeDeg), 0, height);
  // The outer bands also fill the axis padding, which can extend beyond ±90°.
  return LIGHT_PHASES.map((phase) => ({
    phase,
    top: phase === 'day' ? 0 : getClampedY(LIGHT_PHASE_BANDS[phase].upperDeg),
    bottom: phase === 'night' ? height : getClampedY(LIGHT_PHASE_BANDS[phase].lowerDeg),
  })).filter(({ top, bottom }) => bottom > top);
}

/** Returns the geometry of everything that the altitude chart draws inside its axes. */
export function layOutAltitudePlot(
  coordinates: Coordinates,
  interval: TimeInterval,
  size: Size,
  ridgeAngles: RidgeAngles | null,
): AltitudePlot {
  const samples = addHidingRidges(
    sampleSunAltitudes(coordinates, interval, getCurveStepMs(interval)),
    ridgeAngles,
  );
  const ridgesDeg = uniq(compact(samples.map((sample) => sample.hidingRidgeDeg)));
  const axis = createAltitudeAxis(
    [...samples.map((sample) => sample.altitudeDeg), ...ridgesDeg],
    size.height,
  );

  const curve = samples.map(({ timestampMs, altitudeDeg, hidingRidgeDeg }) => ({
    x: getTimeFraction(interval, timestampMs) * size.width,
    y: axis.getY(altitudeDeg),
    hidingRidgeDeg,
  }));
  const plot = { ...size, curve };
  const bands = listVisibleBands(axis, size.height);
  const ridges = ridgesDeg.flatMap((ridgeDeg) => listRidgeShapes(curve, ridgeDeg, axis));
  return { ...plot, axis, bands, ridges, labels: placeAltitudeLabels(plot, axis, bands, ridges) };
}
