import { useIsFocused } from 'expo-router';
import noop from 'lodash/noop';
import { useCallback, useSyncExternalStore } from 'react';

import { useStores } from '../AppContext';
import type { SelectionState } from '../stores/selectionStore';

/**
 * Like `useAppStore` for the selection. Horizon and Golden Hour share it and stay mounted behind each other, so a
 * change re-renders the caller only while its screen is focused.
 */
export function useSelection<Value>(selectValue: (state: SelectionState) => Value): Value {
  const { selection } = useStores();
  const isFocused = useIsFocused();
  const subscribeToSelection = useCallback(
    (onChange: () => void) => (isFocused ? selection.subscribe(onChange) : noop),
    [isFocused, selection],
  );
  return useSyncExternalStore(subscribeToSelection, () => selectValue(selection.getState()));
}
