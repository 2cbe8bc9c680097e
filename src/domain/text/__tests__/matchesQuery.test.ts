import { matchesQuery } from '../matchesQuery';

describe('matchesQuery', () => {
  it.each([
    ['Miradouro da Graça', 'GRACA'],
    ['Tromsø', 'tromso'],
    ['Hạ Long', 'ha long'],
    ['Cabo da Roca', ' roca,  cabo '],
    ["Land's End", 'land’s'],
  ])('matches %j with %j', (text, query) => {
    expect(matchesQuery(text, query)).toBe(true);
  });

  it('requires every word of the query', () => {
    expect(matchesQuery('Cabo da Roca', 'cabo verde')).toBe(false);
  });
});
