import { expect, openApp, test } from '../support/app';

test('a user zooms and pans the map to a distant spot and taps its marker', async ({ page }) => {
  await openApp(page, { route: '/map' });

  await page.getByTestId('map').hover();
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, 500);
  await page.keyboard.up('Control');
  await page.mouse.down();
  await page.mouse.move(350, 450, { steps: 5 });
  await page.mouse.up();
  const marker = page.getByRole('button', { name: 'Map marker: Cabo da Roca' });
  await expect(marker).toBeInViewport();
  await marker.click();

  await expect(page.getByText('Cabo da Roca')).toBeVisible();
});
