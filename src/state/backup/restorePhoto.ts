import type { SkippedPhoto } from '@/domain/backup/backupProblem';
import { getFileExtension, type ManifestPhoto } from '@/domain/backup/manifest';
import type { Photo } from '@/domain/photos/photo';
import { getPhotoPaths } from '@/domain/photos/photoPaths';
import { MAX_PHOTO_BYTE_COUNT } from '@/domain/photos/sourceFile';
import { type FileStorage, ImageDecodeError } from '@/services/file-storage/FileStorage';

import type { AppRuntime } from '../createAppRuntime';
import type { OpenedBackup } from './openBackup';

/** Resolves to null if this phone has no decoder for a format that the old one had. The original is still restored. */
function createOptionalThumbnail(fileStorage: FileStorage, uri: string): Promise<string | null> {
  return fileStorage.createThumbnail(uri).catch((error: unknown) => {
    if (error instanceof ImageDecodeError) return null;
    throw error;
  });
}

/**
 * Adds a photo of `backup` to the journal, or only its missing files if the journal has it as `storedPhoto`.
 * Resolves to why it was skipped, or to null once it is stored. Rejects if a read or a write fails.
 */
export async function restorePhoto(
  { dependencies: { fileStorage }, repositories, stores }: AppRuntime,
  backup: OpenedBackup,
  { file, byteCount, ...details }: ManifestPhoto,
  storedPhoto: Photo | undefined,
): Promise<SkippedPhoto['reason'] | null> {
  const photo = { ...details, ...getPhotoPaths(details.id, getFileExtension(file)) };
  // The photo had no file on the old phone either.
  if (byteCount === null) {
    if (!storedPhoto) await repositories.photos.savePhoto(photo);
    return null;
  }

  const uri = backup.findFileUri(file);
  if (uri === null) return 'missing';
  const actualByteCount = await fileStorage.readByteCount(uri);
  if (actualByteCount < byteCount) return 'incomplete';
  if (actualByteCount > MAX_PHOTO_BYTE_COUNT) return 'too-large';

  const { writePhoto, writeMissingFiles } = stores.photos.getState();
  const source = { uri, thumbnailUri: await createOptionalThumbnail(fileStorage, uri) };
  try {
    await (storedPhoto ? writeMissingFiles(source, storedPhoto) : writePhoto(source, photo));
    return null;
  } finally {
    if (source.thumbnailUri) fileStorage.deleteTemporaryFile(source.thumbnailUri);
  }
}
