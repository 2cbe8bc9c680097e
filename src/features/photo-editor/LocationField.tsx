import type { ReactElement } from 'react';

import { formatCoordinates } from '@/domain/location/coordinates';
import type { PhotoLocation } from '@/domain/photos/photoLocation';
import { attachUnits } from '@/domain/text/lineBreaks';
import { useAppStore } from '@/state/AppContext';

import { PickerField } from './PickerField';

interface LocationFieldProps {
  location: PhotoLocation | null;
  hint?: string;
  onPress(): void;
}

export function LocationField({ location, hint, onPress }: LocationFieldProps): ReactElement {
  const spotName = useAppStore(
    'spots',
    (state) => state.spots.find(({ id }) => id === location?.spotId)?.name,
  );
  return (
    <PickerField
      label="Location"
      text={location ? (spotName ?? attachUnits(formatCoordinates(location))) : 'Add a location'}
      icon="location-outline"
      isPlaceholder={!location}
      hint={hint}
      onPress={onPress}
    />
  );
}
