import type { Database, DatabaseProvider } from './database';
import { MIGRATIONS } from './migrations';

/** The database was written by a later version of the app, and is left untouched. */
export class NewerDatabaseError extends Error {}

async function migrateDatabase(database: Database): Promise<Database> {
  const [versionRow] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = versionRow?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version must be at most ${MIGRATIONS.length}, received ${storedVersion}`,
    );
  }

  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  if (storedVersion < MIGRATIONS.length) {
    const statements = [...MIGRATIONS.slice(storedVersion), `PRAGMA user_version = ${MIGRATIONS.length};`];
    await database.withTransactionAsync(() => database.execAsync(statements.join('\n')));
  }
  return database;
}

/** Opens and migrates the database on first use. After a failure, the next call tries again. */
export function createDatabaseProvider(openDatabase: () => Promise<Database>): DatabaseProvider {
  let connection: Promise<Database> | null = null;
  return () => {
    connection ??= openDatabase()
      .then(migrateDatabase)
      .catch((error: unknown) => {
        connection = null;
        throw error;
      });
    return connection;
  };
}
