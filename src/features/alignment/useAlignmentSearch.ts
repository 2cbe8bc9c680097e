import { useMemo } from 'react';

import type { AlignmentQuery } from '@/domain/alignment/alignmentQuery';
import { type AlignmentHeadline, describeAlignments } from '@/domain/alignment/describeAlignments';
import { type AlignmentResult, findAlignments } from '@/domain/alignment/findAlignments';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { getLocalIsoDate } from '@/domain/time/isoDate';
import { MINUTE_MS } from '@/domain/time/units';
import { useAlignmentQuery } from '@/state/hooks/useAlignmentQuery';
import { useNowMs } from '@/state/hooks/useClock';

interface AlignmentSearch {
  query: AlignmentQuery;
  result: AlignmentResult;
  headline: AlignmentHeadline;
}

/** Returns the stored query with its result from now on, or null before the first search at `location`. */
export function useAlignmentSearch(location: ZonedCoordinates): AlignmentSearch | null {
  const query = useAlignmentQuery(location);
  const nowMs = useNowMs(MINUTE_MS);

  return useMemo(() => {
    if (!query) return null;
    const result = findAlignments(location, query, nowMs);
    return {
      query,
      result,
      headline: describeAlignments(result, query, getLocalIsoDate(nowMs, location.timeZone)),
    };
  }, [location, nowMs, query]);
}
