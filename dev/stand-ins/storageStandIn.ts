import once from 'lodash/once';

import type { Database } from '@/data/database/database';
import type { KeyValueStore } from '@/data/storage/keyValueStore';

/** The database and the key-value store, with switches for the failures of a phone's storage. */
export interface StorageStandIn {
  /** Makes every write fail. */
  isDiskFull: boolean;
  canOpenDatabase: boolean;
  canReadKeyValues: boolean;
  keyValueStore: KeyValueStore;
  openDatabase(): Promise<Database>;
}

export function createMemoryKeyValueStore(): KeyValueStore {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async (key) => void valuesByKey.delete(key),
    getAllKeys: async () => [...valuesByKey.keys()],
  };
}

export function createStorageStandIn(
  keyValueStore: KeyValueStore,
  openDatabase: () => Promise<Database>,
): StorageStandIn {
  // One connection keeps an in-memory database across a restart of the app.
  const getConnection = once(openDatabase);

  function runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    return standIn.isDiskFull ? Promise.reject(new Error('database or disk is full')) : write();
  }

  const standIn: StorageStandIn = {
    isDiskFull: false,
    canOpenDatabase: true,
    canReadKeyValues: true,
    keyValueStore: {
      getItem: (key) =>
        standIn.canReadKeyValues
          ? keyValueStore.getItem(key)
          : Promise.reject(new Error(`read of key ${key} failed`)),
      setItem: (key, value) => runWrite(() => keyValueStore.setItem(key, value)),
      removeItem: (key) => keyValueStore.removeItem(key),
      getAllKeys: () => keyValueStore.getAllKeys(),
    },
    async openDatabase() {
      if (!standIn.canOpenDatabase) throw new Error('unable to open database file');
      const connection = await getConnection();
      return {
        execAsync: (sql) => connection.execAsync(sql),
        runAsync: (sql, parameters) => runWrite(() => connection.runAsync(sql, parameters)),
        getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
        withTransactionAsync: (task) => connection.withTransactionAsync(task),
      };
    },
  };
  return standIn;
}
