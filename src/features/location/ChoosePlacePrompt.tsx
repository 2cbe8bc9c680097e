import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SPACING } from '@/theme';

import { PositionProblemNotice } from './PositionProblemNotice';
import { usePositionRequest } from './usePositionRequest';
import { ViewpointIllustration } from './ViewpointIllustration';

export function ChoosePlacePrompt(): ReactElement {
  const { isLocating, problem, requestPosition } = usePositionRequest();

  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<ViewpointIllustration icon="location" />}
        title={isLocating ? 'Finding your\u00A0position' : 'Choose a place'}
        message={
          isLocating
            ? 'This usually takes a\u00A0few\u00A0seconds.'
            : 'See where the sun rises and sets, and when the light is at its best.'
        }
      >
        <View style={styles.actions}>
          {problem && <PositionProblemNotice problem={problem} />}
          <Button
            label="Search for a place"
            icon="search-outline"
            onPress={() => router.navigate('/place-search')}
          />
          <Button
            label="Use my location"
            icon="navigate-outline"
            variant="tonal"
            isBusy={isLocating}
            onPress={requestPosition}
          />
        </View>
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  actions: { width: 256, gap: SPACING.sm },
});
