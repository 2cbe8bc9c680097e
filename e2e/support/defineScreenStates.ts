import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, openApp, type OpenAppOptions, test } from './app';
import { prepareScreenshot } from './prepareScreenshot';

export interface ScreenState extends OpenAppOptions {
  name: string;
  /** Brings the opened screen to the state, and waits until it shows. */
  reachState?(page: Page): Promise<unknown>;
}

const WIDTHS = (process.env.SCREEN_WIDTHS ?? '390').split(',').map(Number);
const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);
const SETTLE_DURATION_MS = 500;

async function listSeriousViolations(page: Page) {
  // A phone scrolls by touch and by screen reader, so a scroll view needs no keyboard focus.
  const { violations } = await new AxeBuilder({ page }).disableRules('scrollable-region-focusable').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)} ${failureSummary}`),
    );
}

/**
 * Declares the states of one feature. In both themes, the `screenshots` project saves each state to
 * build/screenshots/ and the `accessibility` project checks it with axe-core.
 */
export function defineScreenStates(featureName: string, states: ScreenState[]) {
  for (const { name, reachState, ...openAppOptions } of states) {
    for (const width of WIDTHS) {
      test(`${featureName}/${name} at ${width} pt`, async ({ page }, { project }) => {
        const isScreenshotRun = project.name === 'screenshots';
        await page.setViewportSize({ width, height: width <= 320 ? 568 : 844 });
        await openApp(page, openAppOptions);
        await reachState?.(page);
        await page.waitForTimeout(SETTLE_DURATION_MS);
        if (isScreenshotRun) await prepareScreenshot(page, TEXT_SCALE);

        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(SETTLE_DURATION_MS);
          const variant = `${width}${TEXT_SCALE === 1 ? '' : '-large-text'}-${colorScheme}`;
          if (isScreenshotRun)
            await page.screenshot({ path: `build/screenshots/${featureName}/${name}-${variant}.png` });
          else expect(await listSeriousViolations(page)).toEqual([]);
        }
        await expect(page.locator('main')).not.toContainText(/NaN|undefined|Invalid DateTime/);
      });
    }
  }
}
