import { alignmentFormSchema } from '../alignmentFormSchema';

function parseForm(bearingDeg, sunAltitudeDeg = '') {
  return alignmentFormSchema.safeParse({ bearingDeg, sunAltitudeDeg });
}

describe('alignmentFormSchema', () => {
  it.each(['299.5', ' 299,5 ', '299.5°', '299.5º', '299.5 deg', '299.5 degrees', '299.5° WNW', '299.5 nw'])(
    'reads the bearing %j as 299.5',
    (text) => {
      expect(parseForm(text).data).toEqual({ bearingDeg: 299.5, sunAltitudeDeg: null });
    },
  );

  it('reads 360 as north', () => {
    expect(parseForm('360').data.bearingDeg).toBe(0);
  });

  it.each(['', '361', '-5', 'west', '1.2.3'])('rejects the bearing %j', (text) => {
    expect(parseForm(text).error.issues[0].message).toBe('Enter a bearing from 0 to 360, such as 299');
  });

  it('rejects a compass point that contradicts the number', () => {
    expect(parseForm('45° W').error.issues[0].message).toBe('45° is NE, not W. Count clockwise from north');
  });

  it('distinguishes a sun height of 0 from an empty one', () => {
    expect(parseForm('299', '0°').data.sunAltitudeDeg).toBe(0);
  });

  it.each(['90', '-1', '30 m'])('rejects the sun height %j', (text) => {
    expect(parseForm('299', text).error.issues[0].message).toBe(
      'Enter a height from 0 to 89, or leave it empty',
    );
  });
});
