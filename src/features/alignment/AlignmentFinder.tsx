import { type ReactElement, useState } from 'react';

import { ScreenScrollView } from '@/components/ScreenScrollView';
import { createPointTarget } from '@/domain/alignment/alignmentQuery';
import type { AlignmentHeadline } from '@/domain/alignment/describeAlignments';
import type { ZonedCoordinates } from '@/domain/location/coordinates';

import { MapPointPicker } from '../map-picker/MapPointPicker';
import { AlignmentHero } from './AlignmentHero';
import { AlignmentResults } from './AlignmentResults';
import { AlignmentTips } from './AlignmentTips';
import { TargetCard } from './TargetCard';
import { useAlignmentForm } from './useAlignmentForm';
import { useAlignmentSearch } from './useAlignmentSearch';

const INTRODUCTION: AlignmentHeadline = {
  overline: 'The next 12 months',
  title: 'When is the sun behind\u00A0it?',
  detail: 'Choose a lighthouse, a peak or\u00A0a\u00A0street.',
};

export function AlignmentFinder({ location }: { location: ZonedCoordinates }): ReactElement {
  const form = useAlignmentForm(location);
  const search = useAlignmentSearch(location);
  const [isMapOpen, setIsMapOpen] = useState(false);

  return (
    <>
      <ScreenScrollView hasTextFields importantForAccessibility={isMapOpen ? 'no-hide-descendants' : 'auto'}>
        <AlignmentHero
          headline={search?.headline ?? INTRODUCTION}
          isAligned={!search || search.result.status === 'aligned'}
        />
        <TargetCard form={form} onOpenMap={() => setIsMapOpen(true)} />
        {search && (
          <AlignmentResults
            location={location}
            result={search.result}
            sunAltitudeDeg={search.query.sunAltitudeDeg}
          />
        )}
        {!search && <AlignmentTips />}
      </ScreenScrollView>
      {isMapOpen && (
        <MapPointPicker
          title="Choose a target"
          viewpoint={location}
          initialCoordinates={search?.query.point ?? null}
          onConfirm={(point) => form.applyTarget(createPointTarget(location, point))}
          onClose={() => setIsMapOpen(false)}
        />
      )}
    </>
  );
}
