import { createStore, type StoreApi } from 'zustand';

import type { PermissionState } from '@/services/permissions/permissionState';

import type { AppDependencies } from '../AppDependencies';

/** `refused` is a blocked permission, or a dialog that the user has declined since launch. */
export type NotificationAccess = 'unknown' | 'requestable' | 'granted' | 'refused';

export interface RemindersState {
  access: NotificationAccess;
  canScheduleExactAlarms: boolean;
  hasSchedulingFailed: boolean;
  /** Each increment makes `startReminderSync` apply the plan again. */
  refreshCount: number;
  /** Reads the permissions without a dialog, and has the reminders rescheduled. */
  refreshReminders(): Promise<void>;
  /** Can show the system dialog, so it is called only from a tap. */
  requestAccess(): Promise<void>;
  setSchedulingFailed(hasSchedulingFailed: boolean): void;
}

function toAccess(permission: PermissionState, previousAccess: NotificationAccess): NotificationAccess {
  if (permission === 'granted') return 'granted';
  // `denied` alone is no refusal: Android 13 and later report it before the first request too.
  return permission === 'blocked' || previousAccess === 'refused' ? 'refused' : 'requestable';
}

export function createReminderStore({ notificationService }: AppDependencies): StoreApi<RemindersState> {
  return createStore<RemindersState>((set, get) => ({
    access: 'unknown',
    canScheduleExactAlarms: true,
    hasSchedulingFailed: false,
    refreshCount: 0,

    async refreshReminders() {
      try {
        const [permission, canScheduleExactAlarms] = await Promise.all([
          notificationService.getPermission(),
          notificationService.canScheduleExactAlarms(),
        ]);
        const { access, refreshCount } = get();
        set({ access: toAccess(permission, access), canScheduleExactAlarms, refreshCount: refreshCount + 1 });
      } catch {
        set({ hasSchedulingFailed: true });
      }
    },

    async requestAccess() {
      if (get().access === 'granted') return;
      const permission = await notificationService.requestPermission().catch(() => null);
      set({ access: permission === 'granted' ? 'granted' : 'refused' });
    },

    setSchedulingFailed: (hasSchedulingFailed) => set({ hasSchedulingFailed }),
  }));
}
