import { createLiveActivity } from 'expo-widgets';

import { getTodayUrl } from '@/widgets/getTodayUrl';
import { GoldenHourActivityLayout } from '@/widgets/ios/GoldenHourActivityLayout';
import { toActivityProps } from '@/widgets/ios/layoutProps';

import type { LiveActivityService } from './LiveActivityService';

export function createLiveActivityService(): LiveActivityService {
  const factory = createLiveActivity('GoldenHourActivity', GoldenHourActivityLayout);

  async function endActivity(): Promise<void> {
    await Promise.all(factory.getInstances().map((activity) => activity.end('immediate')));
  }

  // iOS has no scheduled end. The stale date switches the activity to its finished layout without the app.
  return {
    platform: 'ios',
    endActivity,

    async startActivity(content) {
      await endActivity();
      try {
        factory.start(toActivityProps(content), getTodayUrl(content.spotId), new Date(content.endsAtMs));
        return true;
      } catch {
        // ActivityKit throws when Live Activities are turned off, or when too many are running.
        return false;
      }
    },

    async updateActivity(content) {
      const [activity] = factory.getInstances();
      await activity?.update(toActivityProps(content), new Date(content.endsAtMs));
      return activity !== undefined;
    },
  };
}
