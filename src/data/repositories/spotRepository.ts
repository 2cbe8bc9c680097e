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
  /** Photos of the spot keep their coordinates; their `spotId` becomes null. */
  deleteSpot(spotId: string): Promise<void>;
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
    listSpots: () => table.selectRows('ORDER BY createdAtMs DESC'),
    async saveSpot(spot) {
      await table.insertRows([spot], 'update');
    },
    insertMissingSpots: (spots) => table.insertRows(spots, 'skip'),
    deleteSpot: (spotId) => table.deleteRows('WHERE id = ?', [spotId]),
  };
}
