import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader';
import type { Topic } from '@/content/settingsTopics';
import { SPACING } from '@/theme';

import { TopicCard } from './TopicCard';

export function TopicSection({ title, topics }: { title: string; topics: readonly Topic[] }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {topics.map((topic) => (
        <TopicCard key={topic.title} {...topic} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md, marginTop: SPACING.md } });
