import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import type { PhotoKind } from '@/domain/photos/photo';

import { ADD_BUTTON_SIZE } from './AddPhotoButton';

interface EmptyFilterProps {
  kind: PhotoKind;
  onShowAll(): void;
}

export function EmptyFilter({ kind, onShowAll }: EmptyFilterProps): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState
        icon="sunny-outline"
        title={`No ${kind}s yet`}
        message="Golden Hour shows when the next one is."
      >
        <Button label="Plan one" onPress={() => router.navigate('/golden-hour')} />
        <Button label="Show all" variant="tonal" onPress={onShowAll} />
      </EmptyState>
      <View style={{ height: ADD_BUTTON_SIZE }} />
    </ScreenScrollView>
  );
}
