import type { Photo } from '@/domain/photos/photo';

import { createTable, type Table } from '../database/createTable';
import type { DatabaseProvider } from '../database/database';

export interface PhotoRepository {
  /** Latest capture time first. */
  listPhotos(): Promise<Photo[]>;
  /** Inserts `photo`, or updates the row with its id. Resolves to the row, whose `spotId` is null if the spot is deleted. */
  savePhoto(photo: Photo): Promise<Photo>;
  deletePhoto(photoId: string): Promise<void>;
}

export function createPhotoTable(getDatabase: DatabaseProvider): Table<Photo> {
  return createTable<Photo>(getDatabase, 'photos', [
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
}

export function createPhotoRepository(getDatabase: DatabaseProvider): PhotoRepository {
  const table = createPhotoTable(getDatabase);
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
    deletePhoto: (photoId) => table.deleteRows('WHERE id = ?', [photoId]),
  };
}
