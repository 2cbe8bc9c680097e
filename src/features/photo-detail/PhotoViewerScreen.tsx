import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackHeader } from '@/components/StackHeader';

import { DarkScreen } from '../gallery/DarkScreen';
import { PhotoRoute } from '../gallery/PhotoRoute';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <PhotoRoute>
      {(photo) => (
        <DarkScreen>
          <StackHeader title={photo.title} />
          <ZoomablePhoto photo={photo} layout="fill" />
          <View style={{ height: insets.bottom }} />
        </DarkScreen>
      )}
    </PhotoRoute>
  );
}
