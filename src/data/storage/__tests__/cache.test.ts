import { z } from 'zod';

import { createMemoryKeyValueStore, createStorageStandIn } from '../../../../dev/stand-ins/storageStandIn';
import { defineCache } from '../cache';

const cache = defineCache('test/', z.object({ fetchedAtMs: z.number() }), 2);
const TWO_ENTRIES = { newer: { fetchedAtMs: 20 }, older: { fetchedAtMs: 10 } };

function createFullCache() {
  const storage = createStorageStandIn(createMemoryKeyValueStore(), jest.fn());
  return {
    storage,
    keyValueStore: storage.keyValueStore,
    entries: cache.addEntries(storage.keyValueStore, {}, TWO_ENTRIES),
  };
}

describe('cache', () => {
  it('reads back the entries that were added', async () => {
    expect(await cache.readEntries(createFullCache().keyValueStore)).toEqual(TWO_ENTRIES);
  });

  it('evicts the oldest entry beyond the limit from memory and storage', async () => {
    const { keyValueStore, entries } = createFullCache();

    const remainingEntries = cache.addEntries(keyValueStore, entries, { added: { fetchedAtMs: 30 } });

    expect(Object.keys(remainingEntries)).toEqual(['added', 'newer']);
    expect(await cache.readEntries(keyValueStore)).toEqual(remainingEntries);
  });

  it('evicts nothing when an entry is replaced', async () => {
    const { keyValueStore, entries } = createFullCache();

    cache.addEntries(keyValueStore, entries, { older: { fetchedAtMs: 30 } });

    expect(await cache.readEntries(keyValueStore)).toEqual({ ...TWO_ENTRIES, older: { fetchedAtMs: 30 } });
  });

  it('keeps an entry that is added after the clock was set back', () => {
    const { keyValueStore, entries } = createFullCache();

    expect(cache.addEntries(keyValueStore, entries, { added: { fetchedAtMs: 1 } })).toHaveProperty('added');
  });

  it.each(['{"fetchedAt', '{"fetchedAtMs":"yesterday"}', 'null'])(
    'removes the corrupt entry %s and keeps the other',
    async (json) => {
      const { keyValueStore } = createFullCache();
      await keyValueStore.setItem('test/older', json);

      expect(await cache.readEntries(keyValueStore)).toEqual({ newer: TWO_ENTRIES.newer });
      expect(await keyValueStore.getAllKeys()).toEqual(['test/newer']);
    },
  );

  it('leaves a key with another prefix untouched', async () => {
    const { keyValueStore } = createFullCache();
    await keyValueStore.setItem('settings/v1', '{}');

    await cache.readEntries(keyValueStore);

    expect(await keyValueStore.getItem('settings/v1')).toBe('{}');
  });

  it('does not remove an entry after a read error', async () => {
    const { storage, keyValueStore } = createFullCache();
    storage.canReadKeyValues = false;

    await cache.readEntries(keyValueStore);

    expect(await keyValueStore.getAllKeys()).toHaveLength(2);
  });

  it('returns an added entry although the disk is full', () => {
    const { storage, keyValueStore, entries } = createFullCache();
    storage.isDiskFull = true;

    expect(cache.addEntries(keyValueStore, entries, { added: { fetchedAtMs: 30 } })).toHaveProperty('added');
  });
});
