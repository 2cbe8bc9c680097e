import { expect, openApp, test } from '../support/app';
import { scaleText } from '../support/scaleText';

test.use({ viewport: { width: 320, height: 568 } });

test('the header shows an 18-character name in full at 320 pt with large text', async ({ page }) => {
  await openApp(page);
  const title = page.getByRole('button', { name: /Change location/ }).getByText('Miradouro da Graça');
  await expect(page.getByRole('button', { name: 'Search a place' })).toBeHidden();

  await scaleText(page, 1.3);

  expect(await title.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
});
