import { attachLastWord } from '../attachLastWord';

describe('attachLastWord', () => {
  it('replaces only the last space with a no-break space', () => {
    expect(attachLastWord('No sunrise (polar night)')).toBe('No sunrise (polar\u00A0night)');
  });

  it('returns a single word unchanged', () => {
    expect(attachLastWord('Scout')).toBe('Scout');
  });
});
