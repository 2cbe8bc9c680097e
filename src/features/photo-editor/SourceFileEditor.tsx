import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PhotoDetails } from '@/domain/photos/photo';
import { createNewPhotoDraft } from '@/domain/photos/photoDraft';
import type { SourceFile } from '@/domain/photos/sourceFile';
import { useAppStore, useDependencies } from '@/state/AppContext';
import { useUnsavedChangesGuard } from '@/state/hooks/useDiscardConfirmation';

import { DISCARD_CAPTURE_REQUEST } from '../camera/discardCaptureRequest';
import { PhotoLoadingScreen } from '../gallery/PhotoLoadingScreen';
import { usePreparation } from '../photo-import/usePreparation';
import { EditorPreview } from './EditorPreview';
import { PhotoEditor } from './PhotoEditor';
import { RefusedFileScreen } from './RefusedFileScreen';
import { usePhoneClock } from './usePhoneClock';

export function SourceFileEditor({ source }: { source: SourceFile }): ReactElement {
  const { clock } = useDependencies();
  const addPhoto = useAppStore('photos', (state) => state.addPhoto);
  const showSnackbar = useAppStore('snackbar', (state) => state.showSnackbar);
  const phoneClock = usePhoneClock();
  const { preparation, retryPreparation } = usePreparation(source);
  const isOnlyCopy = source.capture !== undefined;
  useUnsavedChangesGuard(isOnlyCopy && preparation?.status !== 'ready', DISCARD_CAPTURE_REQUEST);

  if (!preparation) return <PhotoLoadingScreen title="New photo" />;
  if (preparation.status === 'failed')
    return <RefusedFileScreen failure={preparation.failure} onRetry={retryPreparation} />;
  const { file } = preparation;

  async function savePhoto(details: PhotoDetails): Promise<void> {
    const { id } = await addPhoto(file, details);
    showSnackbar({
      text: 'Photo saved',
      action: { label: 'View', onPress: () => router.navigate(`/photos/${id}`) },
    });
  }

  return (
    <PhotoEditor
      isOnlyCopy={isOnlyCopy}
      preview={<EditorPreview uri={file.uri} thumbnailUri={file.thumbnailUri} />}
      createDraft={() => createNewPhotoDraft(file, phoneClock, clock.getNowMs())}
      onSave={savePhoto}
    />
  );
}
