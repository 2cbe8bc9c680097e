import type { Page } from '@playwright/test';

import { estimateLabelSize } from '../../src/domain/charts/labelSize';
import { expect, openApp, test } from '../support/app';

const SWIPE_STEP_COUNT = 12;

test.use({ hasTouch: true });

/** Swipes with one finger from the centre of the altitude chart, and returns the point where the finger lifts. */
async function swipeAltitudeChart(page: Page, deltaX: number, deltaY: number) {
  const { x, y, width, height } = await page.getByTestId('altitude-chart').boundingBox();
  const getPoint = (fraction: number) => ({
    x: x + width / 2 + deltaX * fraction,
    y: y + height / 2 + deltaY * fraction,
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [getPoint(0)] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [getPoint(step / SWIPE_STEP_COUNT)],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  return getPoint(1);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { route: '/golden-hour' });
  await page.getByTestId('altitude-chart').evaluate((chart) => chart.scrollIntoView({ block: 'center' }));
});

test('a horizontal swipe moves the sun marker with the finger', async ({ page }) => {
  const chart = page.getByTestId('altitude-chart');

  const endPoint = await swipeAltitudeChart(page, 72, 4);

  await expect(chart).toHaveAttribute('aria-valuetext', /^Wed 12:1\d, Daylight/);
  const marker = await chart.getByTestId('chart-marker').boundingBox();
  expect(Math.abs(marker.x + marker.width / 2 - endPoint.x)).toBeLessThan(1);
});

test('a vertical swipe on a chart scrolls the screen and leaves the cursor', async ({ page }) => {
  const chart = page.getByTestId('altitude-chart');
  const initialBox = await chart.boundingBox();

  await swipeAltitudeChart(page, 4, -150);

  await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(initialBox.y - 50);
  await expect(chart).toHaveAttribute('aria-valuenow', '0');
});

test('no chart label is wider in the real font than its layout estimate', async ({ page }) => {
  const labels = await page
    .getByTestId(/sun-altitude-card|light-intensity-card/)
    .locator('svg text')
    .evaluateAll((elements: SVGTextElement[]) =>
      elements.map((element) => ({ text: element.textContent, width: element.getComputedTextLength() })),
    );

  expect(labels.length).toBeGreaterThan(20);
  expect(labels.filter(({ text, width }) => width > estimateLabelSize(text).width + 1)).toEqual([]);
});
