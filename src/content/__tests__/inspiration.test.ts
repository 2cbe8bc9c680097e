import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';

import { listIsoDates } from '@/domain/time/isoDate';

import { getPickOfTheDay, INSPIRATION_CARDS } from '../inspiration';

describe('inspiration cards', () => {
  it('has 24 cards, six for each tag', () => {
    expect(countBy(INSPIRATION_CARDS, 'tag')).toEqual({ Composition: 6, Light: 6, Mood: 6, Technique: 6 });
  });

  it('has unique ids', () => {
    const ids = INSPIRATION_CARDS.map(({ id }) => id);

    expect(ids).toEqual(uniq(ids));
  });

  it('picks every card once in 24 consecutive days', () => {
    expect(uniq(listIsoDates('2027-12-20', 24).map(getPickOfTheDay))).toHaveLength(24);
  });
});
