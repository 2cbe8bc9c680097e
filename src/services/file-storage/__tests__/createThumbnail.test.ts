import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { createThumbnail } from '../createThumbnail';
import { ImageDecodeError } from '../FileStorage';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/source';
const THUMBNAIL_URI = 'file:///cache/thumbnail.jpg';

function mockDecodedImage(properties = {}) {
  const image = { width: 512, height: 384, isAnimated: false, release: jest.fn(), ...properties };
  const thumbnail = { saveAsync: jest.fn().mockResolvedValue({ uri: THUMBNAIL_URI }), release: jest.fn() };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => thumbnail,
    release: jest.fn(),
  };
  Image.loadAsync.mockResolvedValue(image);
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, thumbnail, context };
}

afterEach(() => jest.resetAllMocks());

describe('createThumbnail', () => {
  it('writes the thumbnail from the downsampled image', async () => {
    const { image } = mockDecodedImage();

    expect(await createThumbnail(SOURCE_URI)).toBe(THUMBNAIL_URI);
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(image);
  });

  it('passes the URI of an animated image, which is not a bitmap on Android', async () => {
    mockDecodedImage({ isAnimated: true });

    await createThumbnail(SOURCE_URI);

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(SOURCE_URI);
  });

  it('resizes a portrait image by its height', async () => {
    const { context } = mockDecodedImage({ width: 300, height: 400 });

    await createThumbnail(SOURCE_URI);

    expect(context.resize).toHaveBeenCalledWith({ height: 512 });
  });

  it('rejects with ImageDecodeError if the source does not load', async () => {
    Image.loadAsync.mockRejectedValue(new Error('Failed to load an image'));

    await expect(createThumbnail(SOURCE_URI)).rejects.toThrow(ImageDecodeError);
  });

  it('retains no copy of the image after a failed write', async () => {
    const { image, thumbnail, context } = mockDecodedImage();
    thumbnail.saveAsync.mockRejectedValue(new Error('no space left on device'));

    await expect(createThumbnail(SOURCE_URI)).rejects.toThrow('no space left on device');

    for (const { release } of [image, thumbnail, context]) expect(release).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});
