import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { RADII } from '@/theme';

export function PhotoLoadingScreen({ title }: { title: string }): ReactElement {
  return (
    <StackScreen title={title}>
      <View accessible role="progressbar" aria-label="Opening the photo">
        <Skeleton height={220} borderRadius={RADII.hero} />
      </View>
      <Skeleton height={260} borderRadius={RADII.card} />
    </StackScreen>
  );
}
