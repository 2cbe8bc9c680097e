import compact from 'lodash/compact';

import { formatCount } from '@/domain/units/formatMeasurement';

/** Returns "4 photos and 3 spots", without a count of zero, or null if both are zero. */
export function describeJournalCounts(photoCount: number, spotCount: number): string | null {
  const countTexts = compact([
    photoCount > 0 && formatCount(photoCount, 'photo'),
    spotCount > 0 && formatCount(spotCount, 'spot'),
  ]);
  return countTexts.length > 0 ? countTexts.join(' and ') : null;
}
