import { createYielder, splitIntoChunks, type YieldIfDue } from '../async/timeSlicing';
import type { VaultKey } from '../crypto/secretKey';
import type { SqlConnection, SqlStatement, SqlValue } from '../ports/database';
import { decryptColumn } from './decryptColumn';
import { IndexPage, RecordIndex } from './recordIndex';
import { RecordIndexEditor } from './recordIndexEditor';
import type { RecordTable } from './recordTable';
import type { RecordType } from './recordType';

const CONCURRENT_PAGE_COUNT = 4;

interface PageRow {
  page: number;
  ciphertext: SqlValue;
}

type SerializedPage = Pick<IndexPage, 'summaries' | 'damagedIds'>;

/** Includes `summaryVersion`, so a page of another version fails authentication and is rebuilt. */
function getAssociatedData(type: RecordType, pageNumber: number): string {
  return `index_pages/${type.name}/${pageNumber}/${type.summaryVersion}`;
}

/** Reads, writes and rebuilds the `index_pages` table, which is derived from `records`. */
export class IndexTable {
  constructor(
    private readonly connection: SqlConnection,
    private readonly key: VaultKey,
    private readonly records: RecordTable,
  ) {}

  async loadIndex(type: RecordType): Promise<RecordIndex> {
    const rows = await this.connection.queryRows<PageRow>(
      'SELECT page, ciphertext FROM index_pages WHERE type = ?',
      [type.name],
    );
    const pages = new Map<number, IndexPage>();
    const yieldIfDue = createYielder();
    for (const chunk of splitIntoChunks(rows, CONCURRENT_PAGE_COUNT)) {
      await Promise.all(
        chunk.map(async (row) => {
          const page = await this.decryptPage(type, row);
          if (page) pages.set(row.page, page);
        }),
      );
      await yieldIfDue();
    }

    const index = await RecordIndex.mergePages(type, pages, yieldIfDue);
    const isComplete =
      pages.size === rows.length && index.countRecords() === (await this.records.countRows(type));
    return isComplete ? index : this.rebuildIndex(type, index);
  }

  async createStatements(type: RecordType, pages: ReadonlyMap<number, IndexPage>, yieldIfDue: YieldIfDue) {
    const statements: SqlStatement[] = [];
    for (const [pageNumber, { summaries, damagedIds }] of pages) {
      const page: SerializedPage = { summaries, damagedIds };
      const ciphertext = await this.key.encryptJson(page, getAssociatedData(type, pageNumber));
      statements.push({
        sql: 'INSERT OR REPLACE INTO index_pages VALUES (?, ?, ?)',
        parameters: [type.name, pageNumber, ciphertext],
      });
      await yieldIfDue();
    }
    return statements;
  }

  private async decryptPage(type: RecordType, row: PageRow): Promise<IndexPage | null> {
    const associatedData = getAssociatedData(type, row.page);
    const page = (await decryptColumn(this.key, row.ciphertext, associatedData)) as SerializedPage | null;
    return page && new IndexPage(page.summaries, page.damagedIds);
  }

  private async rebuildIndex(type: RecordType, partialIndex: RecordIndex): Promise<RecordIndex> {
    const editor = new RecordIndexEditor(type, partialIndex);
    const yieldIfDue = createYielder();
    // Every indexed record counts as damaged until its row decrypts, which also reports missing rows.
    for (const { summaries } of partialIndex.pages.values()) {
      for (const { id } of summaries) editor.markDamaged(id);
      await yieldIfDue();
    }
    for await (const batch of this.records.scanRows(type)) {
      for (const { id, record } of batch) {
        if (record) editor.setSummary(id, type.summarize(record));
        else editor.markDamaged(id);
      }
      await yieldIfDue();
    }

    const { index } = await editor.buildIndex(yieldIfDue);
    const statements = await this.createStatements(type, index.pages, yieldIfDue);
    try {
      await this.connection.executeBatch([
        { sql: 'DELETE FROM index_pages WHERE type = ?', parameters: [type.name] },
        ...statements,
      ]);
    } catch {
      // A full disk must not keep the vault closed. The next unlock repeats the rebuild.
    }
    return index;
  }
}
