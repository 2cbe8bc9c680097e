import type { Locator } from '@playwright/test';

import { expect, openApp, test } from '../support/app';

test.use({ hasTouch: true });

/** Playwright has no touch drag, so this sends the touch events through the DevTools protocol. */
async function swipeLeft(card: Locator) {
  await card.click({ trial: true });
  const { x, y, width } = await card.boundingBox();
  const session = await card.page().context().newCDPSession(card.page());
  const getTouchPoints = (distance: number) => [{ x: x + width - 30 - distance, y: y + 40 }];

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (let distance = 20; distance <= 200; distance += 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(distance),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a user saves a spot, edits it, swipes it away and restores it', async ({ page }) => {
  const card = page.getByTestId('spot-card');
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await openApp(page, { route: '/horizon', scenario: 'empty' });

  await page.getByRole('button', { name: 'Save spot' }).click();
  await page.getByLabel('Name', { exact: true }).fill('West wall');
  await saveButton.click();
  await page.getByRole('button', { name: 'My spots' }).click();
  await expect(card).toContainText('Sunset 19:03');

  await card.getByText('West wall').click();
  await page.getByLabel('Note (optional)').fill('Arrive early');
  await saveButton.click();
  await expect(card).toContainText('Arrive early');

  await swipeLeft(card);
  await expect(page.getByText('No saved spots yet. Save one from Horizon.')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(card).toContainText(/West wall.*Arrive early.*In use/);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a row that is recycled after a swipe is closed', async ({ page }) => {
  const getCard = (name: string) => page.getByTestId('spot-card').filter({ hasText: name });
  await openApp(page, { route: '/spots', scenario: 'medium-journal' });

  await swipeLeft(getCard('Lisbon viewpoint 1'));
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getCard('Lisbon viewpoint 1')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a swiped row slides back when the deletion fails', async ({ page }) => {
  const card = page.getByTestId('spot-card').first();
  await openApp(page, { route: '/spots', scenario: 'disk-full' });

  await swipeLeft(card);

  await expect(page.getByText(/Couldn’t delete/)).toBeVisible();
  await expect(card).toBeInViewport({ ratio: 1 });
});

test('typing brings the Search button into view after the saved spots were scrolled', async ({ page }) => {
  await openApp(page, { route: '/place-search', scenario: 'medium-journal' });
  await page.getByText('Saved spots').hover();
  await page.mouse.wheel(0, 800);
  await expect(page.getByText('Saved spots')).not.toBeInViewport();

  await page.getByLabel('Place name or coordinates').fill('Atlantis');

  await expect(page.getByRole('button', { name: 'Search', exact: true })).toBeInViewport();
});
