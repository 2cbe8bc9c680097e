import { type ReactElement, useState } from 'react';
import { type FieldErrors, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { createFormResolver } from '@/components/createFormResolver';
import { FormTextField } from '@/components/FormTextField';
import { Notice } from '@/components/Notice';
import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl';
import { Sheet } from '@/components/sheet/Sheet';
import { WrapRow } from '@/components/WrapRow';
import { formatCoordinates, type ZonedCoordinates } from '@/domain/location/coordinates';
import type { PositionStatus } from '@/domain/location/location';
import {
  type SpotDetails,
  spotFormSchema,
  type SpotFormValues,
  toSpotFormValues,
} from '@/domain/spots/spotForm';
import { playSuccessHaptic } from '@/services/haptics/haptics';
import { useDiscardConfirmation } from '@/state/hooks/useDiscardConfirmation';
import { useExclusiveTask } from '@/state/hooks/useExclusiveTask';

import { RidgeEditor } from './ridge/RidgeEditor';

interface SpotFormSheetProps {
  title: string;
  location: ZonedCoordinates;
  /** Of `location`, if that is the phone's position. Save is unavailable while it is `locating`. */
  positionStatus?: PositionStatus;
  initialDetails: Partial<SpotDetails>;
  /** If it rejects, the sheet shows an error and stays open. */
  onSave(details: SpotDetails): Promise<void>;
  /** Offered with the details only: beside the ridge fields it would seem to delete the ridges. */
  onDelete?(): void;
  onClose(): void;
}

type FormSection = 'details' | 'ridges';

/** One section shows at a time, which keeps the sheet short enough to fit above the keyboard. */
const SECTION_OPTIONS: readonly SegmentOption<FormSection>[] = [
  { value: 'details', label: 'Details' },
  { value: 'ridges', label: 'Ridges' },
];

function describeCoordinates(location: ZonedCoordinates, positionStatus: PositionStatus): string {
  if (positionStatus === 'locating') return 'Finding your position…';
  const coordinateText = formatCoordinates(location);
  return positionStatus === 'idle' ? coordinateText : `Last position · ${coordinateText}`;
}

export function SpotFormSheet({
  title,
  location,
  positionStatus = 'idle',
  initialDetails,
  onSave,
  onDelete,
  onClose,
}: SpotFormSheetProps): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createFormResolver(spotFormSchema),
    defaultValues: toSpotFormValues(initialDetails),
    shouldFocusError: false,
  });
  const { isDirty, errors } = formState;
  const confirmDiscard = useDiscardConfirmation(isDirty);
  const [section, setSection] = useState<FormSection>('details');
  const { isRunning: isSaving, runTask: submitForm } = useExclusiveTask(
    handleSubmit(saveSpot, showInvalidSection),
  );

  async function saveSpot(details: SpotDetails): Promise<void> {
    try {
      await onSave(details);
      playSuccessHaptic();
      onClose();
    } catch {
      setError('root', { message: 'Free up some storage, then try again.' });
    }
  }

  function showInvalidSection(fieldErrors: FieldErrors<SpotFormValues>): void {
    setSection(fieldErrors.name || fieldErrors.note ? 'details' : 'ridges');
  }

  return (
    <Sheet title={title} hasUnsavedChanges={isDirty} onClose={() => confirmDiscard(onClose)}>
      <SegmentedControl label="Section" options={SECTION_OPTIONS} value={section} onChange={setSection} />
      {section === 'details' ? (
        <>
          <FormTextField
            control={control}
            name="name"
            label="Name"
            placeholder="Name this viewpoint"
            hint={describeCoordinates(location, positionStatus)}
            autoCapitalize="words"
            enterKeyHint="done"
          />
          <FormTextField
            control={control}
            name="note"
            label="Note (optional)"
            placeholder="Where to park, which lens, best season"
            multiline
          />
        </>
      ) : (
        <RidgeEditor control={control} location={location} />
      )}
      {errors.root?.message !== undefined && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title="Couldn’t save this spot"
          message={errors.root.message}
        />
      )}
      <WrapRow>
        {onDelete && section === 'details' && (
          <Button
            label="Delete"
            icon="trash-outline"
            variant="destructive"
            isDisabled={isSaving}
            onPress={onDelete}
          />
        )}
        <Button
          label="Save"
          icon="checkmark"
          isBusy={isSaving || positionStatus === 'locating'}
          onPress={submitForm}
        />
      </WrapRow>
    </Sheet>
  );
}
