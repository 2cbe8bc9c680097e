import compact from 'lodash/compact';
import noop from 'lodash/noop';
import { z } from 'zod';

import { type KeyValueStore, readStoredJson } from './keyValueStore';

const KEY_PREFIX = 'pending-photo-write/v1/';

const pendingWriteSchema = z.object({ id: z.string(), filePath: z.string(), thumbnailPath: z.string() });

/** A photo that is being saved or deleted, whose files can therefore exist without a row. */
export type PendingPhotoWrite = z.infer<typeof pendingWriteSchema>;

/**
 * A log of the writes in progress, from which the next load removes the files of an interrupted one.
 * No method rejects: a full disk must not prevent the deletion that would free it.
 */
interface PendingPhotoWrites {
  listWrites(): Promise<PendingPhotoWrite[]>;
  addWrite(write: PendingPhotoWrite): Promise<void>;
  removeWrite(photoId: string): Promise<void>;
}

export function createPendingPhotoWrites(keyValueStore: KeyValueStore): PendingPhotoWrites {
  async function readWrites(): Promise<PendingPhotoWrite[]> {
    const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    return compact(
      await Promise.all(keys.map((key) => readStoredJson(keyValueStore, key, pendingWriteSchema))),
    );
  }

  return {
    listWrites: () => readWrites().catch(() => []),
    addWrite: ({ id, filePath, thumbnailPath }) =>
      keyValueStore.setItem(KEY_PREFIX + id, JSON.stringify({ id, filePath, thumbnailPath })).catch(noop),
    removeWrite: (photoId) => keyValueStore.removeItem(KEY_PREFIX + photoId).catch(noop),
  };
}
