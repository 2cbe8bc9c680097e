import { useCallback, useSyncExternalStore } from 'react';

import { useStores } from '../AppContext';
import type { SelectionState } from '../stores/selectionStore';
import { useRunWhileActive } from './useRunWhileActive';

/**
 * Like `useAppStore` for the selection. Horizon and Golden Hour share it and stay mounted behind each other, so a
 * change re-renders the caller only while its screen is active.
 */
export function useSelection<Value>(selectValue: (state: SelectionState) => Value): Value {
  const { selection } = useStores();
  const runWhileActive = useRunWhileActive();
  const subscribeToSelection = useCallback(
    (onChange: () => void) =>
      runWhileActive(() => {
        // The selection can have changed while the screen was inactive.
        onChange();
        return selection.subscribe(onChange);
      }),
    [runWhileActive, selection],
  );
  return useSyncExternalStore(subscribeToSelection, () => selectValue(selection.getState()));
}
