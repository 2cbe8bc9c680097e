import { getYear } from '@/domain/light-calendar/calendarDates';
import type { IsoDate } from '@/domain/time/isoDate';

import type { Article } from './Article';
import { MIDNIGHT_SUN_ARTICLE } from './midnightSun';
import { POLAR_NIGHT_ARTICLE } from './polarNight';
import { POLAR_PHOTOGRAPHY_ARTICLE } from './polarPhotography';
import { POLAR_TWILIGHTS_ARTICLE } from './polarTwilights';
import { WHITE_NIGHTS_ARTICLE } from './whiteNights';

export type { Article, ArticleId } from './Article';

/** In reading order. */
export const ARTICLES: readonly Article[] = [
  MIDNIGHT_SUN_ARTICLE,
  POLAR_NIGHT_ARTICLE,
  POLAR_TWILIGHTS_ARTICLE,
  WHITE_NIGHTS_ARTICLE,
  POLAR_PHOTOGRAPHY_ARTICLE,
];

export const ARTICLE_IDS: readonly string[] = ARTICLES.map(({ id }) => id);

/** Slower than for plain prose, to allow for the figures and the diagram. */
const WORDS_PER_MINUTE = 150;

export function countArticleWords({ introduction, sections }: Article): number {
  return [introduction, ...sections.flatMap(({ paragraphs }) => paragraphs)].join(' ').split(' ').length;
}

/** Returns the next occurrence of the article's example day, which can be `todayIsoDate` itself. */
export function getExampleIsoDate({ example }: Article, todayIsoDate: IsoDate): IsoDate {
  const year = getYear(todayIsoDate);
  const isoDateThisYear = `${year}-${example.monthDay}`;
  return isoDateThisYear >= todayIsoDate ? isoDateThisYear : `${year + 1}-${example.monthDay}`;
}

/** Returns "3 min read". */
export function formatReadingTime(article: Article): string {
  return `${Math.ceil(countArticleWords(article) / WORDS_PER_MINUTE)} min read`;
}
