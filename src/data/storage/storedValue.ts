import type { z } from 'zod';

import { type KeyValueStore, readStoredJson } from './keyValueStore';

export interface StoredValue<Value> {
  key: string;
  /** Resolves to null if the value is absent or corrupt. */
  readValue(keyValueStore: KeyValueStore): Promise<Value | null>;
  writeValue(keyValueStore: KeyValueStore, value: Value): Promise<void>;
}

/** Defines one JSON value under `key`. The key ends in the format version. */
export function defineStoredValue<Value>(key: string, schema: z.ZodType<Value>): StoredValue<Value> {
  return {
    key,
    readValue: (keyValueStore) => readStoredJson(keyValueStore, key, schema),
    writeValue: (keyValueStore, value) => keyValueStore.setItem(key, JSON.stringify(value)),
  };
}
