export type FileBytes = Uint8Array<ArrayBuffer>;

/** The graphics operations of the file stand-in. The browser supplies an implementation with real pixels. */
export interface ImageCodec {
  renderJpeg(svgDocument: string): Promise<FileBytes>;
  /** Rejects if `imageBytes` cannot be decoded. */
  renderThumbnail(imageBytes: FileBytes): Promise<FileBytes>;
  /** Returns a URI that an image view can load: `fileUri` itself, or any URI with `fileUri` as its fragment. */
  getDisplayUri(fileUri: string, bytes: FileBytes): string;
}

/** Returns a JPEG file that consists of one comment segment. */
function createCommentJpeg(comment: string): FileBytes {
  const commentBytes = new TextEncoder().encode(comment);
  const segmentLength = commentBytes.length + 2;
  return Uint8Array.from([
    0xff,
    0xd8,
    0xff,
    0xfe,
    segmentLength >> 8,
    segmentLength & 0xff,
    ...commentBytes,
    0xff,
    0xd9,
  ]);
}

/** For Jest, which displays nothing: its files have the structure of a JPEG, and no pixels. */
export const HEADLESS_IMAGE_CODEC: ImageCodec = {
  renderJpeg: async (svgDocument) => createCommentJpeg(svgDocument),
  renderThumbnail: async (imageBytes) => createCommentJpeg(`Thumbnail of ${imageBytes.length} bytes`),
  getDisplayUri: (fileUri) => fileUri,
};
