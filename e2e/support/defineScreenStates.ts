import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, openApp, type OpenAppOptions, test } from './app';
import { expectPhoneLayout } from './phone-layout/expectPhoneLayout';
import { saveScreenshots } from './saveScreenshots';

export interface ScreenState extends OpenAppOptions {
  name: string;
  /** Set for a loading state, a banner or a snackbar, which a timeout would end before the last screenshot. */
  isTransient?: boolean;
  /** Brings the opened screen to the state, and waits until it shows. */
  reachState?(page: Page): Promise<unknown>;
}

const SETTLE_DURATION_MS = 500;

/** Drops each timeout of four seconds or more. Runs in the page. */
function dropLongTimeouts() {
  const setBrowserTimeout = window.setTimeout;
  window.setTimeout = (callback, delayMs = 0) => (delayMs < 4000 ? setBrowserTimeout(callback, delayMs) : 0);
}

async function listSeriousViolations(page: Page) {
  // A phone scrolls by touch and by screen reader, so a scroll view needs no keyboard focus.
  const { violations } = await new AxeBuilder({ page }).disableRules('scrollable-region-focusable').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)} ${failureSummary}`),
    );
}

async function expectNoSeriousViolations(page: Page) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DURATION_MS);
    expect(await listSeriousViolations(page)).toEqual([]);
  }
}

/**
 * Declares the states of one feature. In both themes, the `screenshots` project saves each state to
 * build/screenshots/ and the `accessibility` project checks it with axe-core. Both check its layout on a phone.
 */
export function defineScreenStates(featureName: string, states: ScreenState[]) {
  for (const { name, isTransient, reachState, ...openAppOptions } of states) {
    test(`${featureName}/${name}`, async ({ page }, { project }) => {
      if (isTransient) await page.addInitScript(dropLongTimeouts);
      await openApp(page, openAppOptions);
      await reachState?.(page);

      if (project.name === 'screenshots')
        await saveScreenshots(page, `build/screenshots/${featureName}/${name}`);
      else await expectNoSeriousViolations(page);
      await expectPhoneLayout(page);
      await expect(page.locator('main')).not.toContainText(/NaN|undefined|Invalid DateTime/);
    });
  }
}
