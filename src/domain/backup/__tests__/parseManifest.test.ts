import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';

import { parseManifest } from '../parseManifest';
import VERSION_1_MANIFEST from './manifest-v1.json';

const VERSION_1_JSON = JSON.stringify(VERSION_1_MANIFEST, null, 2);

function parseWithField(fieldPath, value) {
  return parseManifest(Buffer.from(JSON.stringify(set(cloneDeep(VERSION_1_MANIFEST), fieldPath, value))));
}

describe('parseManifest', () => {
  it('reads every field of a version 1 manifest', () => {
    expect(parseManifest(Buffer.from(VERSION_1_JSON)).manifest).toEqual(VERSION_1_MANIFEST);
  });

  it('reads a manifest that was saved with a byte order mark and CRLF line ends', () => {
    const bytes = Buffer.from(`\uFEFF${VERSION_1_JSON.replaceAll('\n', '\r\n')}`);

    expect(parseManifest(bytes).manifest).toEqual(VERSION_1_MANIFEST);
  });

  it('reads an upper-case id as the same id', () => {
    const [{ id }] = VERSION_1_MANIFEST.photos;

    expect(parseWithField('photos[0].id', id.toUpperCase()).manifest.photos[0].id).toBe(id);
  });

  it.each([
    ['an empty file', Buffer.from('')],
    ['a truncated file', Buffer.from(VERSION_1_JSON.slice(0, 300))],
    ['another text encoding', Buffer.from(VERSION_1_JSON, 'latin1')],
  ])('reports %s as malformed', (_name, bytes) => {
    expect(parseManifest(bytes).problem).toEqual({ cause: 'malformed' });
  });

  it.each(['null', '[]', '{"format":"other-app","version":1}'])('reports %s as foreign', (json) => {
    expect(parseManifest(Buffer.from(json)).problem).toEqual({ cause: 'foreign' });
  });

  it('reports a newer version whatever its other fields are', () => {
    expect(parseManifest(Buffer.from('{"format":"longlight-backup","version":2}')).problem).toEqual({
      cause: 'newer-version',
    });
  });

  it.each([
    '../private.jpg',
    'photos-001/../../longlight.db',
    '..\\private.jpg',
    '/data/private.jpg',
    'C:private.jpg',
    'file:///private.jpg',
  ])('refuses the file name %s', (filePath) => {
    expect(parseWithField('photos[0].file', filePath).problem).toEqual({ cause: 'unsafe-path', filePath });
  });

  it.each([
    ['spots[0].latitude', 91],
    ['photos[0].id', '../SQLite/longlight'],
    ['photos[0].file', 'photos-001/script.sh'],
    ['photos[0].title', ''],
    ['settings.appearance', 'darker'],
    ['photos[0].takenAtMs', 1e18],
  ])('names the invalid field %s', (fieldPath, value) => {
    expect(parseWithField(fieldPath, value).problem).toEqual({ cause: 'invalid-field', fieldPath });
  });

  it('refuses two photos with one id', () => {
    expect(parseWithField('photos[1]', VERSION_1_MANIFEST.photos[0]).problem).toEqual({
      cause: 'invalid-field',
      fieldPath: 'photos[0].id',
    });
  });
});
