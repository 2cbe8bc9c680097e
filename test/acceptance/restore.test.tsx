import { fireEvent, screen } from '@testing-library/react-native';

import { createRepositories } from '@/data/repositories/createRepositories';

import { GRACA_SPOT } from '../../dev/sample-data/sampleSpots';
import { seedSpots } from '../../dev/scenarios/seedStorage';
import {
  BACKUP_PATH,
  BACKUP_ROUTE,
  deleteFileAfterBackup,
  editManifest,
  EMPTY_JOURNAL,
  MANIFEST_PATH,
  readJournal,
  restoreFromDrive,
} from '../support/backup';
import { listStoredPhotos } from '../support/gallery';
import { advanceTime, pressControl, renderApp, restartApp } from '../support/renderApp';

describe('restore', () => {
  it('is offered before a backup on a phone with an empty journal', async () => {
    await renderApp({ route: BACKUP_ROUTE, scenario: 'new-phone' });

    const [firstButton] = screen.getAllByRole('button', { name: /Choose a backup|Back up to a folder/ });

    expect(firstButton).toHaveAccessibleName('Choose a backup');
  });

  it('shows what the backup holds before it changes anything', async () => {
    const { standIns } = await renderApp({ route: BACKUP_ROUTE, scenario: 'new-phone' });
    standIns.directoryPicker.pickedPath = BACKUP_PATH;

    await pressControl('Choose a backup');

    expect(screen.getByText('4 photos')).toBeVisible();
    expect(await readJournal(standIns)).toEqual(EMPTY_JOURNAL);
  });

  it('offers another choice after a directory without a backup', async () => {
    const { standIns } = await renderApp({ route: BACKUP_ROUTE, scenario: 'new-phone' });
    standIns.directoryPicker.pickedPath = 'Music/';
    await pressControl('Choose a backup');
    standIns.directoryPicker.pickedPath = BACKUP_PATH;

    await pressControl('Choose again');

    expect(screen.getByText('4 photos')).toBeVisible();
  });

  it('lists the picked directory once', async () => {
    const { standIns } = await renderApp({ route: BACKUP_ROUTE, scenario: 'new-phone' });
    const directory = await standIns.directoryPicker.pickDirectory();
    const listSpy = jest.spyOn(directory, 'listEntries');
    standIns.directoryPicker.pickDirectory = async () => directory;

    await restoreFromDrive();

    expect(listSpy).toHaveBeenCalledTimes(1);
  });

  it('does not overwrite a spot that was edited on this phone', async () => {
    const editedSpot = { ...GRACA_SPOT, name: 'My wall' };
    const { standIns } = await renderApp({
      route: BACKUP_ROUTE,
      scenario: 'new-phone',
      prepareStandIns: (phone) => seedSpots(phone, [editedSpot]),
    });

    await restoreFromDrive();

    expect((await readJournal(standIns)).spots).toContainEqual(editedSpot);
  });

  it('runs once for a double tap', async () => {
    await renderApp({ route: BACKUP_ROUTE, scenario: 'new-phone' });
    await pressControl('Choose a backup');
    const restoreButton = screen.getByRole('button', { name: 'Restore' });

    fireEvent.press(restoreButton);
    fireEvent.press(restoreButton);
    await advanceTime();

    expect(screen.getByText('Added 4 photos and 3 spots.')).toBeVisible();
  });

  it('adds only the rest when it is repeated after a failure', async () => {
    const { standIns } = await renderApp({ route: BACKUP_ROUTE, scenario: 'new-phone' });
    standIns.files.shouldFail = (operation) =>
      operation === 'copyFileIn' && standIns.files.listStoredPaths().length >= 3;
    await restoreFromDrive();

    standIns.files.shouldFail = () => false;
    await restoreFromDrive();

    expect(screen.getByText('Added 3 photos.')).toBeVisible();
  });

  it('reports an unreadable photo file and restores the rest', async () => {
    const { standIns } = await renderApp({ route: BACKUP_ROUTE, scenario: 'new-phone' });
    jest.spyOn(standIns.files, 'copyFileIn').mockRejectedValueOnce(new Error('input/output error'));

    await restoreFromDrive();

    expect(screen.getByText('Added 3 photos and 3 spots.')).toBeVisible();
    expect(screen.getByText('Its file couldn’t be copied')).toBeVisible();
  });

  it('keeps the photos restored before the user stops it', async () => {
    const { standIns } = await renderApp({ route: BACKUP_ROUTE, scenario: 'new-phone' });
    standIns.files.onStoredFileChange = () => new Promise((resolve) => setTimeout(resolve, 500));
    await restoreFromDrive();

    await pressControl('Stop');
    await advanceTime(4000);

    expect(screen.getByText('Restore stopped')).toBeVisible();
    expect(await listStoredPhotos(standIns)).toHaveLength(1);
  });

  it('stops when the disk becomes full', async () => {
    const { standIns } = await renderApp({ route: BACKUP_ROUTE, scenario: 'new-phone' });
    standIns.files.onStoredFileChange = async () => {
      standIns.storage.isDiskFull = true;
    };

    await restoreFromDrive();

    expect(screen.getByText('Couldn’t finish the restore')).toBeVisible();
  });

  it('restores the missing file of a stored photo', async () => {
    const { standIns, intactJournal } = await deleteFileAfterBackup();

    await restoreFromDrive();

    expect(await readJournal(standIns)).toEqual(intactJournal);
  });

  it('is offered on a photo whose file is missing, and brings its picture back', async () => {
    const { standIns, photo } = await deleteFileAfterBackup();
    await restartApp(standIns, `/photos/${photo.id}`);

    await pressControl('Restore it');
    await restoreFromDrive();
    await pressControl('Back');

    expect(screen.getByRole('img', { name: photo.title })).toBeVisible();
  });

  it('keeps the edited details of a photo whose file it restores', async () => {
    const { standIns, photo } = await deleteFileAfterBackup();
    const editedPhoto = { ...photo, title: 'Edited after the backup' };
    await createRepositories(standIns.storage.openDatabase).photos.savePhoto(editedPhoto);

    await restoreFromDrive();

    expect(await listStoredPhotos(standIns)).toContainEqual(editedPhoto);
  });

  it('restores a missing file whole after a failed copy', async () => {
    const { standIns, intactJournal } = await deleteFileAfterBackup();
    standIns.files.shouldFail = (operation) => operation === 'copyFileIn';
    await restoreFromDrive();

    standIns.files.shouldFail = () => false;
    await restoreFromDrive();

    expect(await readJournal(standIns)).toEqual(intactJournal);
  });

  it('reports a missing photo file and restores the rest', async () => {
    await renderApp({ route: BACKUP_ROUTE, scenario: 'backup-missing-file' });

    await restoreFromDrive();

    expect(screen.getByText('Added 3 photos and 3 spots.')).toBeVisible();
    expect(screen.getByText('Its file is missing')).toBeVisible();
  });

  it('skips a partly copied photo file, so that a later restore can add the whole one', async () => {
    const { standIns } = await renderApp({ route: BACKUP_ROUTE, scenario: 'new-phone' });
    const [[photoPath, bytes]] = standIns.directoryPicker.bytesByPath;
    standIns.directoryPicker.bytesByPath.set(photoPath, bytes.slice(0, -1));

    await restoreFromDrive();

    expect(screen.getByText('Its file is only partly copied')).toBeVisible();
  });

  it('keeps the original of a photo that this phone cannot decode', async () => {
    const { standIns } = await renderApp({ route: BACKUP_ROUTE, scenario: 'new-phone' });
    standIns.files.shouldFail = (operation) => operation === 'createThumbnail';

    await restoreFromDrive();

    expect((await readJournal(standIns)).photos).toHaveLength(4);
  });

  it.each([
    ['No backup in this folder', ({ directoryPicker }) => directoryPicker.bytesByPath.delete(MANIFEST_PATH)],
    [
      'This backup’s list is over 50 MB',
      ({ directoryPicker }) => directoryPicker.bytesByPath.set(MANIFEST_PATH, new Uint8Array(50_000_001)),
    ],
    ['This backup is damaged', (standIns) => editManifest(standIns, /}$/, '')],
    ['This isn’t a Longlight backup', (standIns) => editManifest(standIns, 'longlight-backup', 'other-app')],
    [
      'This backup is from a newer Longlight',
      (standIns) => editManifest(standIns, '"version": 1', '"version": 2'),
    ],
    ['This backup points outside its folder', (standIns) => editManifest(standIns, 'photos-001/', '../')],
  ])('changes nothing and says "%s"', async (expectedTitle, damageBackup) => {
    const { standIns } = await renderApp({
      route: BACKUP_ROUTE,
      scenario: 'new-phone',
      prepareStandIns: damageBackup,
    });

    await pressControl('Choose a backup');

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(await readJournal(standIns)).toEqual(EMPTY_JOURNAL);
  });
});
