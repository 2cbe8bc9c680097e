import sortedIndexBy from 'lodash/sortedIndexBy';
import { createStore, type StoreApi } from 'zustand';

import type { Repositories } from '@/data/repositories/createRepositories';
import { createPendingPhotoWrites, type PendingPhotoWrite } from '@/data/storage/pendingPhotoWrites';
import type { Photo, PhotoDetails } from '@/domain/photos/photo';
import { getPhotoPaths } from '@/domain/photos/photoPaths';
import type { PreparedFile, SourceFile } from '@/domain/photos/sourceFile';

import type { AppDependencies } from '../AppDependencies';
import { createTaskQueue } from '../createTaskQueue';
import { type LoadStatus, toLoadFailure } from './loadStatus';

interface PhotoSource {
  uri: string;
  /** Null for a restored photo in a format that this phone cannot decode. */
  thumbnailUri: string | null;
}

/**
 * A photo exists exactly when its row does: the files are written before the row and deleted after it. A write
 * changes `photos` only after the database has accepted it, and rejects otherwise.
 */
export interface PhotosState {
  /** Latest capture time first. */
  photos: readonly Photo[];
  loadStatus: LoadStatus;
  /** Files for the editor or the batch import. They are not route parameters, so that a link cannot name a file. */
  stagedFiles: readonly SourceFile[];
  stageFiles(files: readonly SourceFile[]): void;
  loadPhotos(): Promise<void>;
  /** On failure no file remains in storage, and `file` is intact for another attempt. */
  addPhoto(file: PreparedFile, details: PhotoDetails): Promise<Photo>;
  /** Stores a complete `photo` as `addPhoto` does, but leaves `photos` unchanged until the next `loadPhotos`. */
  writePhoto(file: PhotoSource, photo: Photo): Promise<Photo>;
  /** Copies in whichever of the two files of the stored `photo` is missing. Its row does not change. */
  writeMissingFiles(file: PhotoSource, photo: Photo): Promise<void>;
  updatePhoto(photoId: string, details: PhotoDetails): Promise<void>;
  deletePhoto(photoId: string): Promise<void>;
}

export function createPhotoStore(
  { clock, createId, fileStorage, keyValueStore }: AppDependencies,
  repositories: Repositories,
): StoreApi<PhotosState> {
  const pendingWrites = createPendingPhotoWrites(keyValueStore);
  // A load treats every pending write as interrupted, so it must never overlap a write.
  const enqueueTask = createTaskQueue();

  /** If a file cannot be deleted, the write stays pending and the next load tries again. */
  async function deletePhotoFiles({ id, filePath, thumbnailPath }: PendingPhotoWrite): Promise<void> {
    const results = await Promise.allSettled([
      fileStorage.deleteFile(filePath),
      fileStorage.deleteFile(thumbnailPath),
    ]);
    if (results.every(({ status }) => status === 'fulfilled')) await pendingWrites.removeWrite(id);
  }

  async function writePhoto(file: PhotoSource, photo: Photo): Promise<Photo> {
    await pendingWrites.addWrite(photo);
    try {
      await fileStorage.copyFileIn(file.uri, photo.filePath);
      if (file.thumbnailUri !== null) await fileStorage.copyFileIn(file.thumbnailUri, photo.thumbnailPath);
      const storedPhoto = await repositories.photos.savePhoto(photo);
      await pendingWrites.removeWrite(photo.id);
      return storedPhoto;
    } catch (error) {
      await deletePhotoFiles(photo);
      throw error;
    }
  }

  async function writeMissingFile(sourceUri: string, relativePath: string): Promise<void> {
    if (!fileStorage.hasFile(relativePath)) await fileStorage.copyFileIn(sourceUri, relativePath);
  }

  async function resolveInterruptedWrites(storedPhotos: readonly Photo[]): Promise<void> {
    for (const write of await pendingWrites.listWrites()) {
      const hasRow = storedPhotos.some((photo) => photo.id === write.id);
      await (hasRow ? pendingWrites.removeWrite(write.id) : deletePhotoFiles(write));
    }
  }

  return createStore<PhotosState>((set, get) => {
    function getPhoto(photoId: string): Photo {
      const photo = get().photos.find(({ id }) => id === photoId);
      if (!photo) throw new Error(`photoId must identify a stored photo, received ${photoId}`);
      return photo;
    }

    function upsertPhoto(storedPhoto: Photo): void {
      const photos = get().photos.filter(({ id }) => id !== storedPhoto.id);
      const index = sortedIndexBy(photos, storedPhoto, ({ takenAtMs }) => -takenAtMs);
      photos.splice(index, 0, storedPhoto);
      set({ photos });
    }

    return {
      photos: [],
      loadStatus: 'loading',
      stagedFiles: [],
      stageFiles: (stagedFiles) => set({ stagedFiles }),
      writePhoto: (file, photo) => enqueueTask(() => writePhoto(file, photo)),

      writeMissingFiles: (file, photo) =>
        enqueueTask(async () => {
          await writeMissingFile(file.uri, photo.filePath);
          if (file.thumbnailUri !== null) await writeMissingFile(file.thumbnailUri, photo.thumbnailPath);
        }),

      loadPhotos: () =>
        enqueueTask(async () => {
          try {
            const photos = await repositories.photos.listPhotos();
            await resolveInterruptedWrites(photos);
            set({ photos, loadStatus: 'ready' });
          } catch (error) {
            set({ loadStatus: toLoadFailure(error) });
          }
        }),

      addPhoto: (file, details) =>
        enqueueTask(async () => {
          const id = createId();
          const paths = getPhotoPaths(id, file.extension);
          const photo = await writePhoto(file, { ...details, ...paths, id, createdAtMs: clock.getNowMs() });
          upsertPhoto(photo);
          return photo;
        }),

      updatePhoto: (photoId, details) =>
        enqueueTask(async () => {
          upsertPhoto(await repositories.photos.savePhoto({ ...getPhoto(photoId), ...details }));
        }),

      deletePhoto: (photoId) =>
        enqueueTask(async () => {
          const photo = getPhoto(photoId);
          await pendingWrites.addWrite(photo);
          await repositories.photos.deletePhoto(photoId);
          set({ photos: get().photos.filter(({ id }) => id !== photoId) });
          await deletePhotoFiles(photo);
        }),
    };
  });
}
