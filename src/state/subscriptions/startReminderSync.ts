import type { PlanningInput } from '@/domain/background/planningInput';
import { planReminders, type ReminderPreferences } from '@/domain/reminders/planReminders';
import { listEnabledReminderKinds } from '@/domain/reminders/reminder';
import { applyReminderPlan } from '@/services/notifications/applyReminderPlan';

import type { AppRuntime } from '../createAppRuntime';
import { readPlanningState } from '../planningState';
import { runOnEachOpen } from '../stores/deviceStore';
import { startDebouncedSync } from './startDebouncedSync';
import { combineUnsubscribes, type Unsubscribe } from './unsubscribe';

interface ReminderSyncInput {
  refreshCount: number;
  /** Null when no reminder should be pending. */
  request: { planningInput: PlanningInput; preferences: ReminderPreferences } | null;
}

function readReminderInput(runtime: AppRuntime): ReminderSyncInput | null {
  const { access, refreshCount } = runtime.stores.reminders.getState();
  if (access === 'unknown') return null;

  const { settings } = runtime.stores.settings.getState();
  const preferences = { kinds: listEnabledReminderKinds(settings), leadMinutes: settings.leadMinutes };
  if (access !== 'granted' || preferences.kinds.length === 0) return { refreshCount, request: null };

  const planning = readPlanningState(runtime, 'reminderSpotId');
  if (planning.status === 'unresolved') return null;
  return {
    refreshCount,
    request: planning.status === 'ready' ? { planningInput: planning.input, preferences } : null,
  };
}

/** Reschedules the reminders on each open, and when their settings or their location change. */
export function startReminderSync(runtime: AppRuntime): Unsubscribe {
  const { stores } = runtime;
  const { clock, notificationService } = runtime.dependencies;

  async function applyInput({ request }: ReminderSyncInput): Promise<void> {
    const nowMs = clock.getNowMs();
    const reminders = request ? planReminders(request.planningInput, request.preferences, nowMs) : [];
    const { setSchedulingFailed } = stores.reminders.getState();
    try {
      await applyReminderPlan(notificationService, reminders, nowMs);
      setSchedulingFailed(false);
    } catch {
      setSchedulingFailed(true);
    }
  }

  return combineUnsubscribes([
    runOnEachOpen(stores.device, stores.reminders.getState().refreshReminders),
    startDebouncedSync(stores, { readInput: () => readReminderInput(runtime), applyInput }),
  ]);
}
