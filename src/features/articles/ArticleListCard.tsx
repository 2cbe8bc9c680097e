import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ARTICLES } from '@/content/articles';

import { ArticleRow } from './ArticleRow';

export function ArticleListCard(): ReactElement {
  return (
    <Card>
      {ARTICLES.map((article) => (
        <ArticleRow
          key={article.id}
          article={article}
          onPress={() => router.navigate(`/articles/${article.id}`)}
        />
      ))}
    </Card>
  );
}
