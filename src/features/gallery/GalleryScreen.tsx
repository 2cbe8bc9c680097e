import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { FilterChipRow } from '@/components/FilterChipRow';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { TabHeader } from '@/components/TabHeader';
import { PHOTO_KIND_LABELS, PHOTO_KINDS } from '@/domain/photos/photo';
import { formatCount, formatInteger } from '@/domain/units/formatMeasurement';
import { useAppStore } from '@/state/AppContext';

import { LibraryFailureNotice } from '../photo-import/LibraryFailureNotice';
import { useLibraryImport } from '../photo-import/useLibraryImport';
import { JournalUnavailable } from '../shell/JournalUnavailable';
import { AddPhotoButton } from './AddPhotoButton';
import { EmptyFilter } from './EmptyFilter';
import { EmptyGallery } from './EmptyGallery';
import { GridSkeleton } from './GridSkeleton';
import { PhotoGrid } from './PhotoGrid';

const FILTER_LABELS = [PHOTO_KIND_LABELS.sunrise, PHOTO_KIND_LABELS.sunset];

function describePhotoCount(shownCount: number, totalCount: number): string {
  if (totalCount === 0) return 'Your journal';
  const total = formatCount(totalCount, 'sky', 'skies');
  if (shownCount < totalCount) return `${formatInteger(shownCount)} of ${total}`;
  return `${total}, ${totalCount === 1 ? 'kept' : 'all'} on this\u00A0phone`;
}

export function GalleryScreen(): ReactElement {
  const photos = useAppStore('photos', (state) => state.photos);
  const loadStatus = useAppStore('photos', (state) => state.loadStatus);
  const library = useLibraryImport('push');
  const [filterLabel, setFilterLabel] = useState<string | null>(null);
  const filterKind = PHOTO_KINDS.find((kind) => PHOTO_KIND_LABELS[kind] === filterLabel);
  const shownPhotos = useMemo(
    () => (filterKind ? photos.filter((photo) => photo.kind === filterKind) : photos),
    [photos, filterKind],
  );

  // An empty gallery has no chips, so a remaining filter would hide the next photo without a visible cause.
  if (photos.length === 0 && filterLabel !== null) setFilterLabel(null);

  function renderContent(): ReactElement {
    if (loadStatus === 'loading') return <GridSkeleton />;
    if (loadStatus !== 'ready')
      return (
        <ScreenScrollView>
          <JournalUnavailable failure={loadStatus} />
        </ScreenScrollView>
      );
    if (photos.length === 0) return <EmptyGallery library={library} />;
    return (
      <>
        <FilterChipRow
          label="Filter photos"
          options={FILTER_LABELS}
          selectedOption={filterLabel}
          onSelect={setFilterLabel}
        />
        {filterKind && shownPhotos.length === 0 ? (
          <EmptyFilter kind={filterKind} onShowAll={() => setFilterLabel(null)} />
        ) : (
          <PhotoGrid key={filterKind} photos={shownPhotos} />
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
