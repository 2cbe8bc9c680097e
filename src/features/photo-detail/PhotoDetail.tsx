import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackHeader } from '@/components/StackHeader';
import { type Photo, PHOTO_KIND_LABELS } from '@/domain/photos/photo';
import { getPhotoLocation } from '@/domain/photos/photoLocation';
import { useAppStore } from '@/state/AppContext';

import { DeletePhotoButton } from '../gallery/DeletePhotoButton';
import { CameraCard } from './CameraCard';
import { LightCard } from './LightCard';
import { LocationCard } from './LocationCard';
import { PhotoCaption } from './PhotoCaption';
import { SharePhotoButton } from './SharePhotoButton';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoDetail({ photo }: { photo: Photo }): ReactElement {
  const spots = useAppStore('spots', (state) => state.spots);
  const location = useMemo(() => getPhotoLocation(photo, spots), [photo, spots]);
  const openEditor = (): void => router.navigate(`/photos/${photo.id}/edit`);
  const openViewer = (): void => router.navigate(`/photos/${photo.id}/view`);

  return (
    <Screen>
      <StackHeader title={photo.kind === 'other' ? 'Photo' : PHOTO_KIND_LABELS[photo.kind]}>
        <SharePhotoButton photo={photo} />
        <IconButton icon="create-outline" label="Edit" onPress={openEditor} />
      </StackHeader>
      <ScreenScrollView>
        <ZoomablePhoto photo={photo} layout="card">
          <IconButton icon="expand" label="View full screen" variant="overlay" onPress={openViewer} />
        </ZoomablePhoto>
        <PhotoCaption photo={photo} />
        {location ? (
          <LightCard photo={photo} location={location} />
        ) : (
          <Notice
            icon="sunny-outline"
            title="See the light it was taken in"
            message="With a location, Longlight works out where the sun was."
            action={{ label: 'Add a location', onPress: openEditor }}
          />
        )}
        <CameraCard photo={photo} />
        {location && <LocationCard photo={photo} location={location} />}
        <DeletePhotoButton photo={photo} onDeleted={() => router.dismissTo('/gallery')} />
      </ScreenScrollView>
    </Screen>
  );
}
