import type { Page } from '@playwright/test';

import { expect, openApp, test } from '../support/app';

const ANIMATION_DURATION_MS = 1000;

async function openSpotForm(page: Page) {
  await openApp(page, { route: '/horizon', scenario: 'empty' });
  await page.getByRole('button', { name: 'Save spot' }).click();
  await page.getByLabel('Note (optional)').click();
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

test('keeps an edited sheet open after a tap on its backdrop and Keep editing', async ({ page }) => {
  await openSpotForm(page);
  await page.getByLabel('Note (optional)').fill('Park by the church');

  await page.mouse.click(10, 10);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Note (optional)')).toBeInViewport();
  await expect(page.getByLabel('Note (optional)')).toHaveValue('Park by the church');
});

test('keeps the focused field visible when a full-height sheet shrinks, as above a keyboard', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 440 });
  await openSpotForm(page);

  await page.setViewportSize({ width: 320, height: 315 });

  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await expect(page.getByLabel('Note (optional)')).toBeInViewport({ ratio: 1 });
});

test('keeps the caret and every keystroke in the filter field of the spot picker', async ({ page }) => {
  await openApp(page, { route: '/settings/widget', scenario: 'medium-journal' });
  await page.getByRole('button', { name: /Last-used location/ }).click();
  await page.getByLabel('Filter spots').click();

  await page.keyboard.type('Roca');
  await page.keyboard.press('Home');
  await page.keyboard.type('Cabo da ');

  await expect(page.getByLabel('Filter spots')).toHaveValue('Cabo da Roca');
});
