import { z } from 'zod';

import { PHOTO_KINDS, type PhotoDetails } from './photo';
import { titleSchema } from './photoFields';
import type { PhotoLocation } from './photoLocation';
import { prefillPhotoDetails, type PrefillSource } from './prefillPhotoDetails';
import type { ImportFailure, SourceFile } from './sourceFile';

export const batchOptionsSchema = z.object({
  title: titleSchema,
  /** Null derives each photo's kind from the sun's position. */
  kind: z.enum(PHOTO_KINDS).nullable(),
  /** For the photos without a position of their own. */
  location: z.custom<PhotoLocation | null>(),
});

export type BatchOptions = z.infer<typeof batchOptionsSchema>;
export type ImportOutcome = 'imported' | ImportFailure;

export interface BatchSummary {
  importedCount: number;
  failures: { file: SourceFile; failure: ImportFailure }[];
  /** The files that another run could import: those that were not reached, and those whose write failed. */
  retryableFiles: SourceFile[];
}

export function createBatchPhotoDetails(
  source: PrefillSource,
  { title, kind, location }: BatchOptions,
  phoneTimeZone: string,
  nowMs: number,
): PhotoDetails {
  const details = prefillPhotoDetails(source, { takenAtMs: nowMs, timeZone: phoneTimeZone, location });
  return { ...details, title, kind: kind ?? details.kind };
}

export function summarizeBatch(
  files: readonly SourceFile[],
  outcomesByUri: Readonly<Record<string, ImportOutcome>>,
): BatchSummary {
  const summary: BatchSummary = { importedCount: 0, failures: [], retryableFiles: [] };
  for (const file of files) {
    const outcome = outcomesByUri[file.uri];
    if (outcome === 'imported') summary.importedCount++;
    else if (outcome !== undefined) summary.failures.push({ file, failure: outcome });
    if (outcome === undefined || outcome === 'write-failed') summary.retryableFiles.push(file);
  }
  return summary;
}
