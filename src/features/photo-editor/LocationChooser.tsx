import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { createPointLocation, createSpotLocation, type PhotoLocation } from '@/domain/photos/photoLocation';
import { useAppStore } from '@/state/AppContext';

import { MapPointPicker } from '../map-picker/MapPointPicker';
import { SpotPickerSheet } from '../spots/SpotPickerSheet';
import { PositionOptionRow } from './PositionOptionRow';

const TITLE = 'Photo location';

interface LocationChooserProps {
  location: PhotoLocation | null;
  onChange(location: PhotoLocation | null): void;
  onClose(): void;
}

/** Must be the last child of its `Screen`, which the map covers. */
export function LocationChooser({ location, onChange, onClose }: LocationChooserProps): ReactElement {
  const activeLocation = useAppStore('location', (state) => state.activeLocation);
  const hasSpots = useAppStore('spots', (state) => state.spots.length > 0);
  const [step, setStep] = useState<'options' | 'spots' | 'map'>('options');

  function selectLocation(nextLocation: PhotoLocation | null): void {
    onChange(nextLocation);
    onClose();
  }

  if (step === 'spots') {
    return (
      <SpotPickerSheet
        title="Choose a spot"
        selectedSpotId={location?.spotId ?? null}
        onSelect={(spot) => onChange(spot && createSpotLocation(spot))}
        onClose={onClose}
      />
    );
  }
  if (step === 'map') {
    return (
      <MapPointPicker
        title={TITLE}
        initialCoordinates={location ?? activeLocation}
        onConfirm={(coordinates) => onChange(createPointLocation(coordinates))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={TITLE} onClose={onClose}>
      <PositionOptionRow onSelect={(position) => selectLocation(createPointLocation(position))} />
      {hasSpots && (
        <ListRow
          icon="bookmark-outline"
          title="Saved spot"
          subtitle="One of your viewpoints"
          onPress={() => setStep('spots')}
        />
      )}
      <ListRow
        icon="map-outline"
        title="Pick on the map"
        subtitle="Drop a pin or type coordinates"
        onPress={() => setStep('map')}
      />
      {location && (
        <Button label="Remove location" variant="destructive" onPress={() => selectLocation(null)} />
      )}
    </Sheet>
  );
}
