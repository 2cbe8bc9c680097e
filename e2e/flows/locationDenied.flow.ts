import { expect, openApp, test } from '../support/app';

test('a new user denies location access and plans with a searched place', async ({ page }) => {
  await openApp(page, { scenario: null });
  await page.evaluate(() => (window.standIns.location.permission.dialogResult = 'denied'));

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Choose a place', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Search for a place' }).click();
  await page.getByLabel('Place name or coordinates').fill('graca');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: /Miradouro da Graça/ }).click();

  const locationHeader = page.getByRole('button', { name: /Change location/ });
  await expect(locationHeader).toContainText('Miradouro da Graça');
  await expect(page.getByText(/19:03/).first()).toBeVisible();
  expect(await page.evaluate(() => window.standIns.location.permission.dialogCount)).toBe(1);

  await openApp(page, { route: '/golden-hour', scenario: null });
  await expect(locationHeader).toContainText('Miradouro da Graça');
});
