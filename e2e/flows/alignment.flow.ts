import { expect, openApp, test } from '../support/app';

test('a new user finds when the sun sets along a Manhattan street', async ({ page }) => {
  await openApp(page, {
    scenario: null,
    position: { latitude: 40.75, longitude: -73.98 },
    now: '2027-01-08T17:00:00Z',
  });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Alignment finder' }).click();

  await page.getByLabel('Bearing (°)').fill('299');
  await page.getByRole('button', { name: 'Find dates' }).click();
  await expect(page.getByRole('heading', { name: '23–26 May 2027' })).toBeVisible();
  await expect(page.getByRole('heading', { name: '16–19 Jul 2027' })).toBeVisible();

  await page.getByRole('button', { name: 'Sunday 18 July 2027, closest' }).click();
  await expect(page.getByRole('button', { name: 'Sun 18 Jul 2027. Choose a date' })).toBeInViewport();
  await expect(page.getByTestId('map-target-line')).toBeInViewport();
  await expect(page.getByText('Sun at 20:24')).toBeVisible();
  await expect(page.getByText('The sun is 0.1° left')).toBeVisible();
});

test('a user picks a target on the map and moves the viewpoint with a pin', async ({ page }) => {
  await openApp(page, { route: '/horizon', scenario: 'empty' });
  await page.getByRole('button', { name: 'Alignment finder' }).click();
  await page.getByRole('button', { name: 'Choose the target on the map' }).click();

  const pickerMap = page.getByRole('dialog').getByTestId('map');
  const pickerBox = await pickerMap.boundingBox();
  await pickerMap.click({ position: { x: pickerBox.width / 2 - 100, y: pickerBox.height / 2 } });
  await page.getByRole('button', { name: 'Use this point' }).click();
  await expect(page.getByText(/^Next at (269|270)(\.\d)?° W$/)).toBeVisible();
  await page.getByRole('button', { name: 'closest' }).first().click();

  // From 100 points further south, a target 100 points to the west is to the north-west.
  const map = page.getByTestId('map');
  await expect(map).toBeVisible();
  const { width, height } = await map.boundingBox();
  await map.click({ position: { x: width / 2, y: height / 2 + 100 }, delay: 1000 });
  await expect(page.getByRole('button', { name: 'Dropped pin' })).toBeVisible();
  await expect(page.getByText(/^Target (314|315)(\.\d)?° NW$/)).toBeVisible();
});
