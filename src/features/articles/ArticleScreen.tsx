import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ARTICLES } from '@/content/articles';

import { NotFoundScreen } from '../shell/NotFoundScreen';
import { ArticleReader } from './ArticleReader';

export function ArticleScreen(): ReactElement {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const article = ARTICLES.find(({ id }) => id === articleId);
  // The key resets the scroll position and end detection when a link changes `articleId` on this screen.
  return article ? <ArticleReader key={article.id} article={article} /> : <NotFoundScreen />;
}
