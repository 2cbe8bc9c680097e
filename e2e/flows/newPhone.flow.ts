import { expect, openApp, test } from '../support/app';

test('a journal moves to a new phone through a backup', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Backup and restore' }).click();
  await page.getByRole('button', { name: 'Back up to a folder' }).click();
  await expect(page.getByText('Backup saved')).toBeVisible();
  const driveFiles = await page.evaluate(() => [...window.standIns.directoryPicker.bytesByPath]);

  await openApp(page, { scenario: null });
  await page.evaluate((files) => {
    window.standIns.directoryPicker.bytesByPath = new Map(files);
  }, driveFiles);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Backup and restore' }).click();
  await page.getByRole('button', { name: 'Choose a backup' }).click();
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByText('Added 4 photos and 3 spots.')).toBeVisible();

  await openApp(page, { scenario: null, route: '/gallery' });
  await expect(page.getByText('Tagus on fire')).toBeVisible();
});

test('a refused backup scrolls its message into view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { route: '/settings/backup' });

  await page.getByRole('button', { name: 'Choose a backup' }).click();

  await expect(page.getByText('No backup in this folder')).toBeInViewport();
});
