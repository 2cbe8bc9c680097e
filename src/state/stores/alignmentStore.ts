import { createStore, type StoreApi } from 'zustand';

import type { AlignmentQuery } from '@/domain/alignment/alignmentQuery';

/** The alignment finder's search, whose target Horizon draws. It lasts until the app closes. */
export interface AlignmentState {
  query: AlignmentQuery | null;
  /** True from a tap on a date until Horizon has scrolled to its map. */
  isMapRequested: boolean;
  setQuery(query: AlignmentQuery | null): void;
  setMapRequested(isMapRequested: boolean): void;
}

export function createAlignmentStore(): StoreApi<AlignmentState> {
  return createStore<AlignmentState>((set) => ({
    query: null,
    isMapRequested: false,
    setQuery: (query) => set({ query }),
    setMapRequested: (isMapRequested) => set({ isMapRequested }),
  }));
}
