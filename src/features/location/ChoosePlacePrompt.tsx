import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SkyScene } from '@/components/sky/SkyScene';
import { RADII, SPACING } from '@/theme';

import { PositionProblemNotice } from './PositionProblemNotice';
import { usePositionRequest } from './usePositionRequest';

export function ChoosePlacePrompt(): ReactElement {
  const { isLocating, problem, requestPosition } = usePositionRequest();

  return (
    <ScreenScrollView>
      <EmptyState
        illustration={
          <View style={styles.illustration}>
            <SkyScene sunAltitudeDeg={2} sunX={0.5} groundHeight={24} hasClouds />
          </View>
        }
        title={isLocating ? 'Finding your position' : 'Choose a place'}
        message={
          isLocating
            ? 'This usually takes a few seconds.'
            : 'See where the sun rises and sets there, and when the light is at its best.'
        }
      >
        <View style={styles.actions}>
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
      {problem && <PositionProblemNotice problem={problem} />}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 184, height: 184, borderRadius: RADII.pill, overflow: 'hidden' },
  actions: { minWidth: 240, gap: SPACING.sm },
});
