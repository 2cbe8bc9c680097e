import type { Page } from '@playwright/test';

/** Opens the library from the empty gallery, and takes the stand-in picker's choice with `choiceLabel`. */
export async function chooseFromLibrary(page: Page, choiceLabel: string) {
  await page.getByRole('button', { name: 'Library' }).click();
  await page.getByRole('button', { name: choiceLabel }).click();
}

export async function importBatch(page: Page, choiceLabel: string) {
  await chooseFromLibrary(page, choiceLabel);
  await page.getByLabel('Title').fill('October evenings');
  await page.getByRole('button', { name: /^Import \d+ photos/ }).click();
}
