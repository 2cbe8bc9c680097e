import { expect, openApp, test } from '../support/app';
import { chooseFromLibrary, getPhotoRoute, importBatch } from '../support/gallery';

test('a captured photo is saved with the light it was taken in', async ({ page }) => {
  await openApp(page, { route: '/gallery', now: '2027-10-12T17:45:00Z' });

  await page.getByRole('button', { name: 'Add a photo' }).click();
  await page.getByRole('button', { name: /^Camera/ }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Use photo' }).click();
  await page.getByLabel('Title').fill('From the wall');
  await page.getByRole('button', { name: /^Location/ }).click();
  await page.getByRole('button', { name: /^Saved spot/ }).click();
  await page.getByRole('radio', { name: /Miradouro da Graça/ }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'From the wall Sunset · 12 Oct' }).click();

  await expect(page.getByText(/1\d min before sunset/)).toBeVisible();
  await expect(page.getByText('Miradouro da Graça')).toBeVisible();
});

test('40 imported photos appear in the gallery', async ({ page }) => {
  await openApp(page, { route: '/gallery', scenario: 'empty' });

  await importBatch(page, '40 sample photos');

  await expect(page.getByText('40 photos imported')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText('40 skies, all on this phone')).toBeVisible();
});

test('a file from disk is still displayed after a restart', async ({ page }) => {
  await openApp(page, { scenario: null });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('tab', { name: 'Gallery' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await chooseFromLibrary(page, 'Files on this computer');
  await (await fileChooser).setFiles('assets/icon.png');
  await page.getByLabel('Title').fill('The app icon');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText('Photo saved').waitFor();

  await openApp(page, { route: '/gallery', scenario: null });

  await expect(page.getByTestId('photo-tile').locator('img')).toHaveJSProperty('naturalWidth', 512);
});

test('a pinch enlarges the photo', async ({ page }) => {
  await openApp(page, { route: getPhotoRoute(0) });
  const image = page.getByTestId('zoomed-photo');
  const { width: initialWidth } = await image.boundingBox();
  const session = await page.context().newCDPSession(page);

  for (const [index, spread] of [30, 50, 70, 100, 130, 160].entries()) {
    const touchPoints = [195 - spread, 195 + spread].map((x, id) => ({ id, x, y: 260 }));
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeVisible();
  expect((await image.boundingBox()).width).toBeGreaterThan(initialWidth * 1.5);
});
