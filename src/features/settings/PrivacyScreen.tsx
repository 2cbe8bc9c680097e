import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { StackScreen } from '@/components/StackScreen';
import { ON_DEVICE_TOPICS, SERVICE_TOPICS } from '@/content/settingsTopics';

import { TopicSection } from './TopicSection';

export function PrivacyScreen(): ReactElement {
  return (
    <StackScreen title="Privacy" subtitle="No ads, no tracking">
      <TopicSection title="On your phone" topics={ON_DEVICE_TOPICS} />
      <TopicSection title="What each service receives" topics={SERVICE_TOPICS} />
      <Notice
        icon="globe-outline"
        message="Like any website, each service also sees your IP address and the app’s name. Longlight contacts nothing else."
      />
    </StackScreen>
  );
}
