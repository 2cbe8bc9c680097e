import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackHeader } from '@/components/StackHeader';
import { type Article, ARTICLES, formatReadingTime } from '@/content/articles';
import { SPACING } from '@/theme';

import { ArticleBody } from './ArticleBody';
import { ArticleRow } from './ArticleRow';
import { ReadStatus } from './ReadStatus';
import { useNextArticle } from './useNextArticle';
import { useScrollEnd } from './useScrollEnd';

export function ArticleReader({ article }: { article: Article }): ReactElement {
  const { hasReachedEnd, scrollViewProps, onFooterLayout } = useScrollEnd();
  const nextArticle = useNextArticle(article);

  return (
    <Screen>
      <StackHeader
        title="Polar science"
        subtitle={`${ARTICLES.indexOf(article) + 1} of ${ARTICLES.length} · ${formatReadingTime(article)}`}
      />
      <ScreenScrollView {...scrollViewProps}>
        <ArticleBody article={article} />
        <View onLayout={onFooterLayout} style={styles.footer}>
          <ReadStatus articleId={article.id} hasReachedEnd={hasReachedEnd} />
          {nextArticle && (
            <Card title="Read next">
              <ArticleRow
                article={nextArticle}
                onPress={() => router.replace(`/articles/${nextArticle.id}`)}
              />
            </Card>
          )}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.md } });
