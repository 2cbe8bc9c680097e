import { fireEvent, screen } from '@testing-library/react-native';

import { createRepositories } from '@/data/repositories/createRepositories';

import { GRACA_SPOT } from '../../dev/sample-data/sampleSpots';
import {
  deleteOpenPhoto,
  listStoredPhotos,
  pickFromLibrary,
  renderPhotoDetail,
  savePhoto,
} from '../support/gallery';
import { advanceTime, enterText, pressControl, pressDialogButton, restartApp } from '../support/renderApp';

/** Makes each `statement` on the photos table fail. */
async function injectDatabaseFailure({ storage }, statement: 'INSERT' | 'UPDATE' | 'DELETE') {
  const database = await storage.openDatabase();
  await database.execAsync(
    `CREATE TRIGGER failure BEFORE ${statement} ON photos BEGIN SELECT RAISE(ABORT, 'I/O error'); END`,
  );
}

function injectFileFailure({ files }, failingOperation, directory = '') {
  files.shouldFail = (operation, target) => operation === failingOperation && target.startsWith(directory);
}

const rejectWrite = () => Promise.reject(new Error('I/O error'));

describe('saving a photo', () => {
  it('stores the file and its thumbnail under relative paths without user text', async () => {
    const { standIns } = await pickFromLibrary();

    await savePhoto('../Evening: glow');

    const [{ id, filePath, thumbnailPath }] = await listStoredPhotos(standIns);
    expect([filePath, thumbnailPath]).toEqual([`photos/${id}.jpg`, `thumbnails/${id}.jpg`]);
    expect(standIns.files.listStoredPaths()).toEqual([filePath, thumbnailPath]);
  });

  it('stores HEIC bytes named .jpeg unchanged, as .heic', async () => {
    const bytes = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
    const { standIns } = await pickFromLibrary([{ fileName: '1000012345.jpeg', bytes }]);

    await savePhoto();

    const [{ id }] = await listStoredPhotos(standIns);
    expect(standIns.files.readFile(standIns.files.getFileUri(`photos/${id}.heic`))).toEqual(bytes);
  });

  it('writes once after a double tap', async () => {
    const { standIns } = await pickFromLibrary();
    await enterText('Title', 'Evening glow');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(await listStoredPhotos(standIns)).toHaveLength(1);
  });

  it.each([
    ['file', (standIns) => injectFileFailure(standIns, 'copyFileIn', 'photos/')],
    ['thumbnail', (standIns) => injectFileFailure(standIns, 'copyFileIn', 'thumbnails/')],
    ['row', (standIns) => injectDatabaseFailure(standIns, 'INSERT')],
  ])('leaves no trace and keeps the form when writing the %s fails', async (_step, injectFailure) => {
    const { standIns } = await pickFromLibrary();
    await injectFailure(standIns);

    await savePhoto('Evening glow');

    expect(screen.getByText('Couldn’t save this photo')).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Evening glow');
    expect(await listStoredPhotos(standIns)).toEqual([]);
    expect(standIns.files.listStoredPaths()).toEqual([]);
  });

  it('completes when the log of pending writes fails', async () => {
    const { standIns } = await pickFromLibrary();
    standIns.storage.keyValueStore.setItem = rejectWrite;

    await savePhoto();

    expect(await listStoredPhotos(standIns)).toHaveLength(1);
  });

  it('succeeds on a second attempt after storage is freed', async () => {
    const { standIns } = await pickFromLibrary();
    standIns.storage.isDiskFull = true;
    await savePhoto('Evening glow');

    standIns.storage.isDiskFull = false;
    await pressControl('Save');

    expect(screen.getByTestId('photo-tile')).toHaveTextContent(/Evening glow/);
  });

  it('keeps the stored photo and its files when an edit fails', async () => {
    const { standIns } = await renderPhotoDetail();
    const storedPaths = standIns.files.listStoredPaths();
    await injectDatabaseFailure(standIns, 'UPDATE');
    await pressControl('Edit');

    await savePhoto('River of copper');

    expect(screen.getByText('Couldn’t save this photo')).toBeVisible();
    expect((await listStoredPhotos(standIns))[0].title).toBe('Tagus on fire');
    expect(standIns.files.listStoredPaths()).toEqual(storedPaths);
  });

  it('removes its temporary files', async () => {
    const { standIns } = await pickFromLibrary();

    await savePhoto();

    expect(standIns.files.listTemporaryPaths()).toEqual([]);
  });

  it('removes the temporary files of a discarded photo', async () => {
    const { standIns } = await pickFromLibrary();
    await enterText('Title', 'Evening glow');

    await pressControl('Back');
    await pressDialogButton('Discard');

    expect(standIns.files.listTemporaryPaths()).toEqual([]);
  });
});

