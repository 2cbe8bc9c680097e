import { attachLastPhrase, attachLastWord, attachUnits } from '../lineBreaks';

describe('attachUnits', () => {
  it.each([
    ['at 6:27 PM · lasts 52 min', 'at 6:27\u00A0PM · lasts 52\u00A0min'],
    ['261° W', '261°\u00A0W'],
    ['on 27 Jul at 00:17', 'on 27\u00A0Jul at 00:17'],
  ])('replaces only the spaces between a number and a word in "%s"', (text, expectedText) => {
    expect(attachUnits(text)).toBe(expectedText);
  });
});

describe('attachLastWord', () => {
  it('replaces only the last space', () => {
    expect(attachLastWord('Golden hour starts in')).toBe('Golden hour starts\u00A0in');
  });

  it('returns a single word unchanged', () => {
    expect(attachLastWord('Scout')).toBe('Scout');
  });
});

describe('attachLastPhrase', () => {
  it('replaces the spaces within the last phrase', () => {
    expect(attachLastPhrase('at 18:27 · lasts 52 min')).toBe('at 18:27 · lasts\u00A052\u00A0min');
  });

  it('returns a caption of one phrase unchanged', () => {
    expect(attachLastPhrase('from 10 Mar to 5 Apr')).toBe('from 10 Mar to 5 Apr');
  });
});
