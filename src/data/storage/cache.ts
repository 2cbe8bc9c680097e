import type { z } from 'zod';

import { type KeyValueStore, readStoredJson } from './keyValueStore';

interface CacheEntry {
  fetchedAtMs: number;
}

export type CacheEntries<Entry> = Readonly<Record<string, Entry>>;

/** Service responses with one storage key each. A storage error costs the cached copy only, so it is not reported. */
export interface Cache<Entry> {
  /** Reads every valid entry and removes the corrupt ones. */
  readEntries(keyValueStore: KeyValueStore): Promise<CacheEntries<Entry>>;
  /** Returns `entries` plus `additions`, without the oldest beyond the limit, and stores the change in the background. */
  addEntries(
    keyValueStore: KeyValueStore,
    entries: CacheEntries<Entry>,
    additions: CacheEntries<Entry>,
  ): CacheEntries<Entry>;
}

export function defineCache<Entry extends CacheEntry>(
  keyPrefix: string,
  schema: z.ZodType<Entry>,
  maxEntryCount: number,
): Cache<Entry> {
  return {
    async readEntries(keyValueStore) {
      const entries: Record<string, Entry> = {};
      const storageKeys = await keyValueStore.getAllKeys().catch(() => []);
      const reads = storageKeys
        .filter((storageKey) => storageKey.startsWith(keyPrefix))
        .map(async (storageKey) => {
          const entry = await readStoredJson(keyValueStore, storageKey, schema);
          if (entry) entries[storageKey.slice(keyPrefix.length)] = entry;
          else await keyValueStore.removeItem(storageKey);
        });
      await Promise.allSettled(reads);
      return entries;
    },

    addEntries(keyValueStore, entries, additions) {
      const addedEntries = Object.entries(additions);
      const previousEntries = Object.entries(entries)
        .filter(([key]) => !(key in additions))
        .sort(([, first], [, second]) => second.fetchedAtMs - first.fetchedAtMs);
      const newestFirst = [...addedEntries, ...previousEntries];

      void Promise.allSettled([
        ...addedEntries.map(([key, entry]) => keyValueStore.setItem(keyPrefix + key, JSON.stringify(entry))),
        ...newestFirst.slice(maxEntryCount).map(([key]) => keyValueStore.removeItem(keyPrefix + key)),
      ]);
      return Object.fromEntries(newestFirst.slice(0, maxEntryCount));
    },
  };
}
