import type { LiveActivityContent } from '@/domain/live-session/describeLiveSession';
import type { Clock } from '@/services/clock/Clock';
import type { LiveActivityService } from '@/services/live-activity/LiveActivityService';

export interface LiveActivityStandIn extends LiveActivityService {
  /** What the Lock Screen shows. Setting it to null simulates a dismissal by the user. */
  content: LiveActivityContent | null;
  /** False simulates the system setting that turns Live Activities off. */
  isAllowed: boolean;
  startCount: number;
  /** Returns whether iOS would show the finished layout. */
  isStale(): boolean;
}

export function createLiveActivityStandIn(clock: Clock): LiveActivityStandIn {
  const standIn: LiveActivityStandIn = {
    platform: 'ios',
    content: null,
    isAllowed: true,
    startCount: 0,
    isStale: () => standIn.content !== null && clock.getNowMs() >= standIn.content.endsAtMs,

    async startActivity(content) {
      standIn.startCount++;
      standIn.content = standIn.isAllowed ? content : null;
      return standIn.isAllowed;
    },
    async updateActivity(content) {
      if (standIn.content) standIn.content = content;
      return standIn.content !== null;
    },
    async endActivity() {
      standIn.content = null;
    },
  };
  return standIn;
}
