import type { Page } from '@playwright/test';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { expect, openApp, test } from '../support/app';
import { scaleText } from '../support/scaleText';

// axe-core cannot measure text over a gradient, so this test reads the rendered pixels.

extend([a11yPlugin]);

/** In Lisbon on 21 June the sun falls from 74° into blue hour over these times. */
const ISO_TIMES = [
  '13:30',
  '18:30',
  '19:10',
  '19:35',
  '19:50',
  '20:05',
  '20:20',
  '20:40',
  '21:00',
  '21:15',
  '21:35',
];

/** Returns the colours of `pngBase64` within the bounds of each text over the sky. Runs in the page. */
async function listColorsBehindText(pngBase64: string) {
  const image = new Image();
  image.src = `data:image/png;base64,${pngBase64}`;
  await image.decode();
  const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);

  const colors = new Set<string>();
  for (const text of document.querySelector('[data-testid$=-sky]').parentElement.querySelectorAll('[dir]')) {
    const range = document.createRange();
    range.selectNodeContents(text);
    const { x, y, width, height } = range.getBoundingClientRect();
    // A countdown has no descenders.
    const unusedHeight = text.role === 'timer' ? 0.3 * parseFloat(getComputedStyle(text).fontSize) : 0;
    const { data } = context.getImageData(x, y, width, height - unusedHeight);
    for (let offset = 0; offset < data.length; offset += 4)
      colors.add(`rgb(${data.subarray(offset, offset + 3)})`);
  }
  return [...colors];
}

async function measureLowestContrast(page: Page, isoInstant: string) {
  await page.evaluate((now) => {
    window.standIns.device.setForeground(false);
    window.standIns.clock.setNow(now);
  }, isoInstant);
  await page.evaluate(() => window.standIns.device.setForeground(true));

  const png = await page.screenshot({
    clip: { x: 0, y: 0, width: page.viewportSize().width, height: 480 },
    style: '* { color: transparent !important }',
  });
  const colors = await page.evaluate(listColorsBehindText, png.toString('base64'));
  return Math.min(...colors.map((color) => colord(color).contrast('#FFFFFF')));
}

for (const [route, width, textScale] of [
  ['/golden-hour', 390, 1],
  ['/golden-hour', 320, 1.3],
  ['/horizon', 390, 1],
  ['/horizon', 320, 1.3],
  ['/atmosphere', 390, 1],
  ['/atmosphere', 320, 1.3],
]) {
  test(`the hero of ${route} keeps 4.5:1 over the sky and sun at ${width} pt`, async ({ page }) => {
    await page.setViewportSize({ width, height: 844 });
    await openApp(page, { route, scenario: 'long-text', now: '2027-06-21T13:00:00+01:00' });
    await expect(page.getByTestId(/-sky$/)).toBeVisible();
    await scaleText(page, textScale);

    for (const isoTime of ISO_TIMES) {
      const contrast = await measureLowestContrast(page, `2027-06-21T${isoTime}:00+01:00`);
      expect.soft(contrast, `contrast at ${isoTime}`).toBeGreaterThanOrEqual(4.5);
    }
  });
}
