import { expect, openApp, test } from '../support/app';

test('a new user plans tonight’s shoot from onboarding to the forecast', async ({ page }) => {
  await openApp(page, { scenario: null });
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('heading', { name: 'Sunset in' })).toBeVisible();
  await expect(page.getByText('19:03 · Good 76')).toBeVisible();
  await expect(page.getByText('Turn 29° right to face the sunset')).toBeVisible();

  await page.evaluate(() => window.standIns.heading.emitHeading(261));
  await expect(page.getByText('You’re facing the sunset')).toBeVisible();

  await page.getByRole('button', { name: 'Save spot' }).click();
  await page.getByLabel('Name', { exact: true }).fill('West wall');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Edit spot' })).toBeVisible();

  await page.getByRole('tab', { name: 'Golden Hour' }).click();
  await expect(page.getByText('at 18:27 · lasts 52 min')).toBeVisible();

  await page.getByRole('tab', { name: 'Atmosphere' }).click();
  await expect(page.getByRole('button', { name: 'West wall, Saved spot' })).toBeVisible();
  await expect(page.getByText('Tonight’s sunset · 19:03')).toBeVisible();
  await expect(page.getByLabel('Score 76 out of 100', { exact: true })).toBeVisible();
});
