import { spotFormSchema, toSpotFormValues } from '../spotForm';

function parseForm(values) {
  return spotFormSchema.safeParse({ ...toSpotFormValues({ name: 'Pier' }), ...values });
}

describe('spotFormSchema', () => {
  it('stores blank optional fields as null', () => {
    expect(parseForm({ note: ' \n' }).data).toEqual({
      name: 'Pier',
      note: null,
      eastRidgeDeg: null,
      westRidgeDeg: null,
    });
  });

  it('collapses the whitespace of a pasted name', () => {
    expect(parseForm({ name: '  West \n pier ' }).data.name).toBe('West pier');
  });

  it('accepts a name of 60 characters', () => {
    expect(parseForm({ name: 'a'.repeat(60) }).success).toBe(true);
  });

  it.each([
    ['Name required', { name: '   ' }],
    ['Use at most 60 characters', { name: 'a'.repeat(61) }],
    ['Use at most 2,000 characters', { note: 'a'.repeat(2001) }],
  ])('reports "%s"', (message, values) => {
    expect(parseForm(values).error.issues).toMatchObject([{ message }]);
  });

  it('returns the stored details when nothing is edited', () => {
    const details = { name: 'Valley', note: 'Line 1\nLine 2', eastRidgeDeg: 0, westRidgeDeg: 10.25 };

    expect(spotFormSchema.parse(toSpotFormValues(details))).toEqual(details);
  });
});
