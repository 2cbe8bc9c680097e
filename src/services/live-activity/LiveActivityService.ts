import type { LiveActivityContent } from '@/domain/live-session/describeLiveSession';

/** The Lock Screen countdown: a Live Activity on iOS, an ongoing notification on Android. There is at most one. */
export interface LiveActivityService {
  platform: 'ios' | 'android';
  /** Replaces any earlier activity. Resolves to false if the system refuses. Never shows a permission dialog. */
  startActivity(content: LiveActivityContent): Promise<boolean>;
  /** Resolves to false, and shows nothing, if the user or the system has removed the activity. */
  updateActivity(content: LiveActivityContent): Promise<boolean>;
  /** Has no effect if there is no activity. */
  endActivity(): Promise<void>;
}
