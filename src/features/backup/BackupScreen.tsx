import { type ReactElement, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackHeader } from '@/components/StackHeader';
import { useAppStore } from '@/state/AppContext';

import { JournalUnavailable } from '../shell/JournalUnavailable';
import { BackupOutcomeNotice } from './BackupOutcomeNotice';
import { ExportCard } from './ExportCard';
import { RestoreCard } from './RestoreCard';
import { RestorePreviewSheet } from './RestorePreviewSheet';
import { TransferProgressView } from './TransferProgressView';
import { useBackupTask } from './useBackupTask';

export function BackupScreen(): ReactElement {
  const loadStatus = useAppStore('spots', (state) => state.loadStatus);
  const hasSpots = useAppStore('spots', (state) => state.spots.length > 0);
  const hasPhotos = useAppStore('photos', (state) => state.photos.length > 0);
  const { task, isExporting, isOpeningBackup, ...actions } = useBackupTask();
  const scrollViewRef = useRef<ScrollView>(null);
  const outcome =
    task.status === 'idle' || task.status === 'opened' || task.status === 'running' ? null : task;

  // On a small phone the buttons are below the first screenful, and the outcome is at the top.
  useEffect(() => {
    if (outcome) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [outcome]);

  function renderContent(): ReactElement {
    if (task.status === 'running')
      return <TransferProgressView transfer={task} onStop={actions.stopTransfer} />;
    if (loadStatus === 'failed' || loadStatus === 'newer-version')
      return <JournalUnavailable failure={loadStatus} />;

    // On a new phone a backup of the empty journal would become the newest one, so the restore comes first.
    const isJournalEmpty = !hasSpots && !hasPhotos;
    const exportCard = <ExportCard isDisabled={isOpeningBackup} onExport={actions.startExport} />;
    return (
      <>
        {outcome && <BackupOutcomeNotice outcome={outcome} onChooseBackup={actions.chooseBackup} />}
        {!isJournalEmpty && exportCard}
        <RestoreCard
          isPrimary={isJournalEmpty}
          isBusy={isOpeningBackup}
          isDisabled={isExporting}
          onChooseBackup={actions.chooseBackup}
        />
        {isJournalEmpty && exportCard}
        {task.status === 'opened' && (
          <RestorePreviewSheet
            manifest={task.backup.manifest}
            onRestore={actions.startRestore}
            onClose={actions.resetTask}
          />
        )}
      </>
    );
  }

  return (
    <Screen>
      <StackHeader title="Backup and restore" />
      <ScreenScrollView ref={scrollViewRef}>{renderContent()}</ScreenScrollView>
    </Screen>
  );
}
