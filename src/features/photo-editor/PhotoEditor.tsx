import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackHeader } from '@/components/StackHeader';
import type { Photo, PhotoDetails } from '@/domain/photos/photo';
import type { PhotoDraft } from '@/domain/photos/photoDraft';
import { IMPORT_FAILURE_TEXTS } from '@/domain/photos/sourceFile';
import { playSuccessHaptic } from '@/services/haptics/haptics';
import { useExclusiveTask } from '@/state/hooks/useExclusiveTask';
import { useGuardedExit } from '@/state/hooks/useGuardedExit';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme';

import { DISCARD_CAPTURE_REQUEST } from '../camera/discardCaptureRequest';
import { DeletePhotoButton } from '../gallery/DeletePhotoButton';
import { HeaderNotice } from '../gallery/HeaderNotice';
import { CameraFields } from './CameraFields';
import { CaptureFields } from './CaptureFields';
import { DescriptionFields } from './DescriptionFields';
import { LocationChooser } from './LocationChooser';
import { usePhotoForm } from './usePhotoForm';

interface PhotoEditorProps {
  /** Absent for a new photo. */
  storedPhoto?: Photo;
  /** The photo exists nowhere else, so leaving needs confirmation even without an edit. */
  isOnlyCopy?: boolean;
  preview: ReactNode;
  /** Called once, when the editor opens. */
  createDraft(): PhotoDraft;
  onSave(details: PhotoDetails): Promise<void>;
}

export function PhotoEditor({
  storedPhoto,
  isOnlyCopy = false,
  preview,
  createDraft,
  onSave,
}: PhotoEditorProps): ReactElement {
  const [draft] = useState(createDraft);
  const [isChoosingLocation, setIsChoosingLocation] = useState(false);
  const [saveResult, setSaveResult] = useState<'saved' | 'failed' | null>(null);
  const { control, formState, handleSubmit } = usePhotoForm(draft, !storedPhoto);
  const { field: locationField } = useController({ control, name: 'location' });
  const exitScreen = useGuardedExit(
    formState.isDirty || isOnlyCopy,
    isOnlyCopy ? DISCARD_CAPTURE_REQUEST : undefined,
  );

  async function saveDetails(details: PhotoDetails): Promise<void> {
    try {
      await onSave(details);
      setSaveResult('saved');
      playSuccessHaptic();
      exitScreen(navigateBack);
    } catch {
      setSaveResult('failed');
    }
  }
  const { isRunning: isSaving, runTask: submitForm } = useExclusiveTask(handleSubmit(saveDetails));

  return (
    <Screen>
      <StackHeader title={storedPhoto ? 'Edit photo' : 'New photo'}>
        <Button
          label="Save"
          isBusy={isSaving || saveResult === 'saved'}
          onPress={submitForm}
          style={styles.saveButton}
        />
      </StackHeader>
      {saveResult === 'failed' && !isSaving && <HeaderNotice {...IMPORT_FAILURE_TEXTS['write-failed']} />}
      <ScreenScrollView hasTextFields>
        {preview}
        <DescriptionFields control={control} />
        <CaptureFields control={control} draft={draft} onChooseLocation={() => setIsChoosingLocation(true)} />
        <CameraFields control={control} hints={draft.hints} />
        {storedPhoto && (
          <DeletePhotoButton
            photo={storedPhoto}
            onDeleted={() => exitScreen(() => router.dismissTo('/gallery'))}
          />
        )}
      </ScreenScrollView>
      {isChoosingLocation && (
        <LocationChooser
          location={locationField.value}
          onChange={locationField.onChange}
          onClose={() => setIsChoosingLocation(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { minHeight: MIN_TOUCH_SIZE, minWidth: 72, paddingHorizontal: SPACING.md },
});
