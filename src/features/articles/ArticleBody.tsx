import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FullWidthArtwork } from '@/components/artwork/FullWidthArtwork';
import { ARTICLE_SCENES } from '@/components/artwork/scenes/articleScenes';
import { Text } from '@/components/Text';
import type { Article } from '@/content/articles';
import { attachLastWord, attachUnits } from '@/domain/text/lineBreaks';
import { RADII, SPACING } from '@/theme';

import { ArticleDiagramCard } from './ArticleDiagramCard';

export function ArticleBody({ article }: { article: Article }): ReactElement {
  return (
    <>
      <FullWidthArtwork createScene={ARTICLE_SCENES[article.id]} borderRadius={RADII.hero} />
      <View style={styles.section}>
        <Text role="heading" variant="title" style={styles.title}>
          {attachLastWord(article.title)}
        </Text>
        <Text style={styles.paragraph}>{attachUnits(article.introduction)}</Text>
      </View>
      <ArticleDiagramCard article={article} />
      {article.sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" variant="title" style={styles.heading}>
            {attachLastWord(heading)}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} style={styles.paragraph}>
              {attachUnits(paragraph)}
            </Text>
          ))}
        </View>
      ))}
    </>
  );
}

// Long-form text is larger and more open than the text of a card.
const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  title: { fontSize: 27, lineHeight: 34 },
  heading: { fontSize: 19, lineHeight: 26 },
  paragraph: { fontSize: 16, lineHeight: 26 },
});
