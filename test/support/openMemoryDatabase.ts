import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { Database } from '@/data/database/database';

let sqlite;

// WebAssembly must be instantiated before a test installs fake timers.
beforeAll(async () => {
  sqlite = await initSqlJs();
});

/** Opens an empty SQLite database behind the interface that the app uses of expo-sqlite. */
export async function openMemoryDatabase(): Promise<Database> {
  const database = new sqlite.Database();
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },
    async getAllAsync(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
