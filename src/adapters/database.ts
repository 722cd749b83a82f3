import { open, type Scalar } from '@op-engineering/op-sqlite';
import { File } from 'expo-file-system';

import type { DatabasePort } from '../core/ports/database';
import { getVaultDirectory, prepareVaultDirectory } from './vaultDirectory';

const DATABASE_NAME = 'vault.sqlite';

/** op-sqlite returns a BLOB as an `ArrayBuffer`. */
function convertRow(row: Record<string, Scalar>): unknown {
  for (const [column, value] of Object.entries(row)) {
    if (value instanceof ArrayBuffer) row[column] = new Uint8Array(value);
  }
  return row;
}

export function createDatabaseAdapter(): DatabasePort {
  return {
    async openDatabase() {
      const location = decodeURIComponent(prepareVaultDirectory().uri.replace('file://', ''));
      const database = open({ name: DATABASE_NAME, location });
      await database.execute('PRAGMA secure_delete = ON');
      // EXTRA also syncs the directory after the rollback journal is deleted, which is the commit point.
      await database.execute('PRAGMA synchronous = EXTRA');
      return {
        async queryRows<TRow>(sql: string, parameters?: Scalar[]) {
          const { rows } = await database.execute(sql, parameters);
          return rows.map(convertRow) as TRow[];
        },
        async executeBatch(statements) {
          // op-sqlite rejects an empty batch.
          if (statements.length === 0) return;
          // op-sqlite mistakes a flat list that starts with a BLOB for a list of parameter lists.
          await database.executeBatch(statements.map(({ sql, parameters = [] }) => [sql, [parameters]]));
        },
        closeDatabase: async () => database.close(),
      };
    },

    async deleteDatabase() {
      for (const suffix of ['-journal', '']) {
        const file = new File(getVaultDirectory(), DATABASE_NAME + suffix);
        if (file.exists) file.delete();
      }
    },
  };
}
