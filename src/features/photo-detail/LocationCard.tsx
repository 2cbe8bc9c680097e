import { router } from 'expo-router';
import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { formatCoordinates } from '@/domain/location/coordinates';
import { MAX_LOCATION_NAME_LENGTH } from '@/domain/location/location';
import { getCaptureMinuteMs } from '@/domain/photos/captureTime';
import type { Photo } from '@/domain/photos/photo';
import type { PhotoLocation } from '@/domain/photos/photoLocation';
import { attachUnits } from '@/domain/text/lineBreaks';
import { getLocalIsoDate } from '@/domain/time/isoDate';
import { useAppStore, useStores } from '@/state/AppContext';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';

export function LocationCard({ photo, location }: { photo: Photo; location: PhotoLocation }): ReactElement {
  const stores = useStores();
  const spot = useAppStore('spots', (state) => state.spots.find(({ id }) => id === location.spotId));
  const { selectDate } = useSelectedDate(location.timeZone);
  const coordinatesText = attachUnits(formatCoordinates(location));

  function showOnHorizon(): void {
    const { selectPlace, selectSpot } = stores.location.getState();
    if (spot) selectSpot(spot);
    else
      selectPlace({
        ...location,
        name: truncate(photo.title, { length: MAX_LOCATION_NAME_LENGTH, omission: '…' }),
      });
    // A change of location resets the cursor, so the time is selected last.
    selectDate(getLocalIsoDate(photo.takenAtMs, location.timeZone), getCaptureMinuteMs(photo));
    router.dismissTo('/horizon');
  }

  return (
    <Card title="Location">
      {spot ? (
        <ListRow icon="bookmark-outline" title={spot.name} subtitle={coordinatesText} />
      ) : (
        <ListRow icon="location-outline" title={coordinatesText} />
      )}
      <Button label="Show on Horizon" icon="compass-outline" variant="tonal" onPress={showOnHorizon} />
    </Card>
  );
}
