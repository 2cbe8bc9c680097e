import { THRESHOLDS_DEG } from './thresholds';

export type LightPhase = 'day' | 'golden' | 'blue' | 'nautical' | 'astronomical' | 'night';

/** The altitude range [lowerDeg, upperDeg) of a light phase. */
export interface AltitudeBand {
  lowerDeg: number;
  upperDeg: number;
}

/** Brightest first. */
export const LIGHT_PHASES: readonly LightPhase[] = [
  'day',
  'golden',
  'blue',
  'nautical',
  'astronomical',
  'night',
];

export const LIGHT_PHASE_BANDS: Record<LightPhase, AltitudeBand> = {
  day: { lowerDeg: THRESHOLDS_DEG.goldenUpper, upperDeg: 90 },
  golden: { lowerDeg: THRESHOLDS_DEG.goldenLower, upperDeg: THRESHOLDS_DEG.goldenUpper },
  blue: { lowerDeg: THRESHOLDS_DEG.civil, upperDeg: THRESHOLDS_DEG.goldenLower },
  nautical: { lowerDeg: THRESHOLDS_DEG.nautical, upperDeg: THRESHOLDS_DEG.civil },
  astronomical: { lowerDeg: THRESHOLDS_DEG.astronomical, upperDeg: THRESHOLDS_DEG.nautical },
  night: { lowerDeg: -90, upperDeg: THRESHOLDS_DEG.astronomical },
};

export const LIGHT_PHASE_LABELS: Record<LightPhase, string> = {
  day: 'Daylight',
  golden: 'Golden hour',
  blue: 'Blue hour',
  nautical: 'Nautical twilight',
  astronomical: 'Astronomical twilight',
  night: 'Night',
};

export function getLightPhase(altitudeDeg: number): LightPhase {
  return LIGHT_PHASES.find((phase) => altitudeDeg >= LIGHT_PHASE_BANDS[phase].lowerDeg) ?? 'night';
}
