import compact from 'lodash/compact';

import type { LiveActivityContent } from '@/domain/live-session/describeLiveSession';
import { getTodayUrl } from '@/widgets/getTodayUrl';

import { countdownNotification } from '../../../modules/android-notifications/countdownNotification';
import type { LiveActivityService } from './LiveActivityService';

function showCountdown(content: LiveActivityContent): Promise<boolean> {
  return countdownNotification.showCountdown({
    title: `Golden hour ${content.rangeText}`,
    text: compact([content.sunEventText, content.locationName]).join(' · '),
    countdownLabel: 'Ends in',
    endMs: content.endsAtMs,
    url: getTodayUrl(content.spotId),
  });
}

export function createLiveActivityService(): LiveActivityService {
  return {
    platform: 'android',
    startActivity: showCountdown,
    updateActivity: async (content) =>
      (await countdownNotification.isCountdownShown()) && showCountdown(content),
    endActivity: () => countdownNotification.cancelCountdown(),
  };
}
