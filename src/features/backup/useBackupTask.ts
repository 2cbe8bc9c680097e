import { useRef, useState } from 'react';

import type { BackupProblem } from '@/domain/backup/backupProblem';
import type { ExternalDirectory } from '@/services/directory-picker/DirectoryPicker';
import { useAppRuntime } from '@/state/AppContext';
import { mergeBackup, type RestoreSummary } from '@/state/backup/mergeBackup';
import { type BackupOpening, openBackup, type OpenedBackup } from '@/state/backup/openBackup';
import type { TransferControl } from '@/state/backup/transferControl';
import { type ExportSummary, writeBackup } from '@/state/backup/writeBackup';

type TransferKind = 'export' | 'restore';

export interface RunningTransfer {
  status: 'running';
  kind: TransferKind;
  completedCount: number;
  totalCount: number;
  stopTransfer(): void;
}

export type BackupOutcome =
  | { status: 'exported'; summary: ExportSummary }
  | { status: 'restored'; summary: RestoreSummary }
  | { status: 'stopped'; kind: TransferKind }
  | { status: 'failed'; problem: BackupProblem };

type BackupTask = { status: 'idle' } | BackupOpening | RunningTransfer | BackupOutcome;

interface BackupTaskControls {
  task: BackupTask;
  startExport(): Promise<void>;
  chooseBackup(): Promise<void>;
  startRestore(backup: OpenedBackup): Promise<void>;
  resetTask(): void;
}

const IDLE_TASK: BackupTask = { status: 'idle' };

export function useBackupTask(): BackupTaskControls {
  const runtime = useAppRuntime();
  const { directoryPicker, fileStorage } = runtime.dependencies;
  const [task, setTask] = useState<BackupTask>(IDLE_TASK);
  const isBusyRef = useRef(false);

  /** Runs one step at a time, so that a double tap starts nothing twice. */
  async function runStep(step: () => Promise<BackupTask>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setTask(await step().catch((): BackupTask => ({ status: 'failed', problem: { cause: 'read-failed' } })));
    isBusyRef.current = false;
  }

  async function runWithPickedDirectory(
    step: (directory: ExternalDirectory) => Promise<BackupTask>,
  ): Promise<void> {
    await runStep(async () => {
      const directory = await directoryPicker.pickDirectory();
      return directory ? step(directory) : IDLE_TASK;
    });
  }

  function runTransfer(
    kind: TransferKind,
    transfer: (control: TransferControl) => Promise<BackupTask>,
  ): Promise<BackupTask> {
    const controller = new AbortController();
    const onProgress = (completedCount: number, totalCount: number): void =>
      setTask({
        status: 'running',
        kind,
        completedCount,
        totalCount,
        stopTransfer: () => controller.abort(),
      });

    onProgress(0, 0);
    return transfer({ signal: controller.signal, onProgress }).catch(() =>
      controller.signal.aborted
        ? { status: 'stopped', kind }
        : { status: 'failed', problem: { cause: `${kind}-failed` } },
    );
  }

  return {
    task,
    startExport: () =>
      runWithPickedDirectory((directory) =>
        runTransfer('export', async (control) => ({
          status: 'exported',
          summary: await writeBackup(runtime, directory, control),
        })),
      ),
    chooseBackup: () => runWithPickedDirectory((directory) => openBackup(fileStorage, directory)),
    startRestore: (backup) =>
      runStep(() =>
        runTransfer('restore', async (control) => ({
          status: 'restored',
          summary: await mergeBackup(runtime, backup, control),
        })),
      ),
    resetTask: () => setTask(IDLE_TASK),
  };
}
