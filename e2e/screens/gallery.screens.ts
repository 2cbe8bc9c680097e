import { defineScreenStates } from '../support/defineScreenStates';
import { EMPTY_GALLERY, getPhotoRoute } from '../support/gallery';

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
    name: 'viewer-zoomed',
    route: `${getPhotoRoute(1)}/view`,
    scenario: 'unusual-photos',
    reachState: (page) => page.getByRole('button', { name: 'Zoom in' }).click(),
  },
  { name: 'detail-no-preview', route: getPhotoRoute(0), scenario: 'undecodable-photo' },
  { name: 'detail-not-found', route: '/photos/unknown' },
  { name: 'detail-loading', route: getPhotoRoute(0), scenario: 'gallery-loading' },
  { name: 'grid-loading', route: '/gallery', scenario: 'gallery-loading' },
  {
    name: 'grid-after-delete',
    isTransient: true,
    route: getPhotoRoute(0),
    async reachState(page) {
      await page.getByRole('button', { name: 'Delete photo' }).click();
      await page.getByRole('button', { name: 'Delete', exact: true }).click();
      await page.getByText('Photo deleted').waitFor();
    },
  },
]);
