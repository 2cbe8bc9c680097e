import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { StackScreen } from '@/components/StackScreen';
import { ON_DEVICE_TOPICS, SERVICE_TOPICS } from '@/content/settingsTopics';

import { TopicCard } from './TopicCard';

export function PrivacyScreen(): ReactElement {
  return (
    <StackScreen title="Privacy" subtitle="No ads, no tracking">
      <SectionHeader title="What stays on your phone" />
      {ON_DEVICE_TOPICS.map((topic) => (
        <TopicCard key={topic.title} {...topic} />
      ))}
      <SectionHeader title="What each service receives" />
      {SERVICE_TOPICS.map((topic) => (
        <TopicCard key={topic.title} {...topic} />
      ))}
      <Notice
        icon="globe-outline"
        message="Like any website, each service also sees your IP address and the app’s name. Longlight contacts nothing else."
      />
    </StackScreen>
  );
}
