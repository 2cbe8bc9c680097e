import type { z } from 'zod';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Returns the JSON value under `key`, or null if it is absent or fails `schema`. A storage error rejects. */
export async function readStoredJson<Value>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const json = await keyValueStore.getItem(key);
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
