import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { StackScreen } from '@/components/StackScreen';
import { ESTIMATE_TOPICS } from '@/content/settingsTopics';

import { TopicCard } from './TopicCard';

export function EstimatesScreen(): ReactElement {
  return (
    <StackScreen title="About estimates" subtitle="How each figure is made">
      <Notice
        tone="primary"
        icon="information-circle-outline"
        message="Scores, forecasts and sun positions are estimates. Use your own judgment outdoors, and never rely on them for safety."
      />
      {ESTIMATE_TOPICS.map((topic) => (
        <TopicCard key={topic.title} {...topic} />
      ))}
    </StackScreen>
  );
}
