import type { Spot } from '@/domain/spots/spot';

import { createTable } from '../database/createTable';
import type { DatabaseProvider } from '../database/database';

export interface SpotRepository {
  /** Newest first. */
  listSpots(): Promise<Spot[]>;
  /** Inserts `spot`, or updates the row with its id. */
  saveSpot(spot: Spot): Promise<void>;
  /** Inserts the `spots` whose id is not stored yet, and resolves to their count. */
  insertMissingSpots(spots: readonly Spot[]): Promise<number>;
  /** Resolves to the ids of the spot's photos. They keep their coordinates; their `spotId` becomes null. */
  deleteSpot(spotId: string): Promise<string[]>;
  /** Reverses `deleteSpot`, except for photos that have been given another spot. It is idempotent. */
  restoreSpot(spot: Spot, photoIds: readonly string[]): Promise<void>;
}

export function createSpotRepository(getDatabase: DatabaseProvider): SpotRepository {
  const table = createTable<Spot>(getDatabase, 'spots', [
    'id',
    'name',
    'latitude',
    'longitude',
    'timeZone',
    'note',
    'source',
    'famousId',
    'eastRidgeDeg',
    'westRidgeDeg',
    'createdAtMs',
    'updatedAtMs',
  ]);

  return {
    listSpots: () => table.selectRows('ORDER BY createdAtMs DESC, id'),

    async saveSpot(spot) {
      await table.insertRows([spot], 'update');
    },

    insertMissingSpots: (spots) => table.insertRows(spots, 'skip'),

    async deleteSpot(spotId) {
      const database = await getDatabase();
      const photos = await database.getAllAsync<{ id: string }>('SELECT id FROM photos WHERE spotId = ?', [
        spotId,
      ]);
      await table.deleteRows('WHERE id = ?', [spotId]);
      return photos.map((photo) => photo.id);
    },

    async restoreSpot(spot, photoIds) {
      const database = await getDatabase();
      await table.insertRows([spot], 'skip');
      await database.runAsync(
        'UPDATE photos SET spotId = ? WHERE spotId IS NULL AND id IN (SELECT value FROM json_each(?))',
        [spot.id, JSON.stringify(photoIds)],
      );
    },
  };
}
