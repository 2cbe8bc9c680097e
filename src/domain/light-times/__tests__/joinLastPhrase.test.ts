import { joinLastPhrase } from '../joinLastPhrase';

describe('joinLastPhrase', () => {
  it('replaces the spaces within the last phrase', () => {
    expect(joinLastPhrase('at 18:27 · lasts 52 min')).toBe('at 18:27 · lasts\u00A052\u00A0min');
  });

  it('leaves a caption of one phrase unchanged', () => {
    expect(joinLastPhrase('from 10 Mar to 5 Apr')).toBe('from 10 Mar to 5 Apr');
  });
});
