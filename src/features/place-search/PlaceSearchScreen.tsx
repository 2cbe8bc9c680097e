import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { StackHeader } from '@/components/StackHeader';
import { type Coordinates, formatCoordinates } from '@/domain/location/coordinates';
import { addTimeZone } from '@/domain/location/location';
import type { Place } from '@/domain/location/place';
import { parsePlaceQuery } from '@/domain/location/placeQuery';
import type { Spot } from '@/domain/spots/spot';
import { attachUnits } from '@/domain/text/lineBreaks';
import { useStores } from '@/state/AppContext';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { useReturnAfterSelection } from '../location/useReturnAfterSelection';
import { CoordinateFormatsCard } from './CoordinateFormatsCard';
import { PlaceResults } from './PlaceResults';
import { SavedSpotChoices } from './SavedSpotChoices';
import { SearchStartCard } from './SearchStartCard';
import { usePlaceSearch } from './usePlaceSearch';

/** Holds any map link, and bounds the parsing that each keystroke causes. */
const MAX_INPUT_LENGTH = 2000;

export function PlaceSearchScreen(): ReactElement {
  const stores = useStores();
  const closeScreen = useReturnAfterSelection();
  const { getSearchState, submitQuery } = usePlaceSearch();
  const [text, setText] = useState('');
  // Half-typed coordinates are invalid too, so the message is a hint until the text is submitted.
  const [submittedText, setSubmittedText] = useState('');
  const query = parsePlaceQuery(text);
  const validationMessage = query.kind === 'invalid' ? query.message : undefined;

  function selectPlace(place: Place): void {
    stores.location.getState().selectPlace({ ...addTimeZone(place), name: place.name });
    closeScreen();
  }

  function selectCoordinates(coordinates: Coordinates): void {
    stores.location.getState().selectPin(coordinates);
    closeScreen();
  }

  function selectSpot(spot: Spot): void {
    stores.location.getState().selectSpot(spot);
    closeScreen();
  }

  function handleSubmit(): void {
    setSubmittedText(text);
    if (query.kind === 'coordinates') selectCoordinates(query.coordinates);
    if (query.kind === 'name') {
      Keyboard.dismiss();
      void submitQuery(query.name);
    }
  }

  return (
    <Screen>
      <StackHeader title="Find a place" />
      <View style={styles.field}>
        <SearchField
          label="Place name or coordinates"
          placeholder="Name or coordinates"
          autoFocus
          maxLength={MAX_INPUT_LENGTH}
          submitBehavior="submit"
          value={text}
          hint={validationMessage}
          error={text === submittedText ? validationMessage : undefined}
          onChangeText={setText}
          onSubmitEditing={handleSubmit}
        />
      </View>
      <SavedSpotChoices query={text} onSelect={selectSpot}>
        {query.kind === 'empty' && <SearchStartCard onPositionSelected={closeScreen} />}
        {query.kind === 'invalid' && <CoordinateFormatsCard />}
        {query.kind === 'name' && (
          <PlaceResults search={getSearchState(query.name)} onSubmit={handleSubmit} onSelect={selectPlace} />
        )}
        {query.kind === 'coordinates' && (
          <Card title="Coordinates">
            <ListRow
              icon="pin-outline"
              title={attachUnits(formatCoordinates(query.coordinates))}
              subtitle="Use this location"
              onPress={() => selectCoordinates(query.coordinates)}
            />
          </Card>
        )}
      </SavedSpotChoices>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
