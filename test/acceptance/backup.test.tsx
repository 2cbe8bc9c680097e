import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';

import { createRepositories } from '@/data/repositories/createRepositories';

import { GRACA_SPOT } from '../../dev/sample-data/sampleSpots';
import { seedSettings, seedSpots } from '../../dev/scenarios/seedStorage';
import { listStoredPhotos } from '../support/gallery';
import { advanceTime, pressControl, pressDialogButton, renderApp, restartApp } from '../support/renderApp';

const ROUTE = '/settings/backup';
const BACKUP_PATH = 'Longlight backup 2027-10-12 18-15-00/';
const MANIFEST_PATH = `${BACKUP_PATH}longlight-backup.json`;
const EMPTY_JOURNAL = { spots: [], photos: [], unlocks: [], articleReads: [], storedPaths: [] };

async function readJournal({ storage, files }) {
  const { spots, photos, progress } = createRepositories(storage.openDatabase);
  const records = {
    spots: await spots.listSpots(),
    photos: (await photos.listPhotos()).map((photo) => ({
      ...photo,
      content: Buffer.from(files.readFile(files.getFileUri(photo.filePath))).toString('base64'),
    })),
    unlocks: await progress.listUnlocks(),
    articleReads: await progress.listArticleReads(),
  };
  return { ...mapValues(records, (rows) => sortBy(rows, 'id')), storedPaths: files.listStoredPaths() };
}

async function restoreFromDrive() {
  await pressControl('Choose a backup');
  await pressControl('Restore');
}

/** Opens the screen from a tab, and starts a backup of four photos at one a second. */
async function startSlowBackup() {
  const app = await renderApp({ route: '/gallery', scenario: 'demo' });
  app.standIns.directoryPicker.copyLatencyMs = 1000;
  await pressControl('Settings');
  await pressControl(/Backup and restore/);
  await pressControl('Back up to a folder');
  return app;
}

/** Backs up the demo journal, then deletes the original of one photo from the phone. */
async function deleteFileAfterBackup() {
  const { standIns } = await renderApp({ route: ROUTE, scenario: 'demo' });
  const intactJournal = await readJournal(standIns);
  const [photo] = await listStoredPhotos(standIns);
  await pressControl('Back up to a folder');
  await standIns.files.deleteFile(photo.filePath);
  return { standIns, intactJournal, photo };
}

async function moveDriveToNewPhone({ directoryPicker: { bytesByPath } }) {
  screen.unmount();
  return renderApp({
    route: ROUTE,
    prepareStandIns: ({ directoryPicker }) => Object.assign(directoryPicker, { bytesByPath }),
  });
}

function editManifest({ directoryPicker: { bytesByPath } }, searchText, replacement) {
  const json = Buffer.from(bytesByPath.get(MANIFEST_PATH)).toString();
  bytesByPath.set(MANIFEST_PATH, Uint8Array.from(Buffer.from(json.replace(searchText, replacement))));
}

describe('a move to a new phone', () => {
  it('gives an equal journal with 5,000 photos', async () => {
    const oldPhone = await renderApp({ route: ROUTE, scenario: 'large-journal' });
    const expectedJournal = await readJournal(oldPhone.standIns);
    await pressControl('Back up to a folder');

    const newPhone = await moveDriveToNewPhone(oldPhone.standIns);
    await restoreFromDrive();

    expect(screen.getByText('Added 500 spots and 5,000 photos.')).toBeVisible();
    expect(await readJournal(newPhone.standIns)).toEqual(expectedJournal);
  });

  it('keeps the details of a photo whose file was already missing', async () => {
    const oldPhone = await renderApp({ route: ROUTE, scenario: 'demo' });
    await oldPhone.standIns.files.deleteFile(oldPhone.standIns.files.listStoredPaths()[0]);
    await pressControl('Back up to a folder');

    await moveDriveToNewPhone(oldPhone.standIns);
    await restoreFromDrive();

    expect(screen.getByText('Added 3 spots and 4 photos.')).toBeVisible();
  });

  it('carries the settings over', async () => {
    const oldPhone = await renderApp({
      route: ROUTE,
      prepareStandIns: (standIns) => seedSettings(standIns, { appearance: 'dark' }),
    });
    await pressControl('Back up to a folder');

    const newPhone = await moveDriveToNewPhone(oldPhone.standIns);
    await restoreFromDrive();

    expect(newPhone.standIns.systemUi.appearance).toBe('dark');
  });

  it('offers the permission that restored reminders need', async () => {
    const oldPhone = await renderApp({
      route: ROUTE,
      prepareStandIns: (standIns) => seedSettings(standIns, { notifySunset: true }),
    });
    await pressControl('Back up to a folder');

    await moveDriveToNewPhone(oldPhone.standIns);
    await restoreFromDrive();

    expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeVisible();
  });
});

