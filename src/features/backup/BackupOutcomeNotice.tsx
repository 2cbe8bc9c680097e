import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { listEnabledReminderKinds } from '@/domain/reminders/reminder';
import { useAppStore } from '@/state/AppContext';
import type { RestoreSummary } from '@/state/backup/mergeBackup';

import { ReminderProblemNotice } from '../reminders/ReminderProblemNotice';
import { describeBackupProblem } from './describeBackupProblem';
import { describeJournalCounts } from './describeJournalCounts';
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
  const countsText = describeJournalCounts(addedPhotoCount, addedSpotCount);
  if (countsText !== null) return `Added ${countsText}.`;
  return skippedPhotos.length > 0
    ? 'No spots or photos were added.'
    : 'Every spot and photo in this backup was already on this phone.';
}

interface BackupOutcomeNoticeProps {
  outcome: BackupOutcome;
  onChooseBackup(): void;
}

export function BackupOutcomeNotice({ outcome, onChooseBackup }: BackupOutcomeNoticeProps): ReactElement {
  const hasReminders = useAppStore(
    'settings',
    (state) => listEnabledReminderKinds(state.settings).length > 0,
  );

  switch (outcome.status) {
    case 'failed': {
      const isRestoreProblem = !['export-failed', 'read-failed'].includes(outcome.problem.cause);
      return (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          {...describeBackupProblem(outcome.problem)}
          action={isRestoreProblem ? { label: 'Choose again', onPress: onChooseBackup } : undefined}
        />
      );
    }
    case 'stopped':
      return <Notice icon="stop-circle-outline" {...STOPPED_TEXTS[outcome.kind]} />;
    case 'exported':
      return (
        <>
          <Notice
            tone="success"
            icon="checkmark-circle"
            title="Backup saved"
            message={`It’s in “${outcome.summary.directoryName}”. Keep that folder somewhere other than this phone.`}
          />
          <SkippedPhotosCard
            photos={outcome.summary.skippedPhotos}
            advice="The backup still has every title and detail."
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
          {/* A backup carries the reminder settings, but not the permission that they need. */}
          {hasReminders && <ReminderProblemNotice />}
          <SkippedPhotosCard
            photos={outcome.summary.skippedPhotos}
            advice="Copy the whole backup folder again, then restore once more."
          />
        </>
      );
  }
}
