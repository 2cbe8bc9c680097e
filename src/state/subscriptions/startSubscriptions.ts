import type { AppRuntime } from '../createAppRuntime';
import { loadJournal } from '../loadJournal';
import { runOnEachOpen } from '../stores/deviceStore';
import { startAchievementTracking } from './startAchievementTracking';
import { startActiveSpotSync } from './startActiveSpotSync';
import { startCursorReset } from './startCursorReset';
import { startLiveSessionSync } from './startLiveSessionSync';
import { startPreferencePersistence } from './startPreferencePersistence';
import { startReminderSync } from './startReminderSync';
import { startSunsetScoreRecording } from './startSunsetScoreRecording';
import { startTimeZoneCorrection } from './startTimeZoneCorrection';
import { startWidgetSync } from './startWidgetSync';
import { combineUnsubscribes, type Unsubscribe } from './unsubscribe';

/** Loads the journal and starts the work that continues on every screen. */
export function startSubscriptions(runtime: AppRuntime): Unsubscribe {
  const { dependencies, stores } = runtime;
  void loadJournal(stores);

  return combineUnsubscribes([
    dependencies.lifecycleService.subscribeToForeground(stores.device.getState().setForeground),
    runOnEachOpen(stores.device, stores.location.getState().refreshPosition),
    startPreferencePersistence(runtime),
    startActiveSpotSync(runtime),
    startTimeZoneCorrection(runtime),
    startCursorReset(runtime),
    startSunsetScoreRecording(runtime),
    startAchievementTracking(runtime),
    startReminderSync(runtime),
    startWidgetSync(runtime),
    startLiveSessionSync(runtime),
  ]);
}
