import { parseDecimal } from '../parseDecimal';

describe('parseDecimal', () => {
  it.each([
    ['2.8', 2.8],
    [' 2,8 ', 2.8],
    ['.5', 0.5],
    ['−4', -4],
    ['１２', 12],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', '1e3', '0x10', 'Infinity', '1,200.5'])('returns null for %j', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});
