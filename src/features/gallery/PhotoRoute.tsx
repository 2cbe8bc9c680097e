import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { StackScreen } from '@/components/StackScreen';
import type { Photo } from '@/domain/photos/photo';
import { useAppStore } from '@/state/AppContext';

import { JournalUnavailable } from '../shell/JournalUnavailable';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { PhotoLoadingScreen } from './PhotoLoadingScreen';

/** Renders `children` with the photo that the `photoId` route parameter identifies. */
export function PhotoRoute({ children }: { children(photo: Photo): ReactElement }): ReactElement {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const loadStatus = useAppStore('photos', (state) => state.loadStatus);
  const storedPhoto = useAppStore('photos', (state) => state.photos.find(({ id }) => id === photoId));

  // A deleted photo stays displayed during the transition that closes its screen.
  const [photo, setPhoto] = useState(storedPhoto);
  if (storedPhoto && storedPhoto !== photo) setPhoto(storedPhoto);

  if (photo && photo.id === photoId) return children(photo);
  if (loadStatus === 'loading') return <PhotoLoadingScreen title="Photo" />;
  if (loadStatus === 'ready')
    return <NotFoundScreen title="Photo not found" message="It may have been deleted." />;
  return (
    <StackScreen title="Photo">
      <JournalUnavailable failure={loadStatus} />
    </StackScreen>
  );
}
