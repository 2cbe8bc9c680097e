import { colord } from 'colord';

import { isSunUp } from '@/domain/horizon/isSunUp';
import type { MapCone, MapLine } from '@/domain/map/mapOverlays';
import type { Settings } from '@/domain/settings/settings';
import type { SunPosition } from '@/domain/solar';

import { LIGHT_PHASE_COLORS, SUN_COLORS } from './lightColors';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';
import type { ColorScheme } from './ThemeProvider';

export interface BaseMapColors {
  land: string;
  road: string;
  park: string;
  water: string;
}

export const BASE_MAP_COLORS: Record<ColorScheme, BaseMapColors> = {
  light: { land: '#EFE9DF', road: '#FFFFFF', park: '#D7E6C9', water: '#BFD9EE' },
  dark: { land: '#1D2238', road: '#2C3252', park: '#1B2F35', water: '#101A38' },
};

/** The same on every map, and on the compass. */
export const MARKER_COLORS = {
  outline: '#FFFFFF',
  viewpoint: LIGHT_PHASE_COLORS.blue,
  sun: DARK_PALETTE.skyAccent,
  sunBelowHorizon: LIGHT_PHASE_COLORS.nautical,
};

export interface LineStyle {
  color: string;
  width: number;
  /** Lengths of a dash and a gap, in points. */
  dashPattern?: number[];
}

const CONE_FILL_OPACITY = 0.36;

/** Satellite imagery is dark in both themes. */
export function getOverlayPalette(layer: Settings['mapLayer'], colorScheme: ColorScheme): Palette {
  return layer === 'standard' && colorScheme === 'light' ? LIGHT_PALETTE : DARK_PALETTE;
}

export function getSunMarkerColor(sunPosition: SunPosition): string {
  return isSunUp(sunPosition) ? MARKER_COLORS.sun : MARKER_COLORS.sunBelowHorizon;
}

export function getConeColors(kind: MapCone['kind']): { fill: string; stroke: string } {
  return { fill: colord(SUN_COLORS[kind]).alpha(CONE_FILL_OPACITY).toRgbString(), stroke: SUN_COLORS[kind] };
}

export function getLineStyle(kind: MapLine['kind'], palette: Palette): LineStyle {
  switch (kind) {
    case 'sun-path':
      return { color: palette.primary, width: 2.5 };
    case 'sun-direction':
      return { color: palette.text, width: 1.5, dashPattern: [2, 4] };
    case 'target':
      return { color: palette.blue, width: 2.5 };
  }
}
