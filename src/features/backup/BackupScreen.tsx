import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { useAppStore } from '@/state/AppContext';

import { JournalUnavailable } from '../shell/JournalUnavailable';
import { BackupOutcomeNotice } from './BackupOutcomeNotice';
import { ExportCard } from './ExportCard';
import { RestorePreviewSheet } from './RestorePreviewSheet';
import { TransferProgressView } from './TransferProgressView';
import { useBackupTask } from './useBackupTask';

export function BackupScreen(): ReactElement {
  const loadStatus = useAppStore('spots', (state) => state.loadStatus);
  const {
    task,
    isExporting,
    isOpeningBackup,
    startExport,
    chooseBackup,
    startRestore,
    stopTransfer,
    resetTask,
  } = useBackupTask();

  function renderContent(): ReactElement {
    if (task.status === 'running') return <TransferProgressView transfer={task} onStop={stopTransfer} />;
    if (loadStatus === 'failed' || loadStatus === 'newer-version')
      return <JournalUnavailable failure={loadStatus} />;
    return (
      <>
        {task.status !== 'idle' && task.status !== 'opened' && <BackupOutcomeNotice outcome={task} />}
        <ExportCard isDisabled={isOpeningBackup} onExport={startExport} />
        <Card title="Restore">
          <Text color="textSecondary">
            Adds the spots, photos and achievements that this phone doesn’t have yet. Nothing here is deleted
            or replaced, so it’s safe to run twice.
          </Text>
          <Button
            label="Choose a backup"
            icon="folder-open-outline"
            variant="tonal"
            isBusy={isOpeningBackup}
            isDisabled={isExporting}
            onPress={chooseBackup}
          />
        </Card>
        {task.status === 'opened' && (
          <RestorePreviewSheet manifest={task.backup.manifest} onRestore={startRestore} onClose={resetTask} />
        )}
      </>
    );
  }

  return <StackScreen title="Backup and restore">{renderContent()}</StackScreen>;
}
