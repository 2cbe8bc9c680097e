import attempt from 'lodash/attempt';
import chunk from 'lodash/chunk';
import omit from 'lodash/omit';

import type { SkippedPhoto } from '@/domain/backup/backupProblem';
import {
  BACKUP_DIRECTORY_PREFIX,
  getFileExtension,
  type Manifest,
  MANIFEST_FILE_NAME,
  MANIFEST_FORMAT,
  MANIFEST_VERSION,
  type ManifestPhoto,
  portableSettingsSchema,
} from '@/domain/backup/manifest';
import type { Photo } from '@/domain/photos/photo';
import { toZonedDateTime } from '@/domain/time/timeZone';
import type { ExternalDirectory } from '@/services/directory-picker/DirectoryPicker';
import type { FileStorage } from '@/services/file-storage/FileStorage';

import type { AppRuntime } from '../createAppRuntime';
import type { TransferControl } from './transferControl';

export interface ExportSummary {
  directoryName: string;
  skippedPhotos: SkippedPhoto[];
}

/** On Android each copy queries every entry of its destination, so one large directory would take quadratic time. */
const PHOTOS_PER_DIRECTORY = 50;

/** Resolves to the size of the copied file, or to null if the photo has no file. */
async function copyPhotoFile(
  fileStorage: FileStorage,
  photo: Photo,
  destination: ExternalDirectory,
): Promise<number | null> {
  if (!fileStorage.hasFile(photo.filePath)) return null;
  const uri = fileStorage.getFileUri(photo.filePath);
  await destination.copyFileIn(uri);
  return fileStorage.readByteCount(uri);
}

async function copyPhotos(
  fileStorage: FileStorage,
  photos: readonly Photo[],
  backupDirectory: ExternalDirectory,
  { signal, onProgress }: TransferControl,
): Promise<ManifestPhoto[]> {
  const entries: ManifestPhoto[] = [];
  for (const [batchIndex, batch] of chunk(photos, PHOTOS_PER_DIRECTORY).entries()) {
    const directoryName = `photos-${String(batchIndex + 1).padStart(3, '0')}`;
    const destination = backupDirectory.createDirectory(directoryName);
    for (const photo of batch) {
      if (signal.aborted)
        throw new Error(`export aborted after ${entries.length} of ${photos.length} photos`);
      onProgress(entries.length, photos.length);
      entries.push({
        ...omit(photo, 'filePath', 'thumbnailPath'),
        file: `${directoryName}/${photo.id}.${getFileExtension(photo.filePath)}`,
        byteCount: await copyPhotoFile(fileStorage, photo, destination),
      });
    }
  }
  return entries;
}

/**
 * Writes the journal to a new directory in `parentDirectory`. The manifest is written last, so a directory that
 * has one is complete. On a failure or an abort it removes the new directory and rejects.
 */
export async function writeBackup(
  { dependencies: { clock, fileStorage }, repositories, stores }: AppRuntime,
  parentDirectory: ExternalDirectory,
  control: TransferControl,
): Promise<ExportSummary> {
  const createdAtMs = clock.getNowMs();
  const [spots, photos, achievements, articlesRead] = await Promise.all([
    repositories.spots.listSpots(),
    repositories.photos.listPhotos(),
    repositories.progress.listUnlocks(),
    repositories.progress.listArticleReads(),
  ]);
  const { settings, updateSettings } = stores.settings.getState();
  const localTime = toZonedDateTime(createdAtMs, stores.device.getState().timeZone);
  const directoryName = `${BACKUP_DIRECTORY_PREFIX} ${localTime.toFormat('yyyy-MM-dd HH-mm-ss')}`;
  const backupDirectory = parentDirectory.createDirectory(directoryName);

  try {
    const manifest: Manifest = {
      format: MANIFEST_FORMAT,
      version: MANIFEST_VERSION,
      createdAtMs,
      settings: portableSettingsSchema.parse(settings),
      achievements,
      articlesRead,
      spots,
      photos: await copyPhotos(fileStorage, photos, backupDirectory, control),
    };
    backupDirectory.writeJsonFile(MANIFEST_FILE_NAME, JSON.stringify(manifest, null, 2));
    updateSettings({ lastBackupAtMs: createdAtMs });

    const photosWithoutFile = manifest.photos.filter((photo) => photo.byteCount === null);
    return {
      directoryName,
      skippedPhotos: photosWithoutFile.map(({ id, title }) => ({ id, title, reason: 'missing' })),
    };
  } catch (error) {
    attempt(() => backupDirectory.deleteDirectory());
    throw error;
  }
}
