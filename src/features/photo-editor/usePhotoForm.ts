import { useEffect, useMemo } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';

import { createFormResolver } from '@/components/createFormResolver';
import type { PhotoDetails } from '@/domain/photos/photo';
import type { PhotoDraft } from '@/domain/photos/photoDraft';
import { createPhotoFormSchema, parseTimeFields, type PhotoFormValues } from '@/domain/photos/photoForm';
import { suggestPhotoKind } from '@/domain/photos/photoLight';

export type PhotoFormControl = Control<PhotoFormValues, unknown, PhotoDetails>;

/** If `suggestsKind`, the kind follows the time and location until the user chooses one. */
export function usePhotoForm(
  { values: defaultValues, timeContext }: PhotoDraft,
  suggestsKind: boolean,
): UseFormReturn<PhotoFormValues, unknown, PhotoDetails> {
  const resolver = useMemo(() => createFormResolver(createPhotoFormSchema(timeContext)), [timeContext]);
  const form = useForm({ resolver, defaultValues, mode: 'onTouched' });
  const { subscribe, setValue } = form;

  useEffect(() => {
    let isKindChosen = !suggestsKind;
    return subscribe({
      name: ['kind', 'isoDate', 'time', 'location'],
      formState: { values: true },
      callback({ values, name, type }) {
        if (type !== 'change') return;
        isKindChosen ||= name === 'kind';
        const captureTime = parseTimeFields(values, timeContext);
        if (captureTime && values.location && !isKindChosen)
          setValue('kind', suggestPhotoKind(values.location, captureTime.takenAtMs));
      },
    });
  }, [subscribe, setValue, suggestsKind, timeContext]);

  return form;
}
