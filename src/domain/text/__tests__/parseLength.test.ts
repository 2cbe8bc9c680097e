import { parseLength } from '../parseLength';

describe('parseLength', () => {
  it.each([
    ['1200', 'm', 1200],
    ['1 200', 'm', 1200],
    ['1’200', 'm', 1200],
    ['1,2', 'km', 1200],
    ['0,125', 'km', 125],
    ['1000', 'ft', 304.8],
    ['2', 'mi', 3218.688],
  ])('reads %s %s as %d m', (text, unit, expectedMeters) => {
    expect(parseLength(text, unit)).toEqual({ status: 'valid', meters: expect.closeTo(expectedMeters) });
  });

  it.each([
    ['800 m', 800],
    ['100FT', 30.48],
    ['1.5 miles', 2414.016],
  ])('prefers the typed unit of %s to the default unit', (text, expectedMeters) => {
    expect(parseLength(text, 'km')).toEqual({ status: 'valid', meters: expect.closeTo(expectedMeters) });
  });

  it.each(['1,200', '1.200', '12,500 m'])('reports that %s is ambiguous', (text) => {
    expect(parseLength(text, 'm')).toEqual({ status: 'ambiguous' });
  });

  it.each(['', 'high', '12 parsecs', '1 2', '1,2,3'])('rejects %j', (text) => {
    expect(parseLength(text, 'm')).toEqual({ status: 'invalid' });
  });
});
