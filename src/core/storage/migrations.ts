import { z } from 'zod';

import type { SqlConnection, SqlStatement } from '../ports/database';
import { UnsupportedFormatError } from './errors';

/** The statements that convert format version `index` to `index + 1`. */
export type Migration = SqlStatement[];

/** Append only: a released migration never changes. */
export const MIGRATIONS: readonly Migration[] = [
  [
    { sql: 'CREATE TABLE vault_meta (name TEXT PRIMARY KEY, value TEXT NOT NULL)' },
    {
      sql: 'CREATE TABLE records (type TEXT NOT NULL, id TEXT NOT NULL, ciphertext BLOB NOT NULL, PRIMARY KEY (type, id))',
    },
    {
      sql: 'CREATE TABLE index_pages (type TEXT NOT NULL, page INTEGER NOT NULL, ciphertext BLOB NOT NULL, PRIMARY KEY (type, page))',
    },
    {
      sql: 'CREATE TABLE record_pages (type TEXT NOT NULL, page INTEGER NOT NULL, ciphertext BLOB NOT NULL, PRIMARY KEY (type, page))',
    },
  ],
];

async function readFormatVersion(connection: SqlConnection): Promise<number> {
  const tables = await connection.queryRows("SELECT name FROM sqlite_master WHERE type = 'table'");
  if (tables.length === 0) return 0;
  const [row] = await connection.queryRows<{ value: string }>(
    "SELECT value FROM vault_meta WHERE name = 'formatVersion'",
  );
  return z.int().positive().parse(Number(row?.value));
}

/** Applies each pending migration in its own transaction. Writes nothing to a newer vault. */
export async function runMigrations(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const formatVersion = await readFormatVersion(connection);
  if (formatVersion > migrations.length) throw new UnsupportedFormatError(formatVersion, migrations.length);

  for (const [index, statements] of migrations.entries()) {
    if (index < formatVersion) continue;
    await connection.executeBatch([
      ...statements,
      {
        sql: "INSERT OR REPLACE INTO vault_meta VALUES ('formatVersion', ?)",
        parameters: [String(index + 1)],
      },
    ]);
  }
}
