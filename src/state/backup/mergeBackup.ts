import keyBy from 'lodash/keyBy';

import type { SkippedPhoto } from '@/domain/backup/backupProblem';
import { mergeSettings } from '@/domain/backup/mergeSettings';
import { MAX_PHOTO_BYTE_COUNT } from '@/domain/photos/sourceFile';

import type { AppRuntime } from '../createAppRuntime';
import { loadJournal } from '../loadJournal';
import type { OpenedBackup } from './openBackup';
import { restorePhoto } from './restorePhoto';
import type { TransferControl } from './transferControl';

export interface RestoreSummary {
  addedSpotCount: number;
  addedPhotoCount: number;
  skippedPhotos: SkippedPhoto[];
}

async function mergePhotos(
  runtime: AppRuntime,
  backup: OpenedBackup,
  { signal, onProgress }: TransferControl,
): Promise<Omit<RestoreSummary, 'addedSpotCount'>> {
  const { fileStorage } = runtime.dependencies;
  const storedPhotosById = keyBy(await runtime.repositories.photos.listPhotos(), 'id');
  const missingPhotos = backup.manifest.photos.filter(({ id, byteCount }) => {
    const storedPhoto = storedPhotosById[id];
    return !storedPhoto || (byteCount !== null && !fileStorage.hasFile(storedPhoto.filePath));
  });

  const skippedPhotos: SkippedPhoto[] = [];
  for (const [photoIndex, photo] of missingPhotos.entries()) {
    if (signal.aborted)
      throw new Error(`restore aborted after ${photoIndex} of ${missingPhotos.length} photos`);
    onProgress(photoIndex, missingPhotos.length);
    const reason = await restorePhoto(runtime, backup, photo, storedPhotosById[photo.id]).catch(
      (error: unknown) => {
        // On a full disk the remaining photos would fail too. One unreadable file must not block them.
        if (fileStorage.getFreeByteCount() < MAX_PHOTO_BYTE_COUNT) throw error;
        return 'copy-failed' as const;
      },
    );
    if (reason) skippedPhotos.push({ id: photo.id, title: photo.title, reason });
  }
  return { addedPhotoCount: missingPhotos.length - skippedPhotos.length, skippedPhotos };
}

/**
 * Adds the records and photo files of `backup` that the journal lacks. Each one is stored whole or not at all, so
 * after a failure or an abort (both reject) another call continues with the rest.
 */
export async function mergeBackup(
  runtime: AppRuntime,
  backup: OpenedBackup,
  control: TransferControl,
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

    return { addedSpotCount, ...(await mergePhotos(runtime, backup, control)) };
  } finally {
    await loadJournal(stores);
  }
}
