import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { WrapRow } from '@/components/WrapRow';
import { formatCoordinates, type ZonedCoordinates } from '@/domain/location/coordinates';
import { type SpotDetails, spotFormSchema, toSpotFormValues } from '@/domain/spots/spotForm';
import { playSuccessHaptic } from '@/services/haptics/haptics';
import { useDiscardConfirmation } from '@/state/hooks/useDiscardConfirmation';

import { RidgeEditor } from './ridge/RidgeEditor';

interface SpotFormSheetProps {
  title: string;
  location: ZonedCoordinates;
  initialDetails: Partial<SpotDetails>;
  /** If it rejects, the sheet shows an error and stays open. */
  onSave(details: SpotDetails): Promise<void>;
  onDelete?(): void;
  onClose(): void;
}

export function SpotFormSheet({
  title,
  location,
  initialDetails,
  onSave,
  onDelete,
  onClose,
}: SpotFormSheetProps): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(spotFormSchema),
    defaultValues: toSpotFormValues(initialDetails),
  });
  const { isDirty, isSubmitting, errors } = formState;
  const confirmDiscard = useDiscardConfirmation(isDirty);
  const [isRidgeEditorOpen, setIsRidgeEditorOpen] = useState(
    Boolean(initialDetails.eastRidgeDeg || initialDetails.westRidgeDeg),
  );

  const saveSpot = handleSubmit(async (details) => {
    try {
      await onSave(details);
      playSuccessHaptic();
      onClose();
    } catch {
      setError('root', { message: 'Check that your phone has free storage, then try again.' });
    }
  });

  return (
    <Sheet title={title} hasUnsavedChanges={isDirty} onClose={() => confirmDiscard(onClose)}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="What do you call this place?"
        hint={formatCoordinates(location)}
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
      {isRidgeEditorOpen ? (
        <RidgeEditor control={control} location={location} />
      ) : (
        <ListRow
          icon="triangle-outline"
          title="Add a ridge"
          subtitle="When hills or buildings hide a low sun"
          trailing={<Icon name="add" size={22} color="primary" />}
          onPress={() => setIsRidgeEditorOpen(true)}
        />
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
        {onDelete && (
          <Button
            label="Delete"
            icon="trash-outline"
            variant="destructive"
            isDisabled={isSubmitting}
            onPress={onDelete}
          />
        )}
        <Button label="Save" icon="checkmark" isBusy={isSubmitting} onPress={saveSpot} />
      </WrapRow>
    </Sheet>
  );
}
