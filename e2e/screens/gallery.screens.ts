import { getSamplePhotoId } from '../../dev/sample-data/photos/demoPhotos';
import { defineScreenStates } from '../support/defineScreenStates';
import { chooseFromLibrary, importBatch } from '../support/gallery';

const EMPTY_GALLERY = { route: '/gallery', scenario: 'empty' } as const;
const getPhotoRoute = (index: number) => `/photos/${getSamplePhotoId(index)}`;

defineScreenStates('gallery', [
  { name: 'grid', route: '/gallery' },
  { name: 'grid-unusual', route: '/gallery', scenario: 'unusual-photos' },
  {
    name: 'empty',
    ...EMPTY_GALLERY,
    reachState: (page) => page.getByText('Your collection is empty.').waitFor(),
  },
  {
    name: 'empty-filter',
    route: '/gallery',
    scenario: 'unusual-photos',
    reachState: (page) => page.getByRole('radio', { name: 'Sunrise' }).click(),
  },
  {
    name: 'add-sheet',
    route: '/gallery',
    reachState: (page) => page.getByRole('button', { name: 'Add a photo' }).click(),
  },
  {
    name: 'library-denied',
    route: '/gallery',
    scenario: 'photo-access-denied',
    reachState: (page) => page.getByRole('button', { name: 'Library' }).click(),
  },
  { name: 'detail', route: getPhotoRoute(0) },
  { name: 'detail-12-hour', route: getPhotoRoute(2), scenario: 'long-text' },
  { name: 'detail-no-location', route: getPhotoRoute(1), scenario: 'unusual-photos' },
  { name: 'detail-missing-file', route: getPhotoRoute(3), scenario: 'unusual-photos' },
  { name: 'viewer', route: `${getPhotoRoute(3)}/view` },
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
  { name: 'camera', route: '/photos/camera', now: '2027-10-12T17:45:00Z' },
  {
    name: 'camera-review',
    route: '/photos/camera',
    async reachState(page) {
      await page.getByRole('button', { name: 'Take photo' }).click();
      await page.getByRole('button', { name: 'Retake' }).waitFor();
    },
  },
  { name: 'camera-denied', route: '/photos/camera', scenario: 'photo-access-denied' },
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
    ...EMPTY_GALLERY,
    async reachState(page) {
      // Suspends the import during its fifteenth photo.
      await page.evaluate(() => {
        const { files } = window.standIns;
        files.onStoredFileChange = async () => files.listStoredPaths().length > 28 && new Promise(() => {});
      });
      await importBatch(page, '40 sample photos');
      await page.getByText('Importing 15 of 40').waitFor();
    },
  },
  {
    name: 'import-failures',
    ...EMPTY_GALLERY,
    async reachState(page) {
      await importBatch(page, 'Samples and a text file');
      await page.getByText('3 of 4 imported').waitFor();
    },
  },
]);
