import { createStore, type StoreApi } from 'zustand';

import type { DeviceLocale } from '@/services/locale/LocaleService';

import type { AppDependencies } from '../AppDependencies';

export interface DeviceState extends DeviceLocale {
  isForeground: boolean;
  /** Also reads the locale again, since it can change while the app is in the background. */
  setForeground(isForeground: boolean): void;
}

export function createDeviceStore({ localeService }: AppDependencies): StoreApi<DeviceState> {
  return createStore<DeviceState>((set) => ({
    ...localeService.getDeviceLocale(),
    isForeground: true,
    setForeground: (isForeground) => set({ ...localeService.getDeviceLocale(), isForeground }),
  }));
}

/** Runs `task` now and each time the app returns to the foreground. Returns the unsubscribe function. */
export function runOnEachOpen(deviceStore: StoreApi<DeviceState>, task: () => void): () => void {
  task();
  return deviceStore.subscribe((state, previous) => {
    if (state.isForeground && !previous.isForeground) task();
  });
}
