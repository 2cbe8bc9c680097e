import uniqueId from 'lodash/uniqueId';

import { type FileStorage, ImageDecodeError } from '@/services/file-storage/FileStorage';

import { type FileBytes, HEADLESS_IMAGE_CODEC, type ImageCodec } from './imageCodec';
import type { StorageStandIn } from './storageStandIn';

const DOCUMENTS_URI = 'file:///documents/';
const CACHE_URI = 'file:///cache/';

type FileOperation = 'copyFileIn' | 'deleteFile' | 'readByteCount' | 'readLeadingBytes' | 'createThumbnail';

/** A file system in memory. Its own read and write methods ignore the injected failures and a full disk. */
export interface FileStorageStandIn extends FileStorage {
  imageCodec: ImageCodec;
  /** Returns whether `operation` fails. `target` is its `relativePath` if it has one, else its URI. */
  shouldFail(operation: FileOperation, target: string): boolean;
  /** Awaited after the app stores a file, and with null `bytes` after it deletes one. */
  onStoredFileChange(relativePath: string, bytes: FileBytes | null): Promise<void>;
  /** Returns the sorted paths of the files in the documents directory. */
  listStoredPaths(): string[];
  /** Returns the sorted paths of the files in the cache directory. */
  listTemporaryPaths(): string[];
  /** Throws for a missing file. */
  readFile(uri: string): FileBytes;
  writeFile(uri: string, bytes: FileBytes): void;
  /** Returns the URI of the new file. */
  writeTemporaryFile(bytes: FileBytes): string;
}

/** Reverses `ImageCodec.getDisplayUri`. */
function toFileUri(uri: string): string {
  return uri.slice(uri.indexOf('#') + 1);
}

export function createFileStorageStandIn(storage: StorageStandIn): FileStorageStandIn {
  const bytesByUri = new Map<string, FileBytes>();

  function getDisplayUri(fileUri: string): string {
    const bytes = bytesByUri.get(fileUri);
    return bytes ? standIn.imageCodec.getDisplayUri(fileUri, bytes) : fileUri;
  }

  function listPaths(directoryUri: string): string[] {
    const uris = [...bytesByUri.keys()].filter((uri) => uri.startsWith(directoryUri));
    return uris.map((uri) => uri.slice(directoryUri.length)).sort();
  }

  function throwInjectedFailure(operation: FileOperation, target: string): void {
    if (standIn.shouldFail(operation, target)) throw new Error(`${operation} failed for ${target}`);
  }

  function throwIfDiskFull(): void {
    if (storage.isDiskFull) throw new Error('no space left on device');
  }

  async function renderThumbnail(sourceUri: string): Promise<FileBytes> {
    try {
      throwInjectedFailure('createThumbnail', sourceUri);
      return await standIn.imageCodec.renderThumbnail(standIn.readFile(sourceUri));
    } catch (cause) {
      throw new ImageDecodeError(`decoding failed for ${sourceUri}`, { cause });
    }
  }

  const standIn: FileStorageStandIn = {
    imageCodec: HEADLESS_IMAGE_CODEC,
    shouldFail: () => false,
    onStoredFileChange: async () => {},
    listStoredPaths: () => listPaths(DOCUMENTS_URI),
    listTemporaryPaths: () => listPaths(CACHE_URI),
    readFile(uri) {
      const bytes = bytesByUri.get(toFileUri(uri));
      if (!bytes) throw new Error(`uri must identify a file, received ${uri}`);
      return bytes;
    },
    writeFile: (uri, bytes) => void bytesByUri.set(toFileUri(uri), bytes),
    writeTemporaryFile(bytes) {
      const fileUri = uniqueId(CACHE_URI);
      bytesByUri.set(fileUri, bytes);
      return getDisplayUri(fileUri);
    },

    getFileUri: (relativePath) => getDisplayUri(DOCUMENTS_URI + relativePath),
    hasFile: (relativePath) => bytesByUri.has(DOCUMENTS_URI + relativePath),
    getFreeByteCount: () => (storage.isDiskFull ? 0 : Infinity),
    async copyFileIn(sourceUri, relativePath) {
      const bytes = standIn.readFile(sourceUri);
      throwInjectedFailure('copyFileIn', relativePath);
      throwIfDiskFull();
      bytesByUri.set(DOCUMENTS_URI + relativePath, bytes);
      await standIn.onStoredFileChange(relativePath, bytes);
    },
    async deleteFile(relativePath) {
      throwInjectedFailure('deleteFile', relativePath);
      bytesByUri.delete(DOCUMENTS_URI + relativePath);
      await standIn.onStoredFileChange(relativePath, null);
    },
    async readByteCount(uri) {
      throwInjectedFailure('readByteCount', uri);
      return standIn.readFile(uri).length;
    },
    readAllBytes: async (uri) => standIn.readFile(uri),
    async readLeadingBytes(uri, maxByteCount) {
      throwInjectedFailure('readLeadingBytes', uri);
      return Uint8Array.from(standIn.readFile(uri).subarray(0, maxByteCount));
    },
    async createThumbnail(sourceUri) {
      const thumbnailBytes = await renderThumbnail(sourceUri);
      throwIfDiskFull();
      return standIn.writeTemporaryFile(thumbnailBytes);
    },
    deleteTemporaryFile(uri) {
      if (toFileUri(uri).startsWith(CACHE_URI)) bytesByUri.delete(toFileUri(uri));
    },
  };
  return standIn;
}
