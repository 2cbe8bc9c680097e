/** Observes and stops a backup or a restore. */
export interface TransferControl {
  /** Checked between files. */
  signal: AbortSignal;
  onProgress(completedCount: number, totalCount: number): void;
}
