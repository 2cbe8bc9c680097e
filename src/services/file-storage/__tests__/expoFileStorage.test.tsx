// Runs on the in-memory native module that expo-file-system supplies for Jest.
import { File, Paths } from 'expo-file-system';

import { createExpoFileStorage } from '../expoFileStorage';

const fileStorage = createExpoFileStorage();

function writeCacheFile(fileName, content) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

describe('expoFileStorage', () => {
  it('copies a file into a directory that does not exist yet', async () => {
    await fileStorage.copyFileIn(writeCacheFile('source.jpg', 'pixels').uri, 'new/copy.jpg');

    expect(await new File(fileStorage.getFileUri('new/copy.jpg')).text()).toBe('pixels');
  });

  it('replaces an existing file', async () => {
    await fileStorage.copyFileIn(writeCacheFile('source.jpg', 'partial').uri, 'photos/replaced.jpg');

    await fileStorage.copyFileIn(writeCacheFile('source.jpg', 'complete').uri, 'photos/replaced.jpg');

    expect(await new File(fileStorage.getFileUri('photos/replaced.jpg')).text()).toBe('complete');
  });

  it('deletes a stored file', async () => {
    await fileStorage.copyFileIn(writeCacheFile('source.jpg', 'pixels').uri, 'photos/deleted.jpg');

    await fileStorage.deleteFile('photos/deleted.jpg');

    expect(fileStorage.hasFile('photos/deleted.jpg')).toBe(false);
  });

  it('accepts the deletion of a missing file', async () => {
    await expect(fileStorage.deleteFile('photos/missing.jpg')).resolves.toBeUndefined();
  });

  it('rejects the size of a missing file', async () => {
    await expect(fileStorage.readByteCount(fileStorage.getFileUri('photos/missing.jpg'))).rejects.toThrow(
      'missing.jpg',
    );
  });

  it.each([16, 1_500_000, 100_000_000])(
    'reads at most %d leading bytes of a 2.5 MB file',
    async (maxByteCount) => {
      const content = new Uint8Array(2_500_000).map((_, index) => index % 251);

      const bytes = await fileStorage.readLeadingBytes(
        writeCacheFile('large.png', content).uri,
        maxByteCount,
      );

      expect(Buffer.compare(bytes, content.subarray(0, maxByteCount))).toBe(0);
    },
  );

  it('deletes a temporary file', () => {
    const file = writeCacheFile('picked.jpg', 'pixels');

    fileStorage.deleteTemporaryFile(file.uri);

    expect(file.exists).toBe(false);
  });

  it('does not delete a stored file as a temporary one', async () => {
    await fileStorage.copyFileIn(writeCacheFile('source.jpg', 'pixels').uri, 'photos/kept.jpg');

    fileStorage.deleteTemporaryFile(fileStorage.getFileUri('photos/kept.jpg'));

    expect(fileStorage.hasFile('photos/kept.jpg')).toBe(true);
  });
});
