import { type Article, ARTICLES } from '@/content/articles';
import { useAppStore } from '@/state/AppContext';

/** Returns the article after `article`. After the last one, it returns the first that is unread, if any. */
export function useNextArticle(article: Article): Article | undefined {
  const readIds = useAppStore('progress', (state) => state.articleReads).map(({ id }) => id);
  const firstUnreadArticle = ARTICLES.find(({ id }) => id !== article.id && !readIds.includes(id));
  return ARTICLES[ARTICLES.indexOf(article) + 1] ?? firstUnreadArticle;
}
