import { useRef, useState } from 'react';

import {
  type BatchOptions,
  type BatchSummary,
  createBatchPhotoDetails,
  type ImportOutcome,
  summarizeBatch,
} from '@/domain/photos/batchImport';
import type { SourceFile } from '@/domain/photos/sourceFile';
import { prepareSourceFile } from '@/services/file-storage/prepareSourceFile';
import { useAppRuntime } from '@/state/AppContext';
import type { AppRuntime } from '@/state/createAppRuntime';

export interface BatchProgress {
  file: SourceFile;
  fileIndex: number;
  fileCount: number;
}

type BatchState =
  | { status: 'idle' }
  | { status: 'running'; progress: BatchProgress }
  | { status: 'finished'; summary: BatchSummary };

interface BatchImport {
  state: BatchState;
  /** Imports the files that earlier runs did not reach or could not write. */
  runImport(options: BatchOptions): Promise<BatchSummary>;
  /** Stops after the current file. The photos imported so far remain. */
  cancelImport(): void;
}

async function importFile(
  { dependencies, stores }: AppRuntime,
  source: SourceFile,
  options: BatchOptions,
): Promise<ImportOutcome> {
  const { clock, fileStorage } = dependencies;
  const preparation = await prepareSourceFile(fileStorage, source);
  if (preparation.status === 'failed') return preparation.failure;

  const { file } = preparation;
  try {
    const details = createBatchPhotoDetails(
      file,
      options,
      stores.device.getState().timeZone,
      clock.getNowMs(),
    );
    await stores.photos.getState().addPhoto(file, details);
    // Frees the space for the remaining files.
    fileStorage.deleteTemporaryFile(file.uri);
    return 'imported';
  } catch {
    return 'write-failed';
  } finally {
    fileStorage.deleteTemporaryFile(file.thumbnailUri);
  }
}

/** Imports `files` one at a time, so that only one image is in memory. */
export function useBatchImport(files: readonly SourceFile[]): BatchImport {
  const runtime = useAppRuntime();
  const [state, setState] = useState<BatchState>({ status: 'idle' });
  const outcomesByUriRef = useRef<Record<string, ImportOutcome>>({});
  const isCancelledRef = useRef(false);

  async function runImport(options: BatchOptions): Promise<BatchSummary> {
    const outcomesByUri = outcomesByUriRef.current;
    const { retryableFiles } = summarizeBatch(files, outcomesByUri);
    isCancelledRef.current = false;

    for (const [fileIndex, file] of retryableFiles.entries()) {
      if (isCancelledRef.current) break;
      setState({ status: 'running', progress: { file, fileIndex, fileCount: retryableFiles.length } });
      outcomesByUri[file.uri] = await importFile(runtime, file, options);
    }

    const summary = summarizeBatch(files, outcomesByUri);
    setState({ status: 'finished', summary });
    return summary;
  }

  function cancelImport(): void {
    isCancelledRef.current = true;
  }

  return { state, runImport, cancelImport };
}
