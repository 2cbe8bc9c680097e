import { SUN_COLORS } from './lightColors';
import { DARK_PALETTE } from './palettes';
import { blendColors, SKIES, type SkyColors } from './skyColors';

export const ARTWORK_SKIES = {
  ...SKIES,
  alpenglow: ['#27408B', '#6C80C8', '#F0AEC0', '#A9A6DC'],
  amber: ['#8A3B2E', '#D46F2E', '#F7AE45', '#FFE29A'],
  crimson: ['#2E1240', '#8C1F4F', '#E5433F', '#FFA544'],
  ember: ['#5A2A52', '#AE4643', '#F08A3C', '#FFD683'],
  lagoon: ['#123F5E', '#2F7785', '#E3AE80', '#FFD98E'],
  pastel: ['#35508F', '#8779B8', '#EBA5A6', '#FFE1A8'],
  rose: ['#3D2B6B', '#9A4C8C', '#F2879A', '#FFD0B0'],
  storm: ['#1C2238', '#424A6B', '#A37C72', '#FFC878'],
} as const satisfies Record<string, SkyColors>;

export type ArtworkSky = keyof typeof ARTWORK_SKIES;

/** Colours that are the same under every sky. */
const FIXED_COLORS = {
  sun: SUN_COLORS.disc,
  glow: SUN_COLORS.glow,
  lamp: DARK_PALETTE.skyAccent,
  white: DARK_PALETTE.onSky,
  ochre: '#FB9A4B',
  vermilion: '#D9482B',
  rust: '#8A2F2E',
  cobalt: '#2F5BD0',
  aurora: '#5FE0B0',
};

type SkyStopName = 'zenith' | 'upperSky' | 'lowerSky' | 'horizon';
/** Terrain, from the farthest and palest to the nearest and darkest. */
type DistanceName = 'haze' | 'far' | 'middle' | 'near' | 'ground';

export type ArtworkColor =
  keyof typeof FIXED_COLORS | SkyStopName | DistanceName | 'litWhite' | 'shadedWhite';

/** Derives the colours of a scene from its sky, so that any drawing suits any sky. */
export function getArtworkColors(sky: ArtworkSky): Record<ArtworkColor, string> {
  const [zenith, upperSky, lowerSky, horizon] = ARTWORK_SKIES[sky];
  const ground = blendColors(DARK_PALETTE.ground, zenith, 0.12);
  return {
    ...FIXED_COLORS,
    zenith,
    upperSky,
    lowerSky,
    horizon,
    haze: blendColors(upperSky, lowerSky, 0.62),
    far: blendColors(blendColors(upperSky, lowerSky, 0.25), ground, 0.14),
    middle: blendColors(upperSky, ground, 0.42),
    near: blendColors(upperSky, ground, 0.74),
    ground,
    litWhite: blendColors(SUN_COLORS.disc, lowerSky, 0.25),
    shadedWhite: blendColors(DARK_PALETTE.onSky, upperSky, 0.6),
  };
}
