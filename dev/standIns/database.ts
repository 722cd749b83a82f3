import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { DatabasePort, SqlConnection, SqlValue } from '../../src/core/ports/database';
import type { StandInStorage } from './storage';

const STORAGE_KEY = 'database';

export interface DatabaseStandIn extends DatabasePort {
  /** While true, every write fails as on a full disk. */
  isDiskFull: boolean;
  /** The bytes of the SQLite file as last committed. */
  readFileBytes(): Promise<Uint8Array>;
}

function queryRows<TRow>(database: Database, sql: string, parameters: SqlValue[] = []): TRow[] {
  const statement = database.prepare(sql, parameters);
  const rows: TRow[] = [];
  while (statement.step()) rows.push(statement.getAsObject() as TRow);
  statement.free();
  return rows;
}

/** Real SQLite, compiled to WebAssembly. The whole file goes to `storage` after each commit. */
export function createDatabaseStandIn(storage: StandInStorage): DatabaseStandIn {
  const standIn: DatabaseStandIn = {
    isDiskFull: false,
    readFileBytes: async () => (await storage.readValue<Uint8Array>(STORAGE_KEY)) ?? new Uint8Array(),
    deleteDatabase: () => storage.deleteValue(STORAGE_KEY),

    async openDatabase(): Promise<SqlConnection> {
      const sqlJs = await initSqlJs();
      const database = new sqlJs.Database(Uint8Array.from(await standIn.readFileBytes()));
      return {
        queryRows: async (sql, parameters) => queryRows(database, sql, parameters),
        closeDatabase: async () => database.close(),
        async executeBatch(statements) {
          if (standIn.isDiskFull) throw new Error('database or disk is full');
          // `export` reopens the connection, which resets every pragma.
          database.run('PRAGMA secure_delete = ON; BEGIN');
          try {
            for (const { sql, parameters } of statements) database.run(sql, parameters);
            database.run('COMMIT');
          } catch (error) {
            database.run('ROLLBACK');
            throw error;
          }
          await storage.writeValue(STORAGE_KEY, database.export());
        },
      };
    },
  };
  return standIn;
}
