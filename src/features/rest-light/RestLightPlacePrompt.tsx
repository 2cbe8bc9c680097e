import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

import { WarmthBar } from './WarmthBar';

/** Replaces the Rest Light times while there is no active location. */
export function RestLightPlacePrompt({ title }: { title: string }): ReactElement {
  return (
    <Card title={title}>
      <WarmthBar />
      <Text color="textSecondary">
        Tell Longlight where you are, and it will suggest when to warm your screen as the sun goes down.
      </Text>
      <Button
        label="Choose a place"
        icon="search-outline"
        variant="tonal"
        onPress={() => router.navigate('/place-search')}
      />
    </Card>
  );
}
