import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { RADII } from '../src/theme/metrics';
import { buildSceneSvg } from '../src/widgets/buildSceneSvg';
import { getWidgetScene, WIDGET_HEIGHT } from '../src/widgets/widgetScene';
import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';

const ASPECT_RATIO = 2;
const GOLDEN_HOUR_ALTITUDE_DEG = 2;
const FONT_PATH = 'node_modules/@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf';

const PAGE = `
  <style>
    @font-face { font-family: Manrope; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}); }
    svg, main { position: fixed; inset: 0; border-radius: ${RADII.card}px; }
    main { display: flex; flex-direction: column; padding: 14px 16px; color: white; font: 14px Manrope; }
    p { flex: 1; margin: 0; font-size: 24px; }
    footer { display: flex; justify-content: space-between; font-size: 12px; }
  </style>
  ${buildSceneSvg(getWidgetScene(GOLDEN_HOUR_ALTITUDE_DEG), { size: 'medium', aspectRatio: ASPECT_RATIO })}
  <main>Golden hour<p>18:27–19:19</p><footer><span>Sunrise 07:42</span><span>Sunset 19:03</span></footer></main>`;

/** Renders the static picture that Android's widget picker shows. */
async function renderWidgetPreview(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const viewport = { width: WIDGET_HEIGHT * ASPECT_RATIO, height: WIDGET_HEIGHT };
  const page = await browser.newPage({ viewport, deviceScaleFactor: 2 });
  await page.setContent(PAGE);
  await page.screenshot({ path: 'assets/widget-preview.png', omitBackground: true });
  await browser.close();
}

void renderWidgetPreview();
