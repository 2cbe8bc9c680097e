import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import type { Photo } from '@/domain/photos/photo';
import { useAppStore, useDependencies } from '@/state/AppContext';

import { useStoredImage } from '../gallery/useStoredImage';

export function SharePhotoButton({ photo }: { photo: Photo }): ReactElement | null {
  const { systemUi } = useDependencies();
  const showSnackbar = useAppStore('snackbar', (state) => state.showSnackbar);
  const { uri } = useStoredImage(photo.filePath);
  if (!uri) return null;

  return (
    <IconButton
      icon="share-outline"
      label="Share"
      onPress={() =>
        systemUi.shareFile(uri).catch(() => showSnackbar({ text: 'Couldn’t share this photo. Try again.' }))
      }
    />
  );
}
