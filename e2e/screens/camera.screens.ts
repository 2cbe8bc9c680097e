import { defineScreenStates } from '../support/defineScreenStates';
import { EMPTY_GALLERY } from '../support/gallery';

defineScreenStates('gallery', [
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
    name: 'camera-denied-once',
    ...EMPTY_GALLERY,
    async reachState(page) {
      await page.evaluate(() => (window.standIns.camera.permission.dialogResult = 'denied'));
      await page.getByRole('button', { name: 'Camera' }).click();
      await page.getByRole('button', { name: 'Allow camera' }).waitFor();
    },
  },
  {
    name: 'camera-unavailable',
    ...EMPTY_GALLERY,
    async reachState(page) {
      await page.evaluate(() => (window.standIns.camera.isAvailable = false));
      await page.getByRole('button', { name: 'Camera' }).click();
      await page.getByRole('button', { name: 'Try again' }).waitFor();
    },
  },
  {
    name: 'camera-capture-failed',
    route: '/photos/camera',
    async reachState(page) {
      await page.evaluate(() => (window.standIns.camera.canTakePicture = false));
      await page.getByRole('button', { name: 'Take photo' }).click();
      await page.getByRole('alert').waitFor();
    },
  },
]);
