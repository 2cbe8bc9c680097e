import type { ReactElement } from 'react';

import { formatCount, formatInteger } from '@/domain/units/formatMeasurement';
import type { ConfirmationRequest } from '@/services/system-ui/SystemUi';
import { useUnsavedChangesGuard } from '@/state/hooks/useDiscardConfirmation';

import { CopyProgressView } from '../gallery/CopyProgressView';
import type { RunningTransfer } from './useBackupTask';

const TITLES = { export: 'Backing up your\u00A0journal', restore: 'Restoring your\u00A0journal' };
const STOP_REQUEST: ConfirmationRequest = {
  title: 'Stop copying?',
  message: 'Leaving this screen stops it before it has finished.',
  confirmLabel: 'Stop',
  cancelLabel: 'Keep going',
};

interface TransferProgressViewProps {
  transfer: RunningTransfer;
  onStop(): void;
}

export function TransferProgressView({ transfer, onStop }: TransferProgressViewProps): ReactElement {
  const { kind, completedCount, totalCount } = transfer;
  useUnsavedChangesGuard(true, STOP_REQUEST);

  return (
    <CopyProgressView
      title={TITLES[kind]}
      message={
        totalCount === 0
          ? 'Getting ready'
          : `${formatInteger(completedCount)} of ${formatCount(totalCount, 'photo')}`
      }
      fraction={completedCount / Math.max(1, totalCount)}
      stopLabel="Stop"
      onStop={onStop}
    />
  );
}
