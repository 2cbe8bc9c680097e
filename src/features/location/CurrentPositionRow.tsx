import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { useAppStore } from '@/state/AppContext';
import { useTheme } from '@/theme';

import { PositionProblemNotice } from './PositionProblemNotice';
import { usePositionRequest } from './usePositionRequest';

export function CurrentPositionRow({ onSelected }: { onSelected(): void }): ReactElement {
  const { colors } = useTheme();
  const { isLocating, problem, requestPosition } = usePositionRequest();
  const isActive = useAppStore('location', (state) => state.activeLocation?.source === 'position');

  async function handlePress(): Promise<void> {
    if (await requestPosition()) onSelected();
  }

  return (
    <>
      <ListRow
        icon="navigate-outline"
        title="Use my location"
        subtitle={isLocating ? 'Finding your position…' : 'Only while the app is open'}
        trailing={isLocating ? <ActivityIndicator color={colors.primary} aria-hidden /> : undefined}
        isSelected={isActive && problem === null}
        onPress={handlePress}
      />
      {problem && <PositionProblemNotice problem={problem} />}
    </>
  );
}
