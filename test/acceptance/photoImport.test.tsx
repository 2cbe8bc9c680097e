import { screen } from '@testing-library/react-native';

import { OIA } from '../../dev/sample-data/locations';
import {
  createLibraryPhoto,
  createLibraryPhotos,
  SAMPLE_EXIF,
  TEXT_FILE,
} from '../../dev/sample-data/photos/libraryFiles';
import { listStoredPhotos, pickFromLibrary } from '../support/gallery';
import { advanceTime, enterText, pressControl } from '../support/renderApp';

async function startImport() {
  await enterText('Title', 'October evenings');
  await pressControl(/^Import \d+ photos/);
}

/** Imports five photos at one a second, and returns during the third. */
async function startSlowImport() {
  const app = await pickFromLibrary(createLibraryPhotos(5));
  app.standIns.files.onStoredFileChange = () => new Promise((resolve) => setTimeout(resolve, 500));
  await startImport();
  await advanceTime(2200);
  return app;
}

describe('batch import', () => {
  it('imports 50 photos under one title, each with its own time', async () => {
    const { standIns } = await pickFromLibrary(createLibraryPhotos(50));

    await startImport();

    const photos = await listStoredPhotos(standIns);
    expect(screen.getByText('50 skies, all on this phone')).toBeVisible();
    expect(photos).toMatchObject(Array(50).fill({ title: 'October evenings', kind: 'sunset' }));
    expect(new Set(photos.map((photo) => photo.takenAtMs)).size).toBe(50);
  });

  it('requires a title', async () => {
    await pickFromLibrary(createLibraryPhotos(2));

    await pressControl('Import 2 photos');

    expect(screen.getByText('Title required')).toBeVisible();
  });

  it('states the limit when the picker has truncated the selection', async () => {
    await pickFromLibrary(createLibraryPhotos(53));

    expect(screen.getByRole('button', { name: 'Import 50 photos' })).toBeVisible();
    expect(screen.getByText(/imports 50 photos at a time/)).toBeVisible();
  });

  it('applies a chosen kind to every photo', async () => {
    const { standIns } = await pickFromLibrary(createLibraryPhotos(2));

    await pressControl('Sunrise', 'radio');
    await startImport();

    expect(await listStoredPhotos(standIns)).toMatchObject([{ kind: 'sunrise' }, { kind: 'sunrise' }]);
  });

  it('applies a chosen location only to photos without their own', async () => {
    const { standIns } = await pickFromLibrary([
      createLibraryPhoto({ ...SAMPLE_EXIF, coordinates: undefined }),
      createLibraryPhoto({ dateTimeOriginal: '2021:08:28 09:02:40', coordinates: OIA }),
    ]);

    await pressControl(/^Location:/);
    await pressControl(/^Current position/);
    await startImport();

    expect(await listStoredPhotos(standIns)).toMatchObject([
      { latitude: 38.716, kind: 'sunset' },
      { latitude: OIA.latitude },
    ]);
  });

  it('continues past a file that fails, and lists it', async () => {
    await pickFromLibrary([TEXT_FILE, ...createLibraryPhotos(2)]);

    await startImport();

    expect(screen.getByText('2 of 3 imported')).toBeVisible();
    expect(screen.getByText('packing-list.jpg')).toBeVisible();
    expect(screen.getByText('Not a photo')).toBeVisible();
  });

  it('retries only the photos whose write failed', async () => {
    const { standIns } = await pickFromLibrary(createLibraryPhotos(3));
    jest.spyOn(standIns.files, 'copyFileIn').mockRejectedValueOnce(new Error('no space left on device'));
    await startImport();

    await pressControl('Try again');

    expect(screen.getByText('3 skies, all on this phone')).toBeVisible();
  });

  it('shows its progress', async () => {
    await startSlowImport();

    expect(screen.getByText('Importing 3 of 5')).toBeVisible();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  it.each(['Cancel', 'Back'])('stops after the current photo on %s', async (buttonName) => {
    const { standIns } = await startSlowImport();

    await pressControl(buttonName);
    await advanceTime(5000);

    expect(screen.getByText('You stopped with 2 photos to go.')).toBeVisible();
    expect(await listStoredPhotos(standIns)).toHaveLength(3);
  });

  it('can import the rest after a cancellation', async () => {
    await startSlowImport();
    await pressControl('Cancel');
    await advanceTime(1000);

    await pressControl('Import the rest');
    await advanceTime(2000);

    expect(screen.getByText('5 skies, all on this phone')).toBeVisible();
  });

  it('leaves no temporary files', async () => {
    const { standIns } = await pickFromLibrary([TEXT_FILE, ...createLibraryPhotos(4)]);
    await startImport();

    await pressControl('Done');

    expect(standIns.files.listTemporaryPaths()).toEqual([]);
  });
});
