import chunk from 'lodash/chunk';

import type { DatabaseProvider, SqlValue } from './database';

/** Rows of one table, whose column names are the field names of `Row`. Values are always bound as parameters. */
export interface Table<Row> {
  /** `clauses` is the SQL after `FROM <table>`. */
  selectRows(clauses?: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Resolves to the number of rows written. `onConflict` applies to a duplicate primary key only. */
  insertRows(rows: readonly Row[], onConflict: 'fail' | 'skip' | 'update'): Promise<number>;
  /** `clauses` is the SQL after `DELETE FROM <table>`. */
  deleteRows(clauses: string, parameters: SqlValue[]): Promise<void>;
}

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 200;

export function createTable<Row extends Record<keyof Row, SqlValue>>(
  getDatabase: DatabaseProvider,
  tableName: string,
  columns: readonly (keyof Row & string)[],
): Table<Row> {
  const columnList = columns.join(', ');
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  const conflictClauses = {
    fail: '',
    skip: 'ON CONFLICT DO NOTHING',
    update: `ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
  };

  return {
    async selectRows(clauses = '', parameters = []) {
      const database = await getDatabase();
      return database.getAllAsync<Row>(`SELECT ${columnList} FROM ${tableName} ${clauses}`, parameters);
    },

    async insertRows(rows, onConflict) {
      const database = await getDatabase();
      let writtenCount = 0;
      for (const batch of chunk(rows, MAX_ROWS_PER_STATEMENT)) {
        const placeholders = batch.map(() => rowPlaceholders).join(', ');
        const { changes } = await database.runAsync(
          `INSERT INTO ${tableName} (${columnList}) VALUES ${placeholders} ${conflictClauses[onConflict]}`,
          batch.flatMap((row) => columns.map((column) => row[column])),
        );
        writtenCount += changes;
      }
      return writtenCount;
    },

    async deleteRows(clauses, parameters) {
      const database = await getDatabase();
      await database.runAsync(`DELETE FROM ${tableName} ${clauses}`, parameters);
    },
  };
}
