import { createYielder, type YieldIfDue } from '../async/timeSlicing';
import { encodeUtf8 } from '../crypto/bytes';
import type { Category } from '../entries/category';
import type { ByteSink } from '../ports/fileSystem';
import type { UnlockedVault } from '../session/unlockedVault';
import type { Identified, RecordType } from '../storage/recordType';

const FLUSH_THRESHOLD_LENGTH = 64 * 1024;

type Trashable = Identified & { deletedAt: number | null };

export interface OmittedItem {
  id: string;
  /** Empty when the title is unreadable too. */
  title: string;
  /** `damagedMedia` and `damagedCode` concern one part of an item that was exported. */
  reason: 'locked' | 'damaged' | 'damagedMedia' | 'damagedCode';
}

export interface ExportOptions {
  getCategoryName: (category: Category) => string;
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** The state of one export: what it reads, what it leaves out and where it writes. */
export class ExportJob {
  readonly omittedItems: OmittedItem[] = [];
  readonly yieldIfDue: YieldIfDue;
  itemCount = 0;
  private pendingText = '';

  constructor(
    readonly vault: UnlockedVault,
    readonly sink: ByteSink,
    readonly options: ExportOptions,
  ) {
    this.yieldIfDue = createYielder(options.signal, vault.lockSignal);
  }

  /** Yields the records outside the trash, reports progress and lists the damaged ones. */
  async *readRecords<TRecord extends Trashable, TSummary extends Trashable>(
    type: RecordType<TRecord, TSummary>,
    getTitle: (summary: TSummary) => string,
  ): AsyncGenerator<TRecord> {
    const { store } = this.vault;
    const unreadSummaries = new Map(store.getSummaries(type).map((summary) => [summary.id, summary]));
    const totalCount = unreadSummaries.size;
    for await (const batch of store.scanRecords(type)) {
      for (const { id, record } of batch) {
        await this.yieldIfDue();
        if (!record) {
          if (!unreadSummaries.has(id)) this.omittedItems.push({ id, title: '', reason: 'damaged' });
          continue;
        }
        unreadSummaries.delete(id);
        if (record.deletedAt === null) yield record;
        this.options.onProgress?.(1 - unreadSummaries.size / Math.max(totalCount, 1));
      }
    }
    // What remains is in the index but its row is damaged or missing.
    for (const summary of unreadSummaries.values()) {
      if (summary.deletedAt !== null) continue;
      this.omittedItems.push({ id: summary.id, title: getTitle(summary), reason: 'damaged' });
    }
  }

  /** Buffered; call `flushText` after the last write. */
  async writeText(text: string): Promise<void> {
    this.pendingText += text;
    if (this.pendingText.length >= FLUSH_THRESHOLD_LENGTH) await this.flushText();
  }

  async flushText(): Promise<void> {
    await this.sink.writeBytes(encodeUtf8(this.pendingText));
    this.pendingText = '';
  }
}
