import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { formatCoordinates } from '@/domain/location/coordinates';
import type { Spot } from '@/domain/spots/spot';
import { attachUnits } from '@/domain/text/lineBreaks';

interface SpotChoiceRowProps {
  spot: Spot;
  isSelected: boolean;
  onSelect(spot: Spot): void;
}

export function SpotChoiceRow({ spot, isSelected, onSelect }: SpotChoiceRowProps): ReactElement {
  return (
    <ListRow
      icon={isSelected ? 'bookmark' : 'bookmark-outline'}
      title={spot.name}
      subtitle={attachUnits(formatCoordinates(spot))}
      isSelected={isSelected}
      onPress={() => onSelect(spot)}
    />
  );
}
