import type { Page } from '@playwright/test';

import { getSamplePhotoId } from '../../dev/sample-data/photos/demoPhotos';
import type { LibraryFile } from '../../dev/sample-data/photos/libraryFiles';

export const EMPTY_GALLERY = { route: '/gallery', scenario: 'empty' } as const;

export function getPhotoRoute(photoIndex: number) {
  return `/photos/${getSamplePhotoId(photoIndex)}`;
}

/** Opens the library from the empty gallery, and takes the stand-in picker's choice with `choiceLabel`. */
export async function chooseFromLibrary(page: Page, choiceLabel: string) {
  await page.getByRole('button', { name: 'Library' }).click();
  await page.getByRole('button', { name: choiceLabel }).click();
}

/** Like `chooseFromLibrary`, for `libraryFiles` that the stand-in picker does not offer. */
export async function pickLibraryFiles(page: Page, libraryFiles: LibraryFile[]) {
  await page.evaluate((files) => {
    window.standIns.photoPicker.chooseFiles = async () => files;
  }, libraryFiles);
  await page.getByRole('button', { name: 'Library' }).click();
}

/** Suspends an import or a restore once `photoCount` photos are stored, each with its thumbnail. */
export function suspendAfterPhotos(page: Page, photoCount: number) {
  return page.evaluate((fileCount) => {
    const { files } = window.standIns;
    files.onStoredFileChange = async () =>
      files.listStoredPaths().length > fileCount && new Promise(() => {});
  }, 2 * photoCount);
}

export async function importBatch(page: Page, choiceLabel: string) {
  await chooseFromLibrary(page, choiceLabel);
  await page.getByLabel('Title').fill('October evenings');
  await page.getByRole('button', { name: /^Import \d+ photos/ }).click();
}
