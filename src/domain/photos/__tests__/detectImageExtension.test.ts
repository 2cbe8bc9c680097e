import { detectImageExtension } from '../detectImageExtension';

const detectExtension = (signature, fileName = 'photo.jpeg') =>
  detectImageExtension(Buffer.from(signature, 'latin1'), fileName);

describe('detectImageExtension', () => {
  it.each([
    ['jpg', '\xFF\xD8\xFF\xE1'],
    ['png', '\x89PNG\r\n\x1A\n'],
    ['webp', 'RIFF\n\x01\0\0WEBPVP8X'],
    ['heic', '\0\0\0\x34ftypheic'],
    ['avif', '\0\0\0\x1Cftypavif'],
    ['cr3', '\0\0\0\x18ftypcrx '],
    ['tif', 'MM\0*'],
  ])('detects %s in a file named .jpeg', (extension, signature) => {
    expect(detectExtension(signature)).toBe(extension);
  });

  it('keeps the extension of a RAW file with the TIFF signature', () => {
    expect(detectExtension('II*\0', 'DSC_0001.NEF')).toBe('nef');
  });

  it('takes no unknown extension from the file name', () => {
    expect(detectExtension('II*\0', 'scan.final copy')).toBe('tif');
  });

  it.each([
    ['an empty file', ''],
    ['a PDF', '%PDF-1.7'],
    ['an MP4 video', '\0\0\0\x18ftypmp42'],
    ['a WAV file', 'RIFF\0\0\0\0WAVE'],
  ])('returns null for %s', (_description, signature) => {
    expect(detectExtension(signature)).toBeNull();
  });
});
