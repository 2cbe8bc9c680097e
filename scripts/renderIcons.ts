import { chromium } from '@playwright/test';

import { SUN_COLORS } from '../src/theme/lightColors';
import { SKIES, SKY_STOP_OFFSETS } from '../src/theme/skyColors';
import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';

// The artwork has its horizon at y = 58 of a 100-unit square, and extends beyond it for the adaptive icon's bleed.
const SUN_PATH = 'M25 58a25 25 0 0 1 50 0z';
const REFLECTION_PATH = 'M21 67h58M30 77h40M40 87h20';
const [SEA_COLOR, , , REFLECTION_COLOR] = SKIES.sunset;

const SKY_STOPS = SKY_STOP_OFFSETS.map(
  (offset, index) => `<stop offset="${offset}" stop-color="${SKIES.sunset[index]}"/>`,
);

const SCENE = `
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y1="-6" y2="58">${SKY_STOPS.join('')}</linearGradient>
  <radialGradient id="glow">
    <stop offset="0.4" stop-color="${REFLECTION_COLOR}" stop-opacity="0.75"/>
    <stop offset="1" stop-color="${REFLECTION_COLOR}" stop-opacity="0"/>
  </radialGradient>
  <rect x="-50" y="-50" width="200" height="200" fill="url(#sky)"/>
  <circle cx="50" cy="58" r="46" fill="url(#glow)"/>
  <path d="${SUN_PATH}" fill="${SUN_COLORS.disc}"/>
  <rect x="-50" y="58" width="200" height="100" fill="${SEA_COLOR}"/>
  <path d="${REFLECTION_PATH}" stroke="${REFLECTION_COLOR}" stroke-width="4" stroke-linecap="round"/>`;

const ROUNDED_SCENE = `<clipPath id="corners"><rect width="100" height="100" rx="23"/></clipPath><g clip-path="url(#corners)">${SCENE}</g>`;

const GLYPH = `
  <g transform="translate(0 -11)">
    <path d="${SUN_PATH}" fill="white"/>
    <path d="${REFLECTION_PATH}" stroke="white" stroke-width="5" stroke-linecap="round"/>
  </g>`;

/** `margin` is in artwork units. Android masks adaptive and splash icons to their central two thirds. */
const ICONS = [
  { fileName: 'icon.png', size: 1024, margin: 0, artwork: SCENE },
  { fileName: 'adaptive-icon.png', size: 1024, margin: 27, artwork: SCENE },
  { fileName: 'adaptive-icon-monochrome.png', size: 1024, margin: 20, artwork: GLYPH },
  { fileName: 'splash-icon.png', size: 512, margin: 16, artwork: ROUNDED_SCENE },
  { fileName: 'notification-icon.png', size: 96, margin: -15, artwork: GLYPH },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  for (const { fileName, size, margin, artwork } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
    await page.setContent(`<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${artwork}</svg>`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
