import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { NO_SPOTS_MESSAGE, type Spot } from '@/domain/spots/spot';
import { filterSpots, limitSpots, LONG_LIST_SPOT_COUNT } from '@/domain/spots/spotLists';
import { formatCount } from '@/domain/units/formatMeasurement';
import { useAppStore } from '@/state/AppContext';

import { JournalUnavailable } from '../shell/JournalUnavailable';
import { SpotChoiceRow } from './SpotChoiceRow';

export interface SpotPickerProps {
  selectedSpotId: string | null;
  /** A first row that selects null. */
  defaultOption?: { title: string; subtitle: string };
  onSelect(spot: Spot | null): void;
}

/** A sheet does not virtualise its rows, so the filter field reaches the remaining spots. */
const MAX_ROW_COUNT = 30;

export function SpotPicker({ selectedSpotId, defaultOption, onSelect }: SpotPickerProps): ReactElement {
  const spots = useAppStore('spots', (state) => state.spots);
  const loadStatus = useAppStore('spots', (state) => state.loadStatus);
  const [query, setQuery] = useState('');
  const matchingSpots = filterSpots(spots, query);
  const omittedCount = matchingSpots.length - MAX_ROW_COUNT;

  return (
    <>
      {spots.length >= LONG_LIST_SPOT_COUNT && (
        <SearchField
          label="Filter spots"
          placeholder="Filter by name or note"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {defaultOption && (
        <ListRow
          icon="navigate-outline"
          {...defaultOption}
          isSelected={!spots.some((spot) => spot.id === selectedSpotId)}
          onPress={() => onSelect(null)}
        />
      )}
      {limitSpots(matchingSpots, MAX_ROW_COUNT, selectedSpotId).map((spot) => (
        <SpotChoiceRow
          key={spot.id}
          spot={spot}
          isSelected={spot.id === selectedSpotId}
          onSelect={onSelect}
        />
      ))}
      {omittedCount > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          Use the filter to find {formatCount(omittedCount, 'more spot')}.
        </Text>
      )}
      {loadStatus === 'ready' && matchingSpots.length === 0 && (
        <Notice
          icon="bookmark-outline"
          message={spots.length === 0 ? NO_SPOTS_MESSAGE : 'No spots match. Try another word.'}
        />
      )}
      {loadStatus !== 'ready' && loadStatus !== 'loading' && <JournalUnavailable failure={loadStatus} />}
    </>
  );
}
