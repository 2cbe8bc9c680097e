import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { formatCount } from '@/domain/units/formatMeasurement';
import type { RestoreSummary } from '@/state/backup/mergeBackup';

import { describeBackupProblem } from './describeBackupProblem';
import { SkippedPhotosCard } from './SkippedPhotosCard';
import type { BackupOutcome } from './useBackupTask';

const STOPPED_TEXTS = {
  export: { title: 'Backup stopped', message: 'No backup was saved. Your journal is unchanged.' },
  restore: {
    title: 'Restore stopped',
    message: 'What was restored so far is kept. Restore again to add the rest.',
  },
};

function describeRestore({ addedSpotCount, addedPhotoCount, skippedPhotos }: RestoreSummary): string {
  if (addedSpotCount + addedPhotoCount + skippedPhotos.length === 0)
    return 'Every spot and photo in this backup was already on this phone.';
  return `Added ${formatCount(addedSpotCount, 'spot')} and ${formatCount(addedPhotoCount, 'photo')}.`;
}

export function BackupOutcomeNotice({ outcome }: { outcome: BackupOutcome }): ReactElement {
  switch (outcome.status) {
    case 'failed':
      return <Notice tone="error" icon="alert-circle-outline" {...describeBackupProblem(outcome.problem)} />;
    case 'stopped':
      return <Notice icon="stop-circle-outline" {...STOPPED_TEXTS[outcome.kind]} />;
    case 'exported':
      return (
        <>
          <Notice
            tone="success"
            icon="checkmark-circle"
            title="Backup saved"
            message={`Copy the folder “${outcome.summary.directoryName}” to your new phone, or keep it somewhere safe.`}
          />
          <SkippedPhotosCard
            photos={outcome.summary.skippedPhotos}
            advice="Their titles and details are in the backup."
          />
        </>
      );
    case 'restored':
      return (
        <>
          <Notice
            tone="success"
            icon="checkmark-circle"
            title="Restore finished"
            message={describeRestore(outcome.summary)}
          />
          <SkippedPhotosCard
            photos={outcome.summary.skippedPhotos}
            advice="Copy the whole backup folder again, then restore once more to add them."
          />
        </>
      );
  }
}
