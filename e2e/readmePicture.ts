import { DARK_PALETTE } from '@/theme/palettes';

import { openApp, test } from './support/app';

const SETTLE_DURATION_MS = 1500;

const SCREENS = [
  { route: '/golden-hour', colorScheme: 'dark' },
  { route: '/golden-hour', colorScheme: 'light', topTestId: 'light-intensity-card' },
  { route: '/horizon', colorScheme: 'dark' },
  { route: '/atmosphere', colorScheme: 'light' },
  { route: '/famous-locations', colorScheme: 'dark' },
];

test.use({ viewport: { width: 390, height: 1000 } });

test('renders the picture for the README', async ({ page }) => {
  const imageTags = [];
  for (const { route, colorScheme, topTestId } of SCREENS) {
    await page.emulateMedia({ colorScheme });
    await openApp(page, { route });
    await page.waitForTimeout(SETTLE_DURATION_MS);
    if (topTestId) await page.getByTestId(topTestId).evaluate((element) => element.scrollIntoView());
    const png = await page.screenshot();
    imageTags.push(`<img style="border-radius: 32px" src="data:image/png;base64,${png.toString('base64')}">`);
  }

  const rowStyle = `display: inline-flex; gap: 20px; padding: 20px; background: ${DARK_PALETTE.outline}`;
  await page.goto('about:blank');
  await page.setContent(`<div style="${rowStyle}">${imageTags.join('')}</div>`);
  await page.locator('div').screenshot({ path: 'docs/images/overview.png' });
});
