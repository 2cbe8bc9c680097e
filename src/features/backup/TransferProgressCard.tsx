import { useKeepAwake } from 'expo-keep-awake';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';

import { BarGauge } from '@/components/BarGauge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatCount, formatInteger } from '@/domain/units/formatMeasurement';
import { useDependencies } from '@/state/AppContext';

import type { RunningTransfer } from './useBackupTask';

const TITLES = { export: 'Backing up', restore: 'Restoring' };
const LEAVE_REQUEST = {
  title: 'Stop copying?',
  message: 'Leaving this screen stops it before it has finished.',
  confirmLabel: 'Stop',
  cancelLabel: 'Keep going',
};

export function TransferProgressCard({
  kind,
  completedCount,
  totalCount,
  stopTransfer,
}: RunningTransfer): ReactElement {
  const { systemUi } = useDependencies();
  const navigation = useNavigation();

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePreventRemove(true, async ({ data }) => {
    if (!(await systemUi.requestConfirmation(LEAVE_REQUEST))) return;
    stopTransfer();
    navigation.dispatch(data.action);
  });

  return (
    <Card title={TITLES[kind]}>
      <Text variant="title" isTabular>
        {totalCount === 0
          ? 'Getting ready'
          : `${formatInteger(completedCount)} of ${formatCount(totalCount, 'photo')}`}
      </Text>
      <BarGauge label={TITLES[kind]} fraction={completedCount / Math.max(1, totalCount)} />
      <Text color="textSecondary">
        Keep Longlight open until this finishes. The screen stays on meanwhile.
      </Text>
      <Button label="Stop" variant="tonal" onPress={stopTransfer} />
    </Card>
  );
}
