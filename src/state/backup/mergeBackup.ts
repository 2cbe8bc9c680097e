import differenceBy from 'lodash/differenceBy';

import type { SkippedPhoto } from '@/domain/backup/backupProblem';
import { getFileExtension, type ManifestPhoto } from '@/domain/backup/manifest';
import { mergeSettings } from '@/domain/backup/mergeSettings';
import { getPhotoPaths } from '@/domain/photos/photoPaths';
import { MAX_PHOTO_BYTE_COUNT } from '@/domain/photos/sourceFile';
import { ImageDecodeError } from '@/services/file-storage/FileStorage';

import type { AppRuntime } from '../createAppRuntime';
import { loadJournal } from '../loadJournal';
import type { OpenedBackup } from './openBackup';
import type { TransferControl } from './transferControl';

export interface RestoreSummary {
  addedSpotCount: number;
  addedPhotoCount: number;
  skippedPhotos: SkippedPhoto[];
}

/** Resolves to why the photo was skipped, or to null once it is stored. Rejects if a write fails. */
async function restorePhoto(
  { dependencies: { fileStorage }, repositories, stores }: AppRuntime,
  backup: OpenedBackup,
  { file, byteCount, ...details }: ManifestPhoto,
): Promise<SkippedPhoto['reason'] | null> {
  const photo = { ...details, ...getPhotoPaths(details.id, getFileExtension(file)) };
  // The photo had no file on the old phone either.
  if (byteCount === null) {
    await repositories.photos.savePhoto(photo);
    return null;
  }

  const uri = backup.findFileUri(file);
  if (uri === null) return 'missing';
  const actualByteCount = await fileStorage.readByteCount(uri);
  if (actualByteCount < byteCount) return 'incomplete';
  if (actualByteCount > MAX_PHOTO_BYTE_COUNT) return 'too-large';

  // The new phone may have no decoder for a format that the old one had. The original is still worth keeping.
  const thumbnailUri = await fileStorage.createThumbnail(uri).catch((error: unknown) => {
    if (error instanceof ImageDecodeError) return null;
    throw error;
  });
  try {
    await stores.photos.getState().writePhoto({ uri, thumbnailUri }, photo);
    return null;
  } finally {
    if (thumbnailUri) fileStorage.deleteTemporaryFile(thumbnailUri);
  }
}

/**
 * Adds the records of `backup` whose ids the journal lacks. Each one is stored whole or not at all, so after a
 * failure or an abort (both reject) another call continues with the rest.
 */
export async function mergeBackup(
  runtime: AppRuntime,
  backup: OpenedBackup,
  { signal, onProgress }: TransferControl,
): Promise<RestoreSummary> {
  const { repositories, stores } = runtime;
  const { manifest } = backup;

  try {
    // Unlocks come first, so that the restored spots and photos do not earn them again with today's date.
    await repositories.progress.insertMissingUnlocks(manifest.achievements);
    await repositories.progress.insertMissingArticleReads(manifest.articlesRead);
    const addedSpotCount = await repositories.spots.insertMissingSpots(manifest.spots);
    // The settings can refer to restored spots.
    await loadJournal(stores);
    const { settings, updateSettings } = stores.settings.getState();
    updateSettings(mergeSettings(settings, manifest.settings));

    const newPhotos = differenceBy(manifest.photos, await repositories.photos.listPhotos(), 'id');
    const skippedPhotos: SkippedPhoto[] = [];
    for (const [photoIndex, photo] of newPhotos.entries()) {
      if (signal.aborted)
        throw new Error(`restore aborted after ${photoIndex} of ${newPhotos.length} photos`);
      onProgress(photoIndex, newPhotos.length);
      const reason = await restorePhoto(runtime, backup, photo);
      if (reason) skippedPhotos.push({ id: photo.id, title: photo.title, reason });
    }
    return { addedSpotCount, addedPhotoCount: newPhotos.length - skippedPhotos.length, skippedPhotos };
  } finally {
    await loadJournal(stores);
  }
}
