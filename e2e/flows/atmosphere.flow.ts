import type { Page } from '@playwright/test';

import { expect, openApp, test } from '../support/app';

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: null });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('tab', { name: 'Atmosphere' }).click();
  await expect(page.getByRole('img', { name: 'Score 76 out of 100' })).toBeVisible();
});

async function resumeAppAt(page: Page, isoInstant: string) {
  await page.evaluate(() => window.standIns.device.setForeground(false));
  await page.evaluate((instant) => window.standIns.clock.setNow(instant), isoInstant);
  await page.evaluate(() => window.standIns.device.setForeground(true));
}

test('a sunrise: a new user finds the best morning of the week and its golden hour', async ({ page }) => {
  await page.getByRole('radio', { name: 'Sunrise' }).click();
  await expect(page.getByText(/^Today’s sunrise has passed/)).toBeVisible();
  await expect(page.getByText('Tomorrow’s sunrise · 07:43')).toBeVisible();

  await page.getByRole('button', { name: /Vivid 80/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Fri 15 Oct' });
  await expect(sheet.getByText('Friday’s sunrise · 07:45')).toBeVisible();
  await expect(sheet.getByText('30% · catches the first colour')).toBeVisible();
  await sheet.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('tab', { name: 'Golden Hour' }).click();
  for (let dayCount = 0; dayCount < 3; dayCount++)
    await page.getByRole('button', { name: 'Next day' }).click();
  await page.getByRole('radio', { name: 'Morning' }).click();
  // The expected times are from astronomy-engine.
  await expect(
    page
      .getByText(/07:29\s?–\s?08:21/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});

test('no signal: scores last for 48 hours and return with the connection', async ({ page }) => {
  await page.evaluate(() => (window.standIns.network.isOnline = false));

  await resumeAppAt(page, '2027-10-13T16:00:00+01:00');
  await expect(page.getByText(/^Last updated yesterday 18:1\d$/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Score 80 out of 100' })).toBeVisible();

  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByText('Couldn’t reach the weather service')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Score 80 out of 100' })).toBeVisible();

  await resumeAppAt(page, '2027-10-15T16:00:00+01:00');
  await expect(page.getByText('Forecast unavailable offline')).toBeVisible();

  await page.evaluate(() => (window.standIns.network.isOnline = true));
  // The app retries every 30 s.
  await expect(page.getByText('Tonight’s sunset · 18:59')).toBeVisible({ timeout: 60_000 });
});
