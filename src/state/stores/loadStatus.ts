import { NewerDatabaseError } from '@/data/database/createDatabaseProvider';

export type LoadFailure = 'failed' | 'newer-version';

/** Of a store whose contents come from the database. */
export type LoadStatus = 'loading' | 'ready' | LoadFailure;

export function toLoadFailure(error: unknown): LoadFailure {
  return error instanceof NewerDatabaseError ? 'newer-version' : 'failed';
}
