import type { AltitudeLabelKind } from '@/domain/charts/altitudeLabels';
import type { LightSource } from '@/domain/light-intensity/lightEstimate';
import type { LightPhase } from '@/domain/solar';

import { LIGHT_PHASE_COLORS } from './lightColors';
import type { ColorName } from './palettes';

/** The fill of each band of the altitude chart, which is the same in both themes. */
export const BAND_GRADIENTS: Record<LightPhase, { top: string; bottom: string }> = {
  day: { top: '#74B2EA', bottom: '#B5DAF6' },
  golden: { top: '#FFD488', bottom: '#FF9548' },
  blue: { top: LIGHT_PHASE_COLORS.blue, bottom: LIGHT_PHASE_COLORS.blue },
  nautical: { top: LIGHT_PHASE_COLORS.nautical, bottom: LIGHT_PHASE_COLORS.nautical },
  astronomical: { top: LIGHT_PHASE_COLORS.astronomical, bottom: LIGHT_PHASE_COLORS.astronomical },
  night: { top: LIGHT_PHASE_COLORS.night, bottom: '#0E1130' },
};

const ON_GOLDEN = '#3A1D02';

export const ALTITUDE_LABEL_COLORS: Record<AltitudeLabelKind, string> = {
  day: '#10304F',
  golden: ON_GOLDEN,
  blue: '#0A0F30',
  nautical: '#FFFFFF',
  astronomical: '#FFFFFF',
  night: '#C9CDF0',
  horizon: ON_GOLDEN,
  civil: ON_GOLDEN,
  ridge: '#241B4A',
};

export const CHART_COLORS = {
  curve: '#FFFFFF',
  curveOutline: 'rgba(22, 26, 61, 0.45)',
  horizonLine: 'rgba(58, 29, 2, 0.6)',
  ridge: '#33265F',
  cursorLine: 'rgba(255, 255, 255, 0.65)',
  markerOutline: '#191436',
  markerHalo: 'rgba(255, 217, 160, 0.45)',
};

export const LIGHT_SOURCE_COLOR_NAMES: Record<LightSource, ColorName> = {
  sunlight: 'primary',
  twilight: 'blue',
  night: 'textSecondary',
};
