import { screen } from '@testing-library/react-native';

import { getSamplePhotoId } from '../../dev/sample-data/photos/demoPhotos';
import { createLibraryPhoto, SAMPLE_EXIF } from '../../dev/sample-data/photos/libraryFiles';
import { pickFromLibrary, renderPhotoDetail, savePhoto } from '../support/gallery';
import { pressControl, renderApp } from '../support/renderApp';

describe('photo detail', () => {
  it('shows the light that the photo was taken in', async () => {
    await pickFromLibrary([createLibraryPhoto({ ...SAMPLE_EXIF, dateTimeOriginal: '2027:10:12 18:41:05' })]);
    await savePhoto();

    await pressControl('View');

    for (const text of ['Golden hour', '22 min before sunset', '3.4°', '258° WSW', '19:03']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  it('shows the note and camera details', async () => {
    await renderPhotoDetail();

    for (const text of [/High cloud lit up/, 'FUJIFILM X-T5', '35 mm', 'f/8', '1/250', '125']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  it('shows the local time of capture on a phone in another zone', async () => {
    await renderPhotoDetail(3, 'unusual-photos');

    expect(screen.getByText('Sunday 21 June 2026 at 23:30 (UTC+2)')).toBeVisible();
  });

  it('offers to add a missing location', async () => {
    await renderPhotoDetail(1, 'unusual-photos');

    await pressControl('Add a location');

    expect(screen.getByRole('heading', { name: 'Edit photo' })).toBeVisible();
  });

  it('shares the original file', async () => {
    const { standIns } = await renderPhotoDetail();

    await pressControl('Share');

    expect(standIns.systemUi.sharedFileUris).toEqual([`file:///documents/photos/${getSamplePhotoId(0)}.jpg`]);
  });

  it('reports a share sheet that fails to open', async () => {
    const { standIns } = await renderPhotoDetail();
    standIns.systemUi.shareFile = () => Promise.reject(new Error('no activity found'));

    await pressControl('Share');

    expect(screen.getByText('Couldn’t share this photo. Try again.')).toBeVisible();
  });

  it('shows the spot, date and minute of the photo on Horizon', async () => {
    const { getPathname } = await renderApp({ route: '/gallery', scenario: 'demo' });
    await pressControl(/Cabo da Roca/);

    await pressControl('Show on Horizon');

    expect(getPathname()).toBe('/horizon');
    expect(screen.getByRole('button', { name: /^Cabo da Roca.*Change location/ })).toBeVisible();
    expect(screen.getByText('Fri 1 Oct 2027')).toBeVisible();
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /19:18/ });
  });

  it('names a location that is not a spot after the photo on Horizon', async () => {
    await renderPhotoDetail(1);

    await pressControl('Show on Horizon');

    expect(screen.getByRole('button', { name: /^Fog over Sintra.*Change location/ })).toBeVisible();
  });

  it('has a full-screen view that zooms without a gesture', async () => {
    await renderPhotoDetail();
    await pressControl('View full screen');

    await pressControl('Zoom in');

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeVisible();
  });

  it.each(['/photos/unknown', '/photos/unknown/edit', '/photos/unknown/view'])(
    'says that %s is not found',
    async (route) => {
      await renderApp({ route });

      expect(screen.getByText('Photo not found')).toBeVisible();
    },
  );
});
