export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  /** Captures every statement issued on the connection meanwhile, so only migrations use it. */
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** Resolves to the open, migrated database. */
export type DatabaseProvider = () => Promise<Database>;
