/** The phone has no decoder for an image file, or the file is damaged. */
export class ImageDecodeError extends Error {}

/** A `relativePath` is relative to the documents directory. A `uri` is absolute. */
export interface FileStorage {
  getFileUri(relativePath: string): string;
  hasFile(relativePath: string): boolean;
  getFreeByteCount(): number;
  /** Creates parent directories and replaces an existing file. The file appears whole or not at all. */
  copyFileIn(sourceUri: string, relativePath: string): Promise<void>;
  /** A missing file is not an error. */
  deleteFile(relativePath: string): Promise<void>;
  /** Resolves to the size without reading the content, and rejects for a missing file. */
  readByteCount(uri: string): Promise<number>;
  readAllBytes(uri: string): Promise<Uint8Array>;
  /** Reads the start of a file of the app, or all of it if it has fewer than `maxByteCount` bytes. */
  readLeadingBytes(uri: string, maxByteCount: number): Promise<Uint8Array<ArrayBuffer>>;
  /**
   * Writes an upright JPEG with a long edge of `THUMBNAIL_LONG_EDGE_PX` to a temporary file, and resolves to
   * its URI. Rejects with `ImageDecodeError` if the source is the cause.
   */
  createThumbnail(sourceUri: string): Promise<string>;
  /** Ignores a `uri` outside the cache directory. It never throws, since the system also clears that directory. */
  deleteTemporaryFile(uri: string): void;
}
