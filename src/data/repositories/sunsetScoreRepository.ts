import type { SunsetScoreRecord } from '@/domain/scoring/sunsetScoreRecord';

import { createTable } from '../database/createTable';
import type { DatabaseProvider } from '../database/database';

export interface SunsetScoreRepository {
  listScores(): Promise<SunsetScoreRecord[]>;
  /** Replaces any stored score of the same date and location. */
  saveScores(records: readonly SunsetScoreRecord[]): Promise<void>;
}

export function createSunsetScoreRepository(getDatabase: DatabaseProvider): SunsetScoreRepository {
  const table = createTable<SunsetScoreRecord>(getDatabase, 'sunsetScores', [
    'isoDate',
    'latitude',
    'longitude',
    'score',
  ]);

  return {
    listScores: () => table.selectRows(),
    async saveScores(records) {
      await table.insertRows(records, 'update');
    },
  };
}
