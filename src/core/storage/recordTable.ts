import { DecryptionError, type VaultKey } from '../crypto/secretKey';
import type { Bytes } from '../ports/crypto';
import type { SqlConnection, SqlStatement } from '../ports/database';
import type { Identified, RecordType } from './recordType';

export const RECORD_BATCH_SIZE = 100;

/** `record` is null when the row is damaged. */
export interface StoredRecord<TRecord> {
  id: string;
  record: TRecord | null;
}

interface RecordRow {
  id: string;
  ciphertext: Bytes;
}

function getAssociatedData(type: RecordType, id: string): string {
  return `records/${type.name}/${id}`;
}

/** Encrypts and decrypts the rows of the `records` table. */
export class RecordTable {
  constructor(
    private readonly connection: SqlConnection,
    private readonly key: VaultKey,
  ) {}

  async countRows(type: RecordType): Promise<number> {
    const [row] = await this.connection.queryRows<{ rowCount: number }>(
      'SELECT count(*) AS rowCount FROM records WHERE type = ?',
      [type.name],
    );
    return row?.rowCount ?? 0;
  }

  async readRow<TRecord extends Identified>(type: RecordType<TRecord>, id: string) {
    const [row] = await this.connection.queryRows<RecordRow>(
      'SELECT id, ciphertext FROM records WHERE type = ? AND id = ?',
      [type.name, id],
    );
    return row ? this.decryptRow(type, row) : null;
  }

  /** Yields every row of `type` in id order, in batches of `RECORD_BATCH_SIZE`. */
  async *scanRows<TRecord extends Identified>(
    type: RecordType<TRecord>,
  ): AsyncGenerator<StoredRecord<TRecord>[]> {
    let lastId = '';
    for (;;) {
      const rows = await this.connection.queryRows<RecordRow>(
        'SELECT id, ciphertext FROM records WHERE type = ? AND id > ? ORDER BY id LIMIT ?',
        [type.name, lastId, RECORD_BATCH_SIZE],
      );
      const lastRow = rows.at(-1);
      if (!lastRow) return;
      yield await Promise.all(rows.map((row) => this.decryptRow(type, row)));
      // A damaged id can sort before its predecessor and would otherwise repeat the batch forever.
      if (rows.length < RECORD_BATCH_SIZE || lastRow.id === lastId) return;
      lastId = lastRow.id;
    }
  }

  /** Returns the statement that stores `record`, or deletes the row when `record` is null. */
  async createStatement(type: RecordType, id: string, record: Identified | null): Promise<SqlStatement> {
    if (!record) return { sql: 'DELETE FROM records WHERE type = ? AND id = ?', parameters: [type.name, id] };
    const ciphertext = await this.key.encryptJson(record, getAssociatedData(type, id));
    return {
      sql: 'INSERT OR REPLACE INTO records VALUES (?, ?, ?)',
      parameters: [type.name, id, ciphertext],
    };
  }

  private async decryptRow<TRecord extends Identified>(
    type: RecordType<TRecord>,
    { id, ciphertext }: RecordRow,
  ): Promise<StoredRecord<TRecord>> {
    try {
      const value = await this.key.decryptJson(ciphertext, getAssociatedData(type, id));
      return { id, record: type.schema.safeParse(value).data ?? null };
    } catch (error) {
      if (error instanceof DecryptionError) return { id, record: null };
      throw error;
    }
  }
}
