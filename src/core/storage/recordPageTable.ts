import type { YieldIfDue } from '../async/timeSlicing';
import type { VaultKey } from '../crypto/secretKey';
import type { SqlConnection, SqlStatement, SqlValue } from '../ports/database';
import { decryptColumn } from './decryptColumn';
import { getPageNumber } from './recordIndex';
import { type Identified, mapById, parseRecord, type RecordType } from './recordType';

/** In UTF-16 code units of JSON. A longer record is not copied, because each save rewrites a whole page. */
const MAX_COPY_LENGTH = 2048;

/** Collects the changes of one commit by page. A null record is a deletion. */
export class RecordPageChanges {
  readonly changesByPage = new Map<number, Map<string, Identified | null>>();

  setRecord(id: string, record: Identified | null): void {
    const pageNumber = getPageNumber(id);
    const changes = this.changesByPage.get(pageNumber) ?? new Map<string, Identified | null>();
    const isCopied = record && JSON.stringify(record).length <= MAX_COPY_LENGTH;
    this.changesByPage.set(pageNumber, changes.set(id, isCopied ? record : null));
  }
}

type Timestamped = Identified & { updatedAt?: number };

/** Returns null when `copy` is missing, invalid, or from a page that was rolled back to an older state. */
export function parseCurrentCopy(
  type: RecordType,
  summary: Timestamped,
  copy: Timestamped | undefined,
): Identified | null {
  return copy && copy.updatedAt === summary.updatedAt ? parseRecord(type, copy) : null;
}

function getAssociatedData(type: RecordType, pageNumber: number): string {
  return `record_pages/${type.name}/${pageNumber}`;
}

/**
 * Reads and writes the `record_pages` table: copies of records, encrypted a page at a time. An AES call costs
 * more than the record that it decrypts, so a backup reads these pages. Any record may lack a copy.
 */
export class RecordPageTable {
  constructor(
    private readonly connection: SqlConnection,
    private readonly key: VaultKey,
  ) {}

  /** Resolves to the unvalidated copies by id. A missing or damaged page holds none. */
  async readPage(type: RecordType, pageNumber: number): Promise<Map<string, Identified>> {
    const [row] = await this.connection.queryRows<{ ciphertext: SqlValue }>(
      'SELECT ciphertext FROM record_pages WHERE type = ? AND page = ?',
      [type.name, pageNumber],
    );
    const copies =
      row && (await decryptColumn(this.key, row.ciphertext, getAssociatedData(type, pageNumber)));
    return mapById((copies ?? []) as Identified[]);
  }

  async createStatements(type: RecordType, { changesByPage }: RecordPageChanges, yieldIfDue: YieldIfDue) {
    const statements: SqlStatement[] = [];
    for (const [pageNumber, changes] of changesByPage) {
      const copiesById = await this.readPage(type, pageNumber);
      for (const [id, record] of changes) {
        if (record) copiesById.set(id, record);
        else copiesById.delete(id);
      }
      const ciphertext = await this.key.encryptJson(
        [...copiesById.values()],
        getAssociatedData(type, pageNumber),
      );
      statements.push({
        sql: 'INSERT OR REPLACE INTO record_pages VALUES (?, ?, ?)',
        parameters: [type.name, pageNumber, ciphertext],
      });
      await yieldIfDue();
    }
    return statements;
  }
}
