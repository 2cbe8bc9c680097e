import noop from 'lodash/noop';
import unionBy from 'lodash/unionBy';
import { createStore, type StoreApi } from 'zustand';

import type { Repositories } from '@/data/repositories/createRepositories';
import type { SunsetScoreRecord } from '@/domain/scoring/sunsetScoreRecord';

export interface SunsetScoresState {
  records: readonly SunsetScoreRecord[];
  /** Keeps `records` after a failure, which the stores of spots and photos report. */
  loadScores(): Promise<void>;
  /** Replaces the records of the same date and location. Rejects, and changes nothing, if the write fails. */
  saveScores(records: readonly SunsetScoreRecord[]): Promise<void>;
}

function getRecordKey({ isoDate, latitude, longitude }: SunsetScoreRecord): string {
  return `${isoDate},${latitude},${longitude}`;
}

export function createSunsetScoreStore({ sunsetScores }: Repositories): StoreApi<SunsetScoresState> {
  return createStore<SunsetScoresState>((set, get) => ({
    records: [],
    loadScores: () => sunsetScores.listScores().then((records) => set({ records }), noop),

    async saveScores(records) {
      await sunsetScores.saveScores(records);
      set({ records: unionBy(records, get().records, getRecordKey) });
    },
  }));
}
