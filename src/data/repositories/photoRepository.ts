import type { Photo } from '@/domain/photos/photo';

import { createTable } from '../database/createTable';
import type { DatabaseProvider } from '../database/database';

export interface PhotoRepository {
  /** Latest capture time first. */
  listPhotos(): Promise<Photo[]>;
  /** Inserts `photo`, or updates the row with its id. */
  savePhoto(photo: Photo): Promise<void>;
  /** Inserts the `photos` whose id is not stored yet, and resolves to their count. */
  insertMissingPhotos(photos: readonly Photo[]): Promise<number>;
  deletePhoto(photoId: string): Promise<void>;
}

export function createPhotoRepository(getDatabase: DatabaseProvider): PhotoRepository {
  const table = createTable<Photo>(getDatabase, 'photos', [
    'id',
    'filePath',
    'thumbnailPath',
    'title',
    'kind',
    'takenAtMs',
    'utcOffsetMinutes',
    'latitude',
    'longitude',
    'spotId',
    'camera',
    'lens',
    'focalMm',
    'aperture',
    'shutter',
    'iso',
    'note',
    'createdAtMs',
  ]);

  return {
    listPhotos: () => table.selectRows('ORDER BY takenAtMs DESC'),
    async savePhoto(photo) {
      await table.insertRows([photo], 'update');
    },
    insertMissingPhotos: (photos) => table.insertRows(photos, 'skip'),
    deletePhoto: (photoId) => table.deleteRows('WHERE id = ?', [photoId]),
  };
}
