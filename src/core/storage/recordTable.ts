import type { VaultKey } from '../crypto/secretKey';
import type { SqlConnection, SqlStatement, SqlValue } from '../ports/database';
import { decryptColumn } from './decryptColumn';
import { type Identified, parseRecord, type RecordType } from './recordType';

export const RECORD_BATCH_SIZE = 100;
/** AES blocks the thread on the phone, so a batch of long notes must hold fewer records. */
const MAX_BATCH_SIZE_BYTES = 48 * 1024;

/** `record` is null when the row is damaged. */
export interface StoredRecord<TRecord> {
  id: string;
  record: TRecord | null;
}

/** Damage can change the SQL type of either column. */
interface RecordRow {
  id: SqlValue;
  ciphertext: SqlValue;
}

function getAssociatedData(type: RecordType, id: string): string {
  return `records/${type.name}/${id}`;
}

function* splitRowsBySize(rows: readonly RecordRow[]): Generator<RecordRow[]> {
  let batch: RecordRow[] = [];
  let sizeBytes = 0;
  for (const row of rows) {
    if (sizeBytes >= MAX_BATCH_SIZE_BYTES) {
      yield batch;
      batch = [];
      sizeBytes = 0;
    }
    batch.push(row);
    if (ArrayBuffer.isView(row.ciphertext)) sizeBytes += row.ciphertext.length;
  }
  yield batch;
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

  /** Yields every row of `type` in id order, in batches of at most `RECORD_BATCH_SIZE`. */
  async *scanRows<TRecord extends Identified>(
    type: RecordType<TRecord>,
  ): AsyncGenerator<StoredRecord<TRecord>[]> {
    let lastId: SqlValue = '';
    for (;;) {
      const rows: RecordRow[] = await this.connection.queryRows(
        'SELECT id, ciphertext FROM records WHERE type = ? AND id > ? ORDER BY id LIMIT ?',
        [type.name, lastId, RECORD_BATCH_SIZE],
      );
      const lastRow = rows.at(-1);
      if (!lastRow) return;
      for (const batch of splitRowsBySize(rows)) {
        yield await Promise.all(batch.map((row) => this.decryptRow(type, row)));
      }
      // A damaged id can sort before its predecessor and would otherwise repeat the batch forever.
      if (rows.length < RECORD_BATCH_SIZE || String(lastRow.id) === String(lastId)) return;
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
    row: RecordRow,
  ): Promise<StoredRecord<TRecord>> {
    const id = String(row.id);
    const value = await decryptColumn(this.key, row.ciphertext, getAssociatedData(type, id));
    return { id, record: parseRecord(type, value) };
  }
}
