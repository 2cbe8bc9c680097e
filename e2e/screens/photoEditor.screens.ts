import { createLibraryPhoto } from '../../dev/sample-data/photos/libraryFiles';
import { defineScreenStates } from '../support/defineScreenStates';
import { chooseFromLibrary, EMPTY_GALLERY, getPhotoRoute, pickLibraryFiles } from '../support/gallery';

defineScreenStates('gallery', [
  {
    name: 'editor-errors',
    ...EMPTY_GALLERY,
    async reachState(page) {
      await chooseFromLibrary(page, 'One sample photo');
      await page.getByLabel('ISO').fill('20');
      await page.getByLabel('Shutter').fill('250');
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByText('Title required').waitFor();
    },
  },
  {
    name: 'refused-file',
    ...EMPTY_GALLERY,
    async reachState(page) {
      await page.evaluate(() => {
        window.standIns.files.shouldFail = (operation) => operation === 'createThumbnail';
      });
      await chooseFromLibrary(page, 'One sample photo');
      await page.getByRole('button', { name: 'Choose another' }).waitFor();
    },
  },
  { name: 'editor', route: `${getPhotoRoute(0)}/edit`, scenario: 'long-text' },
  {
    name: 'editor-location',
    route: `${getPhotoRoute(3)}/edit`,
    reachState: (page) => page.getByRole('button', { name: /^Location/ }).click(),
  },
  {
    name: 'editor-location-denied',
    route: '/gallery',
    scenario: 'location-denied',
    async reachState(page) {
      await chooseFromLibrary(page, 'One sample photo');
      await page.getByRole('button', { name: /^Location/ }).click();
      await page.getByRole('button', { name: /^Current position/ }).click();
      await page.getByRole('button', { name: 'Open Settings' }).waitFor();
    },
  },
  {
    name: 'editor-spots',
    route: `${getPhotoRoute(3)}/edit`,
    async reachState(page) {
      await page.getByRole('button', { name: /^Location/ }).click();
      await page.getByRole('button', { name: /^Saved spot/ }).click();
    },
  },
  {
    name: 'editor-map',
    route: `${getPhotoRoute(3)}/edit`,
    async reachState(page) {
      await page.getByRole('button', { name: /^Location/ }).click();
      await page.getByRole('button', { name: /^Pick on the map/ }).click();
    },
  },
  {
    name: 'editor-undated',
    ...EMPTY_GALLERY,
    async reachState(page) {
      await pickLibraryFiles(page, [createLibraryPhoto({ iso: [20] })]);
      await page.getByLabel('Title').waitFor();
    },
  },
  {
    name: 'editor-save-failed',
    route: `${getPhotoRoute(3)}/edit`,
    scenario: 'unusual-photos',
    async reachState(page) {
      await page.evaluate(() => (window.standIns.storage.isDiskFull = true));
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByText('Couldn’t save this photo').waitFor();
    },
  },
]);
