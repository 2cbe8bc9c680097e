import type { Photo } from '@/domain/photos/photo';

import { createTable } from '../database/createTable';
import type { DatabaseProvider } from '../database/database';

export interface PhotoRepository {
  /** Latest capture time first. */
  listPhotos(): Promise<Photo[]>;
  /** Inserts `photo`, or updates the row with its id. Resolves to the row, whose `spotId` is null if the spot is deleted. */
  savePhoto(photo: Photo): Promise<Photo>;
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
    listPhotos: () => table.selectRows('ORDER BY takenAtMs DESC, createdAtMs DESC'),
    async savePhoto(photo) {
      const database = await getDatabase();
      const [spot] = await database.getAllAsync<{ id: string }>('SELECT id FROM spots WHERE id = ?', [
        photo.spotId,
      ]);
      const row = { ...photo, spotId: spot?.id ?? null };
      await table.insertRows([row], 'update');
      return row;
    },
    insertMissingPhotos: (photos) => table.insertRows(photos, 'skip'),
    deletePhoto: (photoId) => table.deleteRows('WHERE id = ?', [photoId]),
  };
}
