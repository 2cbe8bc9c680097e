import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Touchable } from '@/components/Touchable';

import { TipCard } from './TipCard';
import { usePickOfTheDay } from './usePickOfTheDay';

export function PickOfTheDay(): ReactElement {
  const card = usePickOfTheDay();
  return (
    <Touchable onPress={() => router.navigate('/inspiration')}>
      <TipCard card={card} isPickOfTheDay />
    </Touchable>
  );
}
