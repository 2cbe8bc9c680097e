import type { ReactElement } from 'react';

import type { Photo } from '@/domain/photos/photo';
import { createPhotoDraft } from '@/domain/photos/photoDraft';
import { useAppStore } from '@/state/AppContext';

import { PhotoPlaceholder } from '../gallery/PhotoPlaceholder';
import { useStoredImage } from '../gallery/useStoredImage';
import { EditorPreview } from './EditorPreview';
import { PhotoEditor } from './PhotoEditor';
import { usePhoneClock } from './usePhoneClock';

export function StoredPhotoEditor({ photo }: { photo: Photo }): ReactElement {
  const spots = useAppStore('spots', (state) => state.spots);
  const updatePhoto = useAppStore('photos', (state) => state.updatePhoto);
  const phoneClock = usePhoneClock();
  const { uri, onError } = useStoredImage(photo.filePath);
  const { uri: thumbnailUri } = useStoredImage(photo.thumbnailPath);

  return (
    <PhotoEditor
      storedPhoto={photo}
      preview={
        uri ? (
          <EditorPreview uri={uri} thumbnailUri={thumbnailUri} onError={onError} />
        ) : (
          <PhotoPlaceholder filePath={photo.filePath} />
        )
      }
      createDraft={() => createPhotoDraft(photo, spots, phoneClock)}
      onSave={(details) => updatePhoto(photo.id, details)}
    />
  );
}
