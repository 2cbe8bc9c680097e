import { createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { AppDependencies } from './AppDependencies';
import type { AppRuntime } from './createAppRuntime';
import type { AppStates, AppStores } from './createAppStores';

export const AppContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppContext);
  if (!runtime) throw new Error('AppContext value must be an AppRuntime, received null');
  return runtime;
}

export function useDependencies(): AppDependencies {
  return useAppRuntime().dependencies;
}

/** Returns the stores without subscribing, for event handlers and for subscriptions that must not re-render. */
export function useStores(): AppStores {
  return useAppRuntime().stores;
}

/** Subscribes to the store `storeName`. `selectValue` must return a primitive or a stable reference. */
export function useAppStore<Name extends keyof AppStates, Value>(
  storeName: Name,
  selectValue: (state: AppStates[Name]) => Value,
): Value {
  const store: StoreApi<AppStates[Name]> = useStores()[storeName];
  return useStore(store, selectValue);
}
