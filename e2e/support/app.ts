import { expect, type Page, test as baseTest } from '@playwright/test';

import { LISBON_EVENING } from '../../dev/sample-data/locations';
import type { LaunchOptions } from '../../dev/scenarios/prepareLaunch';

export { expect };

export interface OpenAppOptions extends Partial<LaunchOptions> {
  route?: string;
}

/** Fails on any console error or uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(String(error.stack)));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    // Without Metro's sockets, a file saved during the run cannot reload the page.
    await page.routeWebSocket(/./, () => {});

    await runTest(page);

    expect(errorMessages).toEqual([]);
  },
});

/** Opens the dev entry point, by default with the `demo` scenario at `LISBON_EVENING`. */
export async function openApp(
  page: Page,
  { route = '/', scenario = 'demo', now = LISBON_EVENING, position }: OpenAppOptions = {},
) {
  const query = new URLSearchParams({
    now,
    ...(scenario && { scenario }),
    ...(position && { lat: String(position.latitude), lon: String(position.longitude) }),
  });
  await page.goto(`${route}?${query}`);
  await page.locator('main button').first().waitFor({ state: 'attached' });
}
