import { createStore, type StoreApi } from 'zustand';

import type { Settings } from '@/domain/settings/settings';

export interface SettingsState {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

export function createSettingsStore(initialSettings: Settings): StoreApi<SettingsState> {
  return createStore<SettingsState>((set) => ({
    settings: initialSettings,
    updateSettings: (changes) => set(({ settings }) => ({ settings: { ...settings, ...changes } })),
  }));
}
