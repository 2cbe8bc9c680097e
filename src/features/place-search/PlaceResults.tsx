import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { DATA_SOURCES } from '@/content/dataSources';
import { formatCoordinates } from '@/domain/location/coordinates';
import type { Place } from '@/domain/location/place';
import { attachUnits } from '@/domain/text/lineBreaks';
import { formatCount } from '@/domain/units/formatMeasurement';

import { AttributionLink } from '../attribution/AttributionLink';
import { PlaceResultsSkeleton } from './PlaceResultsSkeleton';
import type { PlaceSearchState } from './usePlaceSearch';

interface PlaceResultsProps {
  search: PlaceSearchState;
  onSubmit(): void;
  onSelect(place: Place): void;
}

export function PlaceResults({ search, onSubmit, onSelect }: PlaceResultsProps): ReactElement {
  if (search.status === 'unsubmitted')
    return <Button label="Search" icon="search-outline" onPress={onSubmit} />;
  if (search.status === 'loading') return <PlaceResultsSkeleton />;
  if (search.status === 'failed') {
    return (
      <Card>
        <EmptyState
          icon="cloud-offline-outline"
          title="Search needs a connection"
          message="Saved spots and coordinates still work."
        >
          <Button label="Try again" icon="refresh" variant="tonal" onPress={onSubmit} />
        </EmptyState>
      </Card>
    );
  }
  if (search.places.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="map-outline"
          title="No places found"
          message="Check the spelling, try the nearest town, or paste coordinates."
        />
        <AttributionLink source={DATA_SOURCES.placeSearch} />
      </Card>
    );
  }
  return (
    <Card title={formatCount(search.places.length, 'place')}>
      {search.places.map((place, index) => (
        <ListRow
          key={index}
          icon="location-outline"
          title={place.name}
          subtitle={[place.region, attachUnits(formatCoordinates(place))].filter(Boolean).join('\n')}
          onPress={() => onSelect(place)}
        />
      ))}
      <AttributionLink source={DATA_SOURCES.placeSearch} />
    </Card>
  );
}
