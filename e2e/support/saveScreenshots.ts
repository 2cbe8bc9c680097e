import type { Page } from '@playwright/test';

import { expectPhoneLayout } from './phone-layout/expectPhoneLayout';
import { scaleText } from './scaleText';

/** The journal and the stand-in responses arrive after the first frame, and can change the screen's height. */
const LOAD_DURATION_MS = 800;
const SETTLE_DURATION_MS = 400;
const MAX_SCREENSHOT_HEIGHT = 5000;

/** The large-text variant is last, because its scaling stays in the page. */
const VARIANTS = [
  { name: '390', width: 390, height: 844, textScale: 1 },
  { name: '430', width: 430, height: 932, textScale: 1 },
  { name: '320', width: 320, height: 568, textScale: 1 },
  { name: '320-large-text', width: 320, height: 568, textScale: 1.3 },
];
const SELECTED_VARIANTS = VARIANTS.filter(
  ({ name }) => process.env.SCREEN_VARIANTS?.split(',').includes(name) ?? true,
);

/** Returns the height that the visible scroll view hides, or 0 behind a dialog. Runs in the page. */
function measureOverflowHeight() {
  if (document.querySelector('[role=dialog], [role=alertdialog]')) return 0;
  const scrollViews = [...document.querySelectorAll('main div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

/** Saves the screen in each variant and theme, at its full scroll height unless it is a very long list. */
export async function saveScreenshots(page: Page, pathPrefix: string) {
  await page.waitForTimeout(LOAD_DURATION_MS);
  for (const { name, width, height, textScale } of SELECTED_VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(SETTLE_DURATION_MS);
    if (textScale !== 1) {
      await scaleText(page, textScale);
      await page.waitForTimeout(SETTLE_DURATION_MS);
    }
    await expectPhoneLayout(page);
    const fullHeight = height + (await page.evaluate(measureOverflowHeight));
    if (fullHeight <= MAX_SCREENSHOT_HEIGHT) await page.setViewportSize({ width, height: fullHeight });

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({ path: `${pathPrefix}-${name}-${colorScheme}.png` });
    }
  }
}
