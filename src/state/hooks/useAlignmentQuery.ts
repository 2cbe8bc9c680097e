import { useMemo } from 'react';

import { type AlignmentQuery, relocateQuery } from '@/domain/alignment/alignmentQuery';
import type { Coordinates } from '@/domain/location/coordinates';

import { useAppStore } from '../AppContext';

/** Returns the alignment search as seen from `viewpoint`, or null if none was made near it. */
export function useAlignmentQuery(viewpoint: Coordinates): AlignmentQuery | null {
  const query = useAppStore('alignment', (state) => state.query);
  return useMemo(() => query && relocateQuery(query, viewpoint), [query, viewpoint]);
}
