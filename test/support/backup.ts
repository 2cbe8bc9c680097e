import { screen } from '@testing-library/react-native';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';

import { createRepositories } from '@/data/repositories/createRepositories';

import { listStoredPhotos } from './gallery';
import { pressControl, renderApp } from './renderApp';

export const BACKUP_ROUTE = '/settings/backup';
export const BACKUP_PATH = 'Longlight backup 2027-10-12 18-15-00/';
export const MANIFEST_PATH = `${BACKUP_PATH}longlight-backup.json`;
export const EMPTY_JOURNAL = { spots: [], photos: [], unlocks: [], articleReads: [], storedPaths: [] };

export async function readJournal({ storage, files }) {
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

export async function restoreFromDrive() {
  await pressControl('Choose a backup');
  await pressControl('Restore');
}

/** Opens the screen from a tab, and starts a backup of four photos at one a second. */
export async function startSlowBackup() {
  const app = await renderApp({ route: '/gallery', scenario: 'demo' });
  app.standIns.directoryPicker.copyLatencyMs = 1000;
  await pressControl('Settings');
  await pressControl(/Backup and restore/);
  await pressControl('Back up to a folder');
  return app;
}

/** Backs up the demo journal, then deletes the original of one photo from the phone. */
export async function deleteFileAfterBackup() {
  const { standIns } = await renderApp({ route: BACKUP_ROUTE, scenario: 'demo' });
  const intactJournal = await readJournal(standIns);
  const [photo] = await listStoredPhotos(standIns);
  await pressControl('Back up to a folder');
  await standIns.files.deleteFile(photo.filePath);
  return { standIns, intactJournal, photo };
}

export async function moveDriveToNewPhone({ directoryPicker: { bytesByPath } }) {
  screen.unmount();
  return renderApp({
    route: BACKUP_ROUTE,
    prepareStandIns: ({ directoryPicker }) => Object.assign(directoryPicker, { bytesByPath }),
  });
}

export function editManifest({ directoryPicker: { bytesByPath } }, searchText, replacement) {
  const json = Buffer.from(bytesByPath.get(MANIFEST_PATH)).toString();
  bytesByPath.set(MANIFEST_PATH, Uint8Array.from(Buffer.from(json.replace(searchText, replacement))));
}