describe('the launch after an interrupted save', () => {
  it('removes a file that has no row', async () => {
    const { standIns } = await pickFromLibrary();
    const { files } = standIns;
    jest.spyOn(files, 'onStoredFileChange').mockReturnValueOnce(new Promise(() => {}));
    await savePhoto();
    expect(files.listStoredPaths()).toHaveLength(1);

    await restartApp(standIns, '/gallery');

    expect(files.listStoredPaths()).toEqual([]);
  });

  it('keeps the files if the row was written', async () => {
    const { standIns } = await pickFromLibrary();
    standIns.storage.keyValueStore.removeItem = rejectWrite;
    await savePhoto();

    await restartApp(standIns, '/gallery');

    expect(standIns.files.listStoredPaths()).toHaveLength(2);
  });

  it('keeps the files of completed saves even if the database has lost their rows', async () => {
    const { standIns } = await pickFromLibrary();
    await savePhoto();
    await (await standIns.storage.openDatabase()).execAsync('DELETE FROM photos');

    await restartApp(standIns, '/gallery');

    expect(standIns.files.listStoredPaths()).toHaveLength(2);
  });
});

describe('deleting a photo', () => {
  it('does nothing if the user cancels', async () => {
    const { standIns } = await renderPhotoDetail();

    await pressControl('Delete photo');
    await pressDialogButton('Cancel');

    expect(await listStoredPhotos(standIns)).toHaveLength(4);
  });

  it('keeps the photo and its files, also after a restart, when deleting the row fails', async () => {
    const { standIns } = await renderPhotoDetail();
    await injectDatabaseFailure(standIns, 'DELETE');

    await deleteOpenPhoto();
    expect(screen.getByText('Couldn’t delete this photo. Try again.')).toBeVisible();
    await restartApp(standIns, '/gallery');

    expect(screen.getByText('Tagus on fire')).toBeVisible();
    expect(standIns.files.listStoredPaths()).toHaveLength(8);
  });

  it.each(['photos/', 'thumbnails/'])(
    'finishes at the next launch when deleting from %s fails',
    async (directory) => {
      const { standIns } = await renderPhotoDetail();
      injectFileFailure(standIns, 'deleteFile', directory);
      await deleteOpenPhoto();
      expect(screen.getByText('3 skies, all on this phone')).toBeVisible();
      expect(standIns.files.listStoredPaths()).toHaveLength(7);

      standIns.files.shouldFail = () => false;
      await restartApp(standIns, '/gallery');

      expect(standIns.files.listStoredPaths()).toHaveLength(6);
    },
  );

  it('works when its files are missing', async () => {
    const { standIns } = await renderPhotoDetail(3, 'unusual-photos');
    expect(screen.getByText('File missing')).toBeVisible();

    await deleteOpenPhoto();

    expect(await listStoredPhotos(standIns)).toHaveLength(3);
  });
});

describe('deleting a spot', () => {
  it('keeps its photos and their coordinates', async () => {
    const { standIns, getPathname } = await renderPhotoDetail();
    expect(screen.getByText(GRACA_SPOT.name)).toBeVisible();

    await createRepositories(standIns.storage.openDatabase).spots.deleteSpot(GRACA_SPOT.id);
    await restartApp(standIns, getPathname());

    expect(screen.queryByText(GRACA_SPOT.name)).toBeNull();
    expect(screen.getByText('38.7160° N, 9.1310° W')).toBeVisible();
  });
});
