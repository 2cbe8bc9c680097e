import { attachUnits } from '../attachUnits';

describe('attachUnits', () => {
  it.each([
    ['at 6:27 PM · lasts 52 min', 'at 6:27\u00A0PM · lasts 52\u00A0min'],
    ['261° W', '261°\u00A0W'],
    ['on 27 Jul at 00:17', 'on 27\u00A0Jul at 00:17'],
  ])('replaces only the spaces between a number and a word in "%s"', (text, expectedText) => {
    expect(attachUnits(text)).toBe(expectedText);
  });
});
