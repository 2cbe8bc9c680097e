import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/artwork/Artwork';
import { ARTICLE_SCENES } from '@/components/artwork/scenes/articleScenes';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type Article, formatReadingTime } from '@/content/articles';
import { attachLastWord } from '@/domain/text/lineBreaks';
import { RADII, SPACING } from '@/theme';

import { useIsArticleRead } from './useIsArticleRead';

const THUMBNAIL_SIZE = 64;

export function ArticleRow({ article, onPress }: { article: Article; onPress(): void }): ReactElement {
  const isRead = useIsArticleRead(article.id);
  const readingTime = formatReadingTime(article);

  return (
    <Touchable
      aria-label={`${article.title}, ${readingTime}${isRead ? ', finished' : ''}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.thumbnail}>
        <Artwork createScene={ARTICLE_SCENES[article.id]} height={THUMBNAIL_SIZE} />
      </View>
      <View style={styles.texts}>
        <Text variant="label">{attachLastWord(article.title)}</Text>
        <Text variant="caption" color="textSecondary">
          {readingTime}
        </Text>
      </View>
      {isRead ? (
        <Icon name="checkmark-circle" size={22} color="success" />
      ) : (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE, borderRadius: RADII.tile, overflow: 'hidden' },
  texts: { flex: 1 },
});
