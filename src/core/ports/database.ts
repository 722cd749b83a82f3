import type { Bytes } from './crypto';

export type SqlValue = string | number | Bytes | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

export interface SqlConnection {
  /** Returns BLOB columns as `Bytes`. `TRow` is not validated. */
  queryRows<TRow>(sql: string, parameters?: SqlValue[]): Promise<TRow[]>;
  /** Runs `statements` in one durable transaction. An empty list is a no-op. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  closeDatabase(): Promise<void>;
}

export interface DatabasePort {
  /** Opens or creates the vault database with `secure_delete` on. */
  openDatabase(): Promise<SqlConnection>;
  /** Deletes the closed database and its journals. A missing database is not an error. */
  deleteDatabase(): Promise<void>;
}
