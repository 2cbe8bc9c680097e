import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SCREEN_MARGIN, useTheme } from '@/theme';

/** Shown when start-up fails, and as the router's error boundary, which names the `retry` prop. */
export function ErrorScreen({ retry }: { retry(): void }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, padding: SCREEN_MARGIN, backgroundColor: colors.background }}>
      <EmptyState
        icon="cloudy-night-outline"
        title={'Something went\u00A0wrong'}
        message="Longlight couldn’t show this screen. Your spots and photos are still on your phone."
      >
        <Button label="Try again" icon="refresh" onPress={retry} />
      </EmptyState>
    </View>
  );
}
