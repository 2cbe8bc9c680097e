import { EMPTY_METADATA } from '@/domain/photos/parsePhotoMetadata';

import { embedExif, encodeExif } from '../../../../dev/sample-data/photos/embedExif';
import { createFileStorageStandIn } from '../../../../dev/stand-ins/fileStorageStandIn';
import { prepareSourceFile } from '../prepareSourceFile';

const JPEG_BYTES = embedExif(Uint8Array.of(0xff, 0xd8, 0xff, 0xd9), { iso: [400] });

function padBytes(bytes, byteCount) {
  const paddedBytes = new Uint8Array(byteCount);
  paddedBytes.set(bytes);
  return paddedBytes;
}

function createRiffChunk(name, content) {
  const size = Buffer.alloc(4);
  size.writeUInt32LE(content.length);
  return Buffer.concat([Buffer.from(name), size, content]);
}

function createFixture(bytes) {
  const storage = { isDiskFull: false };
  const files = createFileStorageStandIn(storage);
  const source = { uri: files.writeTemporaryFile(bytes), fileName: 'photo.jpeg' };
  return {
    storage,
    files,
    readSpy: jest.spyOn(files, 'readLeadingBytes'),
    prepareFile: () => prepareSourceFile(files, source),
  };
}

describe('prepareSourceFile', () => {
  it('refuses a file over 100 MB without reading it', async () => {
    const { readSpy, prepareFile } = createFixture(padBytes(JPEG_BYTES, 100_000_001));

    expect(await prepareFile()).toEqual({ status: 'failed', failure: 'too-large' });
    expect(readSpy).not.toHaveBeenCalled();
  });

  it('reads at most 1 MB at a time of a 100 MB JPEG', async () => {
    const { readSpy, prepareFile } = createFixture(padBytes(JPEG_BYTES, 100_000_000));

    expect((await prepareFile()).file.metadata.iso).toBe(400);
    expect(readSpy.mock.calls.map(([, maxByteCount]) => maxByteCount)).toEqual([16, 1_000_000]);
  });

  it('refuses a file that is not an image from its signature alone', async () => {
    const { readSpy, prepareFile } = createFixture(Buffer.from('Tripod, filters, spare battery'));

    expect(await prepareFile()).toEqual({ status: 'failed', failure: 'not-an-image' });
    expect(readSpy.mock.calls).toEqual([[expect.any(String), 16]]);
  });

  it('finds metadata after 2 MB of pixels in a WebP file', async () => {
    const chunks = [
      createRiffChunk('VP8 ', Buffer.alloc(2_000_000)),
      createRiffChunk('EXIF', Buffer.from(encodeExif({ iso: [800] }))),
    ];
    const { prepareFile } = createFixture(
      createRiffChunk('RIFF', Buffer.concat([Buffer.from('WEBP'), ...chunks])),
    );

    expect((await prepareFile()).file).toMatchObject({ extension: 'webp', metadata: { iso: 800 } });
  });

  it('accepts a photo whose metadata cannot be read', async () => {
    const { readSpy, prepareFile } = createFixture(JPEG_BYTES);
    readSpy.mockResolvedValueOnce(JPEG_BYTES).mockRejectedValueOnce(new RangeError('allocation failed'));

    expect(await prepareFile()).toMatchObject({ status: 'ready', file: { metadata: EMPTY_METADATA } });
  });

  it.each([
    ['readByteCount', 'unreadable'],
    ['readLeadingBytes', 'unreadable'],
    ['createThumbnail', 'undecodable'],
  ])('reports a failure of %s as %s', async (failingOperation, failure) => {
    const { files, prepareFile } = createFixture(JPEG_BYTES);
    files.shouldFail = (operation) => operation === failingOperation;

    expect(await prepareFile()).toEqual({ status: 'failed', failure });
  });

  it('distinguishes a full disk from a damaged file', async () => {
    const { storage, prepareFile } = createFixture(JPEG_BYTES);
    storage.isDiskFull = true;

    expect(await prepareFile()).toEqual({ status: 'failed', failure: 'write-failed' });
  });
});
