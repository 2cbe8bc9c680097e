import { useState } from 'react';

import type { Place } from '@/domain/location/place';
import { useDependencies } from '@/state/AppContext';
import { useSetting } from '@/state/hooks/usePreferences';

import { searchPlacesWithCache } from './searchPlacesWithCache';

export type PlaceSearchState =
  | { status: 'unsubmitted' }
  | { status: 'loading' }
  | { status: 'ready'; places: Place[] }
  | { status: 'failed' };

interface PlaceSearch {
  getSearchState(query: string): PlaceSearchState;
  submitQuery(query: string): Promise<void>;
}

/** State is keyed by query, so a late response cannot appear under a newer query. */
export function usePlaceSearch(): PlaceSearch {
  const dependencies = useDependencies();
  const [serverUrl] = useSetting('searchServerUrl');
  const [statesByQuery, setStatesByQuery] = useState<ReadonlyMap<string, PlaceSearchState>>(new Map());

  function getSearchState(query: string): PlaceSearchState {
    return statesByQuery.get(query) ?? { status: 'unsubmitted' };
  }

  function setSearchState(query: string, state: PlaceSearchState): void {
    setStatesByQuery((previous) => new Map(previous).set(query, state));
  }

  async function submitQuery(query: string): Promise<void> {
    if (getSearchState(query).status === 'loading') return;
    setSearchState(query, { status: 'loading' });
    try {
      const places = await searchPlacesWithCache(dependencies, query, serverUrl);
      setSearchState(query, { status: 'ready', places });
    } catch {
      setSearchState(query, { status: 'failed' });
    }
  }

  return { getSearchState, submitQuery };
}
