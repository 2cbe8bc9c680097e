import { useEffect, useRef, useState } from 'react';

import type { BackupProblem } from '@/domain/backup/backupProblem';
import type { ExternalDirectory } from '@/services/directory-picker/DirectoryPicker';
import { useAppRuntime } from '@/state/AppContext';
import { mergeBackup, type RestoreSummary } from '@/state/backup/mergeBackup';
import { type BackupOpening, openBackup } from '@/state/backup/openBackup';
import type { TransferControl } from '@/state/backup/transferControl';
import { type ExportSummary, writeBackup } from '@/state/backup/writeBackup';
import { useExclusiveTask } from '@/state/hooks/useExclusiveTask';

type TransferKind = 'export' | 'restore';

export interface RunningTransfer {
  status: 'running';
  kind: TransferKind;
  completedCount: number;
  totalCount: number;
}

export type BackupOutcome =
  | { status: 'exported'; summary: ExportSummary }
  | { status: 'restored'; summary: RestoreSummary }
  | { status: 'stopped'; kind: TransferKind }
  | { status: 'failed'; problem: BackupProblem };

type BackupTask = { status: 'idle' } | BackupOpening | RunningTransfer | BackupOutcome;

interface BackupTaskControls {
  task: BackupTask;
  /** Includes the time that the directory picker is open, as does `isOpeningBackup`. */
  isExporting: boolean;
  isOpeningBackup: boolean;
  startExport(): Promise<void>;
  chooseBackup(): Promise<void>;
  /** Restores the backup that `chooseBackup` opened. */
  startRestore(): Promise<void>;
  stopTransfer(): void;
  resetTask(): void;
}

const IDLE_TASK: BackupTask = { status: 'idle' };

/** A transfer stops when the caller unmounts, since nothing could report its outcome. */
export function useBackupTask(): BackupTaskControls {
  const runtime = useAppRuntime();
  const { directoryPicker, fileStorage } = runtime.dependencies;
  const [task, setTask] = useState<BackupTask>(IDLE_TASK);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runWithPickedDirectory(
    runStep: (directory: ExternalDirectory) => Promise<void>,
  ): Promise<void> {
    try {
      const directory = await directoryPicker.pickDirectory();
      if (directory) await runStep(directory);
    } catch {
      setTask({ status: 'failed', problem: { cause: 'read-failed' } });
    }
  }

  async function runTransfer(
    kind: TransferKind,
    transferFiles: (control: TransferControl) => Promise<BackupOutcome>,
  ): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (completedCount: number, totalCount: number): void =>
      setTask({ status: 'running', kind, completedCount, totalCount });

    onProgress(0, 0);
    try {
      setTask(await transferFiles({ signal, onProgress }));
    } catch {
      setTask(
        signal.aborted
          ? { status: 'stopped', kind }
          : { status: 'failed', problem: { cause: `${kind}-failed` } },
      );
    }
  }

  const { isRunning: isExporting, runTask: startExport } = useExclusiveTask(() =>
    runWithPickedDirectory((directory) =>
      runTransfer('export', async (control) => ({
        status: 'exported',
        summary: await writeBackup(runtime, directory, control),
      })),
    ),
  );
  const { isRunning: isOpeningBackup, runTask: chooseBackup } = useExclusiveTask(() =>
    runWithPickedDirectory(async (directory) => setTask(await openBackup(fileStorage, directory))),
  );
  const { runTask: startRestore } = useExclusiveTask(async () => {
    if (task.status !== 'opened') return;
    await runTransfer('restore', async (control) => ({
      status: 'restored',
      summary: await mergeBackup(runtime, task.backup, control),
    }));
  });

  return {
    task,
    isExporting,
    isOpeningBackup,
    startExport,
    chooseBackup,
    startRestore,
    stopTransfer: () => controllerRef.current?.abort(),
    resetTask: () => setTask(IDLE_TASK),
  };
}
