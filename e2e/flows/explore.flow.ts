import { expect, openApp, test } from '../support/app';

test('reads an article to its end', async ({ page }) => {
  await openApp(page, { route: '/explore', scenario: 'empty' });
  await page.getByRole('button', { name: /^White nights/ }).click();
  await expect(page.getByRole('heading', { name: /^White nights/ })).toBeVisible();
  await expect(page.getByText('Finished')).toBeHidden();

  await page.getByText('Read next').scrollIntoViewIfNeeded();
  await expect(page.getByText('Finished')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Polar Scholar, 1 of 5' })).toBeVisible();
});

test('saves a famous location and shows it on Horizon', async ({ page }) => {
  await openApp(page, { route: '/explore', scenario: 'empty' });
  await page.getByRole('button', { name: 'See all famous sunsets' }).click();
  await page.getByRole('radio', { name: 'Europe' }).click();
  await page.getByRole('button', { name: /^Matterhorn, Switzerland/ }).click();

  await page.getByRole('button', { name: 'Save spot' }).dblclick();
  await expect(page.getByText('“Matterhorn” is in your spots')).toBeVisible();
  await page.getByRole('button', { name: 'Show on Horizon' }).click();
  await expect(page.getByRole('button', { name: /^Matterhorn, .*Change location/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Explore' }).click();
  await expect(page.getByRole('button', { name: 'Scout, 1 of 5' })).toBeVisible();
});

test('passes a tap through the unlock banner to the header below it', async ({ page }) => {
  await openApp(page, { route: '/explore', scenario: 'near-unlock' });
  const settingsBox = await page.getByRole('button', { name: 'Settings' }).boundingBox();
  await page.getByRole('button', { name: 'Save Oia as a spot' }).click();
  await expect(page.getByText('Achievement unlocked')).toBeVisible();

  // A locator click would wait for the banner to leave.
  await page.mouse.click(settingsBox.x + settingsBox.width / 2, settingsBox.y + settingsBox.height / 2);

  await expect(page).toHaveURL(/\/settings/);
});
