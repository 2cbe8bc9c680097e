import { createLibraryPhotos } from '../../dev/sample-data/photos/libraryFiles';
import { defineScreenStates } from '../support/defineScreenStates';
import {
  chooseFromLibrary,
  EMPTY_GALLERY,
  importBatch,
  pickLibraryFiles,
  suspendAfterPhotos,
} from '../support/gallery';

defineScreenStates('gallery', [
  {
    name: 'import',
    ...EMPTY_GALLERY,
    async reachState(page) {
      await chooseFromLibrary(page, '40 sample photos');
      await page.getByLabel('Title').waitFor();
    },
  },
  {
    name: 'import-progress',
    isTransient: true,
    ...EMPTY_GALLERY,
    async reachState(page) {
      await suspendAfterPhotos(page, 14);
      await importBatch(page, '40 sample photos');
      await page.getByText('Importing 15 of 40').waitFor();
    },
  },
  {
    name: 'import-failures',
    isTransient: true,
    ...EMPTY_GALLERY,
    async reachState(page) {
      await importBatch(page, 'Samples and a text file');
      await page.getByText('3 of 4 imported').waitFor();
    },
  },
  {
    name: 'import-limit',
    ...EMPTY_GALLERY,
    async reachState(page) {
      await pickLibraryFiles(page, createLibraryPhotos(50));
      await page.getByLabel('Title').waitFor();
    },
  },
  {
    name: 'import-disk-full',
    ...EMPTY_GALLERY,
    async reachState(page) {
      await page.evaluate(() => (window.standIns.storage.isDiskFull = true));
      await importBatch(page, 'Samples and a text file');
      await page.getByText('0 of 4 imported').waitFor();
    },
  },
  {
    name: 'import-stopped',
    isTransient: true,
    ...EMPTY_GALLERY,
    async reachState(page) {
      await page.evaluate(() => {
        window.standIns.files.onStoredFileChange = () => new Promise((resolve) => setTimeout(resolve, 500));
      });
      await importBatch(page, '40 sample photos');
      await page.getByRole('button', { name: 'Cancel' }).click();
      await page.getByRole('button', { name: 'Import the rest' }).waitFor();
    },
  },
]);
