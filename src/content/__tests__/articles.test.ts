import uniq from 'lodash/uniq';

import { addTimeZone } from '@/domain/location/location';
import { computeSunDay, listLightPeriods } from '@/domain/solar';

import { ARTICLE_IDS, ARTICLES, countArticleWords, getExampleIsoDate } from '../articles';

function findArticle(articleId) {
  return ARTICLES.find(({ id }) => id === articleId);
}

describe('articles', () => {
  it('has five entries', () => {
    expect(ARTICLES).toHaveLength(5);
  });

  it('has unique ids', () => {
    expect(ARTICLE_IDS).toEqual(uniq(ARTICLE_IDS));
  });

  it.each(ARTICLES)('gives $id 300 to 500 words', (article) => {
    expect(countArticleWords(article)).toBeGreaterThanOrEqual(300);
    expect(countArticleWords(article)).toBeLessThanOrEqual(500);
  });

  it.each(ARTICLES)('gives the example of $id the zone of its coordinates', ({ example: { location } }) => {
    expect(location.timeZone).toBe(addTimeZone(location).timeZone);
  });

  it.each([
    ['midnight-sun', 'polar-day', ['golden', 'day']],
    ['polar-night', 'polar-night', ['night', 'astronomical', 'nautical']],
    ['polar-twilights', 'polar-night', ['night', 'astronomical', 'nautical', 'blue', 'golden']],
    ['white-nights', 'none', ['golden', 'day']],
    ['polar-photography', 'none', ['night', 'astronomical', 'nautical', 'blue', 'golden']],
  ])(
    'links %s to a day with the light that it describes',
    (articleId, expectedPolarState, expectedPhases) => {
      const { location, monthDay } = findArticle(articleId).example;

      const sunDay = computeSunDay(location, `2027-${monthDay}`);

      expect(sunDay.polarState).toBe(expectedPolarState);
      expect(uniq(listLightPeriods(location, sunDay).map(({ phase }) => phase))).toEqual(expectedPhases);
    },
  );
});

describe('getExampleIsoDate', () => {
  it.each([
    ['2027-03-01', '2027-06-21'],
    ['2027-06-21', '2027-06-21'],
    ['2027-06-22', '2028-06-21'],
  ])('on %s resolves 21 June to %s', (todayIsoDate, expectedIsoDate) => {
    expect(getExampleIsoDate(findArticle('midnight-sun'), todayIsoDate)).toBe(expectedIsoDate);
  });
});