describe('backup', () => {
  it('shows the date of the last backup after a restart', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'demo' });
    await pressControl('Back up to a folder');

    await restartApp(standIns, '/settings');

    expect(screen.getByText('Last backup 12 Oct 2027')).toBeVisible();
  });

  it('leaves no partial backup on a drive that fills up', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'demo' });
    standIns.directoryPicker.maxFileCount = 2;

    await pressControl('Back up to a folder');

    expect(screen.getByText('Couldn’t finish the backup')).toBeVisible();
    expect(standIns.directoryPicker.bytesByPath.size).toBe(0);
  });

  it('shows its progress', async () => {
    await startSlowBackup();

    await advanceTime(2000);

    expect(screen.getByText('2 of 4 photos')).toBeVisible();
  });

  it('does not count a stopped backup as the last backup', async () => {
    await startSlowBackup();

    await pressControl('Stop');
    await advanceTime(1000);

    expect(screen.getByText('Backup stopped')).toBeVisible();
    expect(screen.getByText('No backup yet')).toBeVisible();
  });

  it('continues when the user decides not to leave the screen', async () => {
    await startSlowBackup();

    await pressControl('Back');
    await pressDialogButton('Keep going');
    await advanceTime(4000);

    expect(screen.getByText('Backup saved')).toBeVisible();
  });

  it('leaves no partial backup when the user leaves the screen', async () => {
    const { standIns, getPathname } = await startSlowBackup();

    await pressControl('Back');
    await pressDialogButton('Stop');
    await advanceTime(4000);

    expect(getPathname()).toBe('/settings');
    expect(standIns.directoryPicker.bytesByPath.size).toBe(0);
  });

  it('asks before the navigation of a reminder removes the screen', async () => {
    const { standIns } = await startSlowBackup();

    act(() => router.dismissTo('/golden-hour'));
    await advanceTime();

    expect(standIns.systemUi.dialogStore.getState().dialog.title).toBe('Stop copying?');
  });

  it.each(['/rest-light', '/gallery'])('finishes while a link to %s covers the screen', async (route) => {
    const { standIns } = await startSlowBackup();

    act(() => router.navigate(route));
    await advanceTime(4000);

    expect(standIns.directoryPicker.bytesByPath.has(MANIFEST_PATH)).toBe(true);
  });

  it('reports a photo whose file is missing on the phone', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'demo' });
    await standIns.files.deleteFile(standIns.files.listStoredPaths()[0]);

    await pressControl('Back up to a folder');

    expect(screen.getByText('1 photo not copied')).toBeVisible();
  });

  it('writes nothing when the picker is cancelled', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'demo' });
    standIns.directoryPicker.pickedPath = null;

    await pressControl('Back up to a folder');

    expect(standIns.directoryPicker.bytesByPath.size).toBe(0);
  });
});

describe('restore', () => {
  it('shows what the backup holds before it changes anything', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'new-phone' });
    standIns.directoryPicker.pickedPath = BACKUP_PATH;

    await pressControl('Choose a backup');

    expect(screen.getByText('4 photos')).toBeVisible();
    expect(await readJournal(standIns)).toEqual(EMPTY_JOURNAL);
  });

  it('does not overwrite a spot that was edited on this phone', async () => {
    const editedSpot = { ...GRACA_SPOT, name: 'My wall' };
    const { standIns } = await renderApp({
      route: ROUTE,
      scenario: 'new-phone',
      prepareStandIns: (phone) => seedSpots(phone, [editedSpot]),
    });

    await restoreFromDrive();

    expect((await readJournal(standIns)).spots).toContainEqual(editedSpot);
  });

  it('runs once for a double tap', async () => {
    await renderApp({ route: ROUTE, scenario: 'new-phone' });
    await pressControl('Choose a backup');
    const restoreButton = screen.getByRole('button', { name: 'Restore' });

    fireEvent.press(restoreButton);
    fireEvent.press(restoreButton);
    await advanceTime();

    expect(screen.getByText('Added 3 spots and 4 photos.')).toBeVisible();
  });

  it('adds only the rest when it is repeated after a failure', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'new-phone' });
    standIns.files.shouldFail = (operation) =>
      operation === 'copyFileIn' && standIns.files.listStoredPaths().length > 3;
    await restoreFromDrive();

    standIns.files.shouldFail = () => false;
    await restoreFromDrive();

    expect(screen.getByText('Added 3 photos.')).toBeVisible();
  });

  it('reports an unreadable photo file and restores the rest', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'new-phone' });
    jest.spyOn(standIns.files, 'copyFileIn').mockRejectedValueOnce(new Error('input/output error'));

    await restoreFromDrive();

    expect(screen.getByText('Added 3 spots and 3 photos.')).toBeVisible();
    expect(screen.getByText('Its file couldn’t be copied')).toBeVisible();
  });

  it('stops when the disk becomes full', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'new-phone' });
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
    await renderApp({ route: ROUTE, scenario: 'backup-missing-file' });

    await restoreFromDrive();

    expect(screen.getByText('Added 3 spots and 3 photos.')).toBeVisible();
    expect(screen.getByText('Its file is missing')).toBeVisible();
  });

  it('skips a partly copied photo file, so that a later restore can add the whole one', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'new-phone' });
    const [[photoPath, bytes]] = standIns.directoryPicker.bytesByPath;
    standIns.directoryPicker.bytesByPath.set(photoPath, bytes.slice(0, -1));

    await restoreFromDrive();

    expect(screen.getByText('Its file is only partly copied')).toBeVisible();
  });

  it('keeps the original of a photo that this phone cannot decode', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'new-phone' });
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
      route: ROUTE,
      scenario: 'new-phone',
      prepareStandIns: damageBackup,
    });

    await pressControl('Choose a backup');

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(await readJournal(standIns)).toEqual(EMPTY_JOURNAL);
  });
});
