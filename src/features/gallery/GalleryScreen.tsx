import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { filterPhotos, type KindFilter } from '@/domain/photos/galleryRows';
import { formatCount, formatInteger } from '@/domain/units/formatMeasurement';
import { useAppStore } from '@/state/AppContext';

import { LibraryFailureNotice } from '../photo-import/LibraryFailureNotice';
import { useLibraryImport } from '../photo-import/useLibraryImport';
import { JournalUnavailable } from '../shell/JournalUnavailable';
import { AddPhotoButton } from './AddPhotoButton';
import { EmptyFilter } from './EmptyFilter';
import { EmptyGallery } from './EmptyGallery';
import { GridSkeleton } from './GridSkeleton';
import { KindFilterChips } from './KindFilterChips';
import { PhotoGrid } from './PhotoGrid';

function describePhotoCount(shownCount: number, totalCount: number): string {
  if (totalCount === 0) return 'Your journal';
  const total = formatCount(totalCount, 'sky', 'skies');
  if (shownCount < totalCount) return `${formatInteger(shownCount)} of ${total}`;
  return `${total}, ${totalCount === 1 ? 'kept' : 'all'} on this phone`;
}

export function GalleryScreen(): ReactElement {
  const photos = useAppStore('photos', (state) => state.photos);
  const loadStatus = useAppStore('photos', (state) => state.loadStatus);
  const library = useLibraryImport('push');
  const [kindFilter, setKindFilter] = useState<KindFilter>('all');
  const shownPhotos = useMemo(() => filterPhotos(photos, kindFilter), [photos, kindFilter]);

  // An empty gallery has no chips, so a remaining filter would hide the next photo without a visible cause.
  if (photos.length === 0 && kindFilter !== 'all') setKindFilter('all');

  function renderContent(): ReactElement {
    if (loadStatus === 'loading') return <GridSkeleton />;
    if (loadStatus !== 'ready') return <JournalUnavailable failure={loadStatus} />;
    if (photos.length === 0) return <EmptyGallery library={library} />;
    return (
      <>
        <KindFilterChips value={kindFilter} onChange={setKindFilter} />
        {shownPhotos.length > 0 ? (
          <PhotoGrid key={kindFilter} photos={shownPhotos} />
        ) : (
          <EmptyFilter kindFilter={kindFilter} onShowAll={() => setKindFilter('all')} />
        )}
        <AddPhotoButton library={library} />
      </>
    );
  }

  return (
    <Screen>
      <TabHeader title="Gallery" caption={describePhotoCount(shownPhotos.length, photos.length)}>
        <IconButton icon="bulb-outline" label="Inspiration" onPress={() => router.navigate('/inspiration')} />
      </TabHeader>
      {library.hasFailed && <LibraryFailureNotice />}
      {renderContent()}
    </Screen>
  );
}
