import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { createFormResolver } from '@/components/createFormResolver';
import {
  type AlignmentFormInput,
  type AlignmentFormOutput,
  alignmentFormSchema,
} from '@/domain/alignment/alignmentFormSchema';
import { type AlignmentTarget, resolveTarget } from '@/domain/alignment/alignmentQuery';
import { formatBearingDigits } from '@/domain/alignment/formatPreciseBearing';
import type { Coordinates } from '@/domain/location/coordinates';
import { useAppStore } from '@/state/AppContext';
import { useAlignmentQuery } from '@/state/hooks/useAlignmentQuery';

export interface AlignmentForm {
  control: Control<AlignmentFormInput, unknown, AlignmentFormOutput>;
  submitSearch(): void;
  /** Fills in the bearing of a target from the map or the compass, and searches for it. */
  applyTarget(target: AlignmentTarget): void;
}

export function useAlignmentForm(viewpoint: Coordinates): AlignmentForm {
  const query = useAlignmentQuery(viewpoint);
  const setQuery = useAppStore('alignment', (state) => state.setQuery);
  const [chosenTarget, setChosenTarget] = useState<AlignmentTarget | null>(query);
  const { control, handleSubmit, setValue } = useForm({
    resolver: createFormResolver(alignmentFormSchema),
    defaultValues: {
      bearingDeg: query ? formatBearingDigits(query.bearingDeg) : '',
      sunAltitudeDeg: String(query?.sunAltitudeDeg ?? ''),
    },
  });

  function submitSearch(target: AlignmentTarget | null): void {
    void handleSubmit(({ bearingDeg, sunAltitudeDeg }) => {
      Keyboard.dismiss();
      setQuery({ ...resolveTarget(bearingDeg, target), viewpoint, sunAltitudeDeg });
    })();
  }

  return {
    control,
    submitSearch: () => submitSearch(chosenTarget),
    applyTarget(target) {
      setChosenTarget(target);
      setValue('bearingDeg', formatBearingDigits(target.bearingDeg));
      submitSearch(target);
    },
  };
}
