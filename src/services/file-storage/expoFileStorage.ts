import { File, FileMode, Paths } from 'expo-file-system';
import attempt from 'lodash/attempt';

import { createThumbnail } from './createThumbnail';
import type { FileStorage } from './FileStorage';

/** Android allocates each read on the Java heap, which a 100 MB read could exhaust. */
const READ_CHUNK_BYTE_COUNT = 1_000_000;

function getDocumentFile(relativePath: string): File {
  return new File(Paths.document, relativePath);
}

/** Not for a `content://` URI: its handle does not retain the file descriptor, which a garbage collection then closes. */
async function readLeadingBytes(uri: string, maxByteCount: number): Promise<Uint8Array<ArrayBuffer>> {
  const file = new File(uri);
  const bytes = new Uint8Array(Math.min(file.size, maxByteCount));
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTE_COUNT) {
      bytes.set(handle.readBytes(Math.min(READ_CHUNK_BYTE_COUNT, bytes.length - offset)), offset);
    }
    return bytes;
  } finally {
    handle.close();
  }
}

export function createExpoFileStorage(): FileStorage {
  return {
    getFileUri: (relativePath) => getDocumentFile(relativePath).uri,
    hasFile: (relativePath) => getDocumentFile(relativePath).exists,
    getFreeByteCount: () => Paths.availableDiskSpace,
    readAllBytes: (uri) => new File(uri).bytes(),
    readLeadingBytes,
    createThumbnail,

    async copyFileIn(sourceUri, relativePath) {
      const destination = getDocumentFile(relativePath);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      // The move is a rename, so an interrupted copy leaves nothing at `relativePath`.
      const partialFile = new File(Paths.cache, `${destination.name}.partial`);
      try {
        await new File(sourceUri).copy(partialFile, { overwrite: true });
        await partialFile.move(destination, { overwrite: true });
      } catch (error) {
        attempt(() => partialFile.delete());
        throw error;
      }
    },

    async deleteFile(relativePath) {
      const file = getDocumentFile(relativePath);
      if (file.exists) file.delete();
    },

    async readByteCount(uri) {
      const file = new File(uri);
      if (!file.exists) throw new Error(`uri must identify a readable file, received ${uri}`);
      return file.size;
    },

    deleteTemporaryFile(uri) {
      if (uri.startsWith(Paths.cache.uri)) attempt(() => new File(uri).delete());
    },
  };
}
