import { expect, openApp, test } from '../support/app';

test('turns on a reminder, then starts and stops live tracking', async ({ page }) => {
  // At this width the developer panel shows what the stand-ins have received.
  await page.setViewportSize({ width: 1000, height: 900 });
  await openApp(page, { route: '/golden-hour' });
  const app = page.getByRole('main');
  const panel = page.getByRole('complementary');

  await app.getByRole('button', { name: 'Settings' }).click();
  await app.getByRole('button', { name: /^Notifications/ }).click();
  await app.getByRole('switch', { name: 'Sunset' }).click();
  await expect(app.getByText('Reminder at 18:48 today')).toBeVisible();
  await expect(panel.getByText('7 pending')).toBeVisible();

  await app.getByRole('slider', { name: 'Lead time' }).click();
  await expect(app.getByText('Reminder at 18:33 today')).toBeVisible();

  await panel.getByText('7 pending').click();
  await panel.getByRole('button', { name: 'Tue 12 Oct 18:33' }).click();
  await expect(page).toHaveURL(/\/horizon/);

  await app.getByRole('tab', { name: 'Golden Hour' }).click();
  await app.getByRole('button', { name: 'Start live tracking' }).click();
  await expect(panel.getByText('Miradouro da Graça · golden hour 18:27–19:19')).toBeVisible();

  await app.getByRole('button', { name: 'Stop live tracking' }).click();
  await expect(panel.getByText('No activity')).toBeVisible();
});
