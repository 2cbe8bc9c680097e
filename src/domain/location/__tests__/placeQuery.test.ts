import { parsePlaceQuery } from '../placeQuery';

describe('parsePlaceQuery', () => {
  it('treats whitespace as an empty query', () => {
    expect(parsePlaceQuery(' \n ')).toEqual({ kind: 'empty' });
  });

  it('collapses the whitespace of a name', () => {
    expect(parsePlaceQuery('  Cabo \t da\nRoca ')).toEqual({ kind: 'name', name: 'Cabo da Roca' });
  });

  it('gives the same name for composed and decomposed accents', () => {
    expect(parsePlaceQuery('Grac\u0327a')).toEqual(parsePlaceQuery('Gra\u00E7a'));
  });

  it('rejects a name of more than 200 characters', () => {
    expect(parsePlaceQuery('a'.repeat(201))).toEqual({
      kind: 'invalid',
      message: expect.stringContaining('at most 200 characters'),
    });
  });

  it('reads a map link that is longer than the limit for names', () => {
    const link = `https://www.google.com/maps/@38.716,-9.131,15z/data=${'a'.repeat(400)}`;

    expect(parsePlaceQuery(link)).toEqual({
      kind: 'coordinates',
      coordinates: { latitude: 38.716, longitude: -9.131 },
    });
  });
});
