import range from 'lodash/range';

import { SUN_COLORS } from '@/theme/lightColors';
import { SKIES, SKY_STOP_OFFSETS, type SkyColors } from '@/theme/skyColors';

/** The content of a sample photo. */
export interface SampleScene {
  skyColors: SkyColors;
  /** The sun's horizontal position, 0–1; null when it is below the horizon. */
  sunX: number | null;
  /** One colour draws the sea. Three draw ridges, farthest first. */
  terrainColors: readonly [string] | readonly [string, string, string];
  isLandscape?: boolean;
}

export const SAMPLE_SCENES = {
  river: { skyColors: ['#5A2A4F', '#B5483F', '#F08A3C', '#FFD27D'], sunX: 0.35, terrainColors: ['#5A2A4F'] },
  fog: {
    skyColors: ['#33508F', '#8580B8', '#EBAAA4', '#FFE0A6'],
    sunX: 0.45,
    terrainColors: ['#A5829F', '#585073', '#191436'],
  },
  dusk: { skyColors: SKIES.blue, sunX: null, terrainColors: ['#2E459C', '#222A68', '#191436'] },
  cape: { skyColors: SKIES.sunset, sunX: 0.58, terrainColors: ['#231F5C'], isLandscape: true },
} satisfies Record<string, SampleScene>;

const HEIGHT_PX = 1000;
const HORIZON_Y = 540;
const RIDGE_CRESTS = [
  'M0 525C60 495 130 560 220 545S340 500 400 515',
  'M0 585C70 540 130 560 210 570S330 585 400 620',
  'M0 635C80 610 150 640 240 650S350 665 400 655',
];
/** Left edge and width as shares of the image width, and top edge in pixels. */
const CLOUDS = [
  { x: 0.47, y: 270, width: 0.3 },
  { x: 0.03, y: 325, width: 0.14 },
  { x: 0.74, y: 368, width: 0.22 },
  { x: 0.07, y: 390, width: 0.26 },
];

function drawBar(x: number, y: number, width: number, height: number, opacity: number): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${height / 2}" fill="${SUN_COLORS.glow}" opacity="${opacity}"/>`;
}

function drawSun(centerX: number): string {
  return `<circle cx="${centerX}" cy="500" r="320" fill="url(#glow)"/><circle cx="${centerX}" cy="500" r="58" fill="${SUN_COLORS.disc}"/>`;
}

function drawSea(color: string, sunCenterX: number): string {
  const reflections = range(6).map((index) => {
    const width = 230 - index * 30;
    return drawBar(sunCenterX - width / 2, HORIZON_Y + 20 + index * 37, width, 10, 0.85 - index * 0.13);
  });
  return `<rect y="${HORIZON_Y}" width="100%" height="100%" fill="${color}"/>${reflections.join('')}`;
}

function drawRidges(colors: readonly string[], widthPx: number): string {
  const ridges = RIDGE_CRESTS.map(
    (crest, index) => `<path d="${crest}V${HEIGHT_PX}H0Z" fill="${colors[index]}"/>`,
  );
  return `<g transform="scale(${widthPx / 400} 1)">${ridges.join('')}</g>`;
}

/** Returns `scene` as an SVG document. */
export function drawSampleScene({ skyColors, sunX, terrainColors, isLandscape }: SampleScene): string {
  const widthPx = isLandscape ? 1500 : 750;
  const sunCenterX = (sunX ?? 0.5) * widthPx;
  const skyStops = SKY_STOP_OFFSETS.map(
    (offset, index) => `<stop offset="${offset}" stop-color="${skyColors[index]}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${HEIGHT_PX}">
    <linearGradient id="sky" x2="0" y2="${HORIZON_Y / HEIGHT_PX}">${skyStops.join('')}</linearGradient>
    <radialGradient id="glow">
      <stop stop-color="${SUN_COLORS.glow}" stop-opacity="0.45"/>
      <stop offset="1" stop-color="${SUN_COLORS.glow}" stop-opacity="0"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    ${sunX === null ? '' : drawSun(sunCenterX)}
    ${CLOUDS.map(({ x, y, width }) => drawBar(x * widthPx, y, width * widthPx, 30, 0.32)).join('')}
    ${terrainColors.length === 1 ? drawSea(terrainColors[0], sunCenterX) : drawRidges(terrainColors, widthPx)}
  </svg>`;
}
