import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import type { Photo } from '@/domain/photos/photo';
import { useAppStore, useDependencies } from '@/state/AppContext';
import { useExclusiveTask } from '@/state/hooks/useExclusiveTask';

export function DeletePhotoButton({ photo, onDeleted }: { photo: Photo; onDeleted(): void }): ReactElement {
  const { systemUi } = useDependencies();
  const deletePhoto = useAppStore('photos', (state) => state.deletePhoto);
  const showSnackbar = useAppStore('snackbar', (state) => state.showSnackbar);

  const { runTask: confirmAndDelete } = useExclusiveTask(async () => {
    const isConfirmed = await systemUi.requestConfirmation({
      title: `Delete “${photo.title}”?`,
      message:
        'This removes it from Longlight for good. Any original in your photo library stays where it is.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed) return;

    try {
      await deletePhoto(photo.id);
      showSnackbar({ text: 'Photo deleted' });
      onDeleted();
    } catch {
      showSnackbar({ text: 'Couldn’t delete this photo. Try again.' });
    }
  });

  return (
    <Button label="Delete photo" icon="trash-outline" variant="destructive" onPress={confirmAndDelete} />
  );
}
